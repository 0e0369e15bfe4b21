import { setImmediate } from 'node:timers/promises';

import type { CancelTimer } from '../../src/services/clock';

export const START_TIME = Date.parse('2026-03-01T12:00:00.000Z');

/** More responses than this without becoming idle indicate a livelock. */
const MAX_STEP_COUNT = 100_000;

/** Owns time and the order in which service calls complete, so that a run is reproducible. */
export interface Scheduler {
  getTime: () => number;
  startTimer: (callback: () => void, delayMs: number) => CancelTimer;
  /** Makes each later response wait for `runSteps` or `runUntilIdle`. */
  holdResponses: () => void;
  delayResponse: <Value>(response: Promise<Value>) => Promise<Value>;
  isIdle: () => boolean;
  /** Delivers up to `stepCount` held responses, oldest first. */
  runSteps: (stepCount: number) => Promise<void>;
  /** Delivers responses until every device is idle. Time does not pass. */
  runUntilIdle: () => Promise<void>;
  /** Fires the timers that become due, in order, and settles after each. */
  advanceTime: (durationMs: number) => Promise<void>;
}

export function createScheduler(): Scheduler {
  const timers = new Set<{ dueTime: number; callback: () => void }>();
  const heldResponses: (() => void)[] = [];
  let shouldHoldResponses = false;
  let time = START_TIME;

  async function runSteps(stepCount: number): Promise<void> {
    await setImmediate();
    for (let step = 0; step < stepCount && heldResponses.length > 0; step++) {
      heldResponses.shift()?.();
      await setImmediate();
    }
  }

  async function runUntilIdle(): Promise<void> {
    await runSteps(MAX_STEP_COUNT);
    if (heldResponses.length > 0) throw new Error(`Not idle after ${MAX_STEP_COUNT} responses`);
  }

  async function advanceTime(durationMs: number): Promise<void> {
    const endTime = time + durationMs;
    for (;;) {
      await runUntilIdle();
      const [timer] = [...timers].sort((first, second) => first.dueTime - second.dueTime);
      if (!timer || timer.dueTime > endTime) break;
      timers.delete(timer);
      time = timer.dueTime;
      timer.callback();
    }
    time = endTime;
  }

  return {
    getTime: () => time,
    startTimer(callback, delayMs) {
      const timer = { dueTime: time + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    holdResponses() {
      shouldHoldResponses = true;
    },
    delayResponse: (response) =>
      shouldHoldResponses
        ? response.finally(() => new Promise<void>((resolve) => heldResponses.push(resolve)))
        : response,
    isIdle: () => heldResponses.length === 0,
    runSteps,
    runUntilIdle,
    advanceTime,
  };
}
