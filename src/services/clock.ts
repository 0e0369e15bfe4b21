export type CancelTimer = () => void;

export interface Clock {
  /** Returns the device's wall clock in milliseconds since the Unix epoch. */
  getTime: () => number;
  /** Calls `callback` once, after `delayMs`. */
  startTimer: (callback: () => void, delayMs: number) => CancelTimer;
}
