import { DAY_MS } from './time';
import { getTrialDaysLeft, resumeTrial } from './trial';

const START = Date.UTC(2027, 0, 1, 12);

test.each([
  ['at the start', 0, 7],
  ['1 ms before the first day ends', DAY_MS - 1, 7],
  ['after one day', DAY_MS, 6],
  ['1 ms before expiry', 7 * DAY_MS - 1, 1],
  ['after seven days', 7 * DAY_MS, 0],
  ['after a year', 365 * DAY_MS, 0],
])('getTrialDaysLeft counts the days %s', (_description, elapsedMs, expectedDays) => {
  const trial = { trialStartedAt: START, maxObservedAt: START + elapsedMs };

  expect(getTrialDaysLeft(trial)).toBe(expectedDays);
});

describe('resumeTrial', () => {
  test('starts a trial if none is stored', () => {
    expect(resumeTrial({ trialStartedAt: null, maxObservedAt: null }, START)).toEqual({
      trialStartedAt: START,
      maxObservedAt: START,
    });
  });

  test('advances maxObservedAt with the clock', () => {
    expect(resumeTrial({ trialStartedAt: START, maxObservedAt: START }, START + 1)).toEqual({
      trialStartedAt: START,
      maxObservedAt: START + 1,
    });
  });

  test('ignores a clock that was set back', () => {
    const trial = { trialStartedAt: START, maxObservedAt: START + DAY_MS };

    expect(resumeTrial(trial, START)).toEqual(trial);
  });

  test('uses the start as the lower bound if maxObservedAt was lost', () => {
    const trial = resumeTrial({ trialStartedAt: START, maxObservedAt: null }, START - DAY_MS);

    expect(trial.maxObservedAt).toBe(START);
  });
});
