import { MINUTE_MS } from '../core/time';
import type { Services } from '../services/services';
import { onUnlock } from './lockStore';
import type { Stores } from './storeContext';

const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

/** Locks after `IDLE_TIMEOUT_MS` without input, by the wall clock so that sleep counts. */
export function startIdleLock(
  { clock, userInput }: Pick<Services, 'clock' | 'userInput'>,
  { countdown, lock }: Pick<Stores, 'countdown' | 'lock'>,
): void {
  onUnlock(lock, (signal) => {
    let lastActivityAt = clock.getTime();

    function lockIfIdle(): void {
      // The absolute value keeps a clock that was set back from postponing the lock.
      if (Math.abs(clock.getTime() - lastActivityAt) >= IDLE_TIMEOUT_MS) lock.getState().lock();
    }

    const unsubscribeFromTicks = countdown.subscribe(lockIfIdle);
    const unsubscribeFromActivity = userInput.onActivity(() => {
      // The input that wakes the Mac can arrive before the first tick.
      lockIfIdle();
      lastActivityAt = clock.getTime();
    });
    signal.addEventListener('abort', () => {
      unsubscribeFromTicks();
      unsubscribeFromActivity();
    });
  });
}
