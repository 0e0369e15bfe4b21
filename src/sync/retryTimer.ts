import { MINUTE_MS, SECOND_MS } from '../core/time';
import type { CancelTimer, Clock } from '../services/clock';
import type { CloudFailure } from '../services/cloudDatabase';

const INITIAL_DELAY_MS = 2 * SECOND_MS;
const MAX_DELAY_MS = MINUTE_MS;
const STORAGE_FULL_DELAY_MS = 10 * MINUTE_MS;

/** Decides when the next run may start after one that left work undone. */
export interface RetryTimer {
  /** `failure` is `null` if the run succeeded but a secret is still missing. */
  scheduleRetry: (failure: CloudFailure | null) => void;
  /** Cancels the retry, but not a wait that the server asked for. */
  cancelRetry: () => void;
  resetBackoff: () => void;
  /** `true` until the wait that the server asked for is over. */
  isThrottled: () => boolean;
  throttle: (failure: CloudFailure) => void;
}

export function createRetryTimer(clock: Clock, onRetry: () => void): RetryTimer {
  let backoffMs = INITIAL_DELAY_MS;
  let cancelTimer: CancelTimer | null = null;
  let isThrottled = false;

  function takeDelayMs(failure: CloudFailure | null): number {
    const delayMs = failure?.error === 'quotaExceeded' ? STORAGE_FULL_DELAY_MS : backoffMs;
    backoffMs = Math.min(backoffMs * 2, MAX_DELAY_MS);
    return Math.max(delayMs, (failure?.retryAfterSeconds ?? 0) * SECOND_MS);
  }

  function cancelRetry(): void {
    cancelTimer?.();
    cancelTimer = null;
  }

  return {
    scheduleRetry(failure) {
      cancelRetry();
      // Signing in fires an account event, which starts a run.
      const shouldWaitForAccount =
        failure?.error === 'notAuthenticated' || failure?.error === 'accountTemporarilyUnavailable';
      if (shouldWaitForAccount || isThrottled) return;
      cancelTimer = clock.startTimer(onRetry, takeDelayMs(failure));
    },
    cancelRetry,
    resetBackoff() {
      backoffMs = INITIAL_DELAY_MS;
    },
    isThrottled: () => isThrottled,
    throttle(failure) {
      isThrottled = true;
      clock.startTimer(() => {
        isThrottled = false;
        onRetry();
      }, takeDelayMs(failure));
    },
  };
}
