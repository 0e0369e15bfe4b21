import type { CancelTimer, Clock } from '../services/clock';

/**
 * Returns a function that passes its argument to `setValue`, and `null` after `durationMs`.
 * Each call restarts the duration.
 */
export function createExpiringSetter<Value>(
  clock: Clock,
  durationMs: number,
  setValue: (value: Value | null) => void,
): (value: Value) => void {
  let cancelTimer: CancelTimer | undefined;
  return (value) => {
    cancelTimer?.();
    cancelTimer = clock.startTimer(() => setValue(null), durationMs);
    setValue(value);
  };
}
