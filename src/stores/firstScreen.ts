import type { Clock } from '../services/clock';
import type { EntriesStore } from './entriesStore';
import type { SecretsStore } from './secretsStore';

/** The time that the list has to mount its rows and request their secrets. */
export const FIRST_SCREEN_TIMEOUT_MS = 500;

/**
 * Resolves when the secret of every entry has been read, after `FIRST_SCREEN_TIMEOUT_MS`, or when
 * `signal` aborts. Work that waits for it cannot delay the first codes.
 */
export function waitForFirstScreen(
  stores: { entries: EntriesStore; secrets: SecretsStore },
  clock: Clock,
  signal: AbortSignal,
): Promise<void> {
  function hasReadEverySecret(): boolean {
    const { getSecretState } = stores.secrets.getState();
    const { entries } = stores.entries.getState();
    return entries.every(({ id }) => getSecretState(id).status !== 'loading');
  }

  if (hasReadEverySecret()) return Promise.resolve();
  return new Promise((resolve) => {
    const cancelTimer = clock.startTimer(stopWaiting, FIRST_SCREEN_TIMEOUT_MS);
    const unsubscribe = stores.secrets.subscribe(() => {
      if (hasReadEverySecret()) stopWaiting();
    });
    signal.addEventListener('abort', stopWaiting);

    function stopWaiting(): void {
      cancelTimer();
      unsubscribe();
      signal.removeEventListener('abort', stopWaiting);
      resolve();
    }
  });
}
