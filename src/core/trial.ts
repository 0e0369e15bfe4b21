import { DAY_MS } from './time';

export const TRIAL_DAYS = 7;

/** Times are in milliseconds since the Unix epoch. */
export interface Trial {
  trialStartedAt: number;
  /** The latest time seen. It replaces the clock, so setting the clock back gains no days. */
  maxObservedAt: number;
}

/** The stored times of a trial. Each is `null` if it has never been written or was lost. */
export type StoredTrial = { [Field in keyof Trial]: number | null };

/** Continues the `stored` trial at `timeMs`, or starts one if there is none. */
export function resumeTrial(stored: StoredTrial, timeMs: number): Trial {
  const maxObservedAt = Math.max(timeMs, stored.maxObservedAt ?? 0, stored.trialStartedAt ?? 0);
  return { trialStartedAt: stored.trialStartedAt ?? maxObservedAt, maxObservedAt };
}

/** Returns 7 minus the whole days since the start, and 0 once the trial has expired. */
export function getTrialDaysLeft({ trialStartedAt, maxObservedAt }: Trial): number {
  return Math.max(0, TRIAL_DAYS - Math.floor((maxObservedAt - trialStartedAt) / DAY_MS));
}
