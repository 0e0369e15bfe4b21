import type { CancelTimer, Clock } from '../../src/services/clock';
import type { AppProcess } from './appProcess';
import type { DeviceState } from './deviceState';

/** Follows `Date.now` and the global timers, so Jest's fake timers control it. Times are in ms. */
export interface FakeClock extends Clock {
  /** Sets the wall clock, which then keeps running. As on a device, timers are unaffected. */
  setTime: (time: number) => void;
  /** Sets the wall clock and stops it. Timers still fire. */
  freezeTime: (time: number) => void;
  /** Moves the wall clock, running or frozen, by `deltaMs`. */
  shiftTime: (deltaMs: number) => void;
  getActiveTimerCount: () => number;
  /** Fires the active timers now, without moving the wall clock. */
  fireTimers: () => void;
}

interface Timer {
  callback: () => void;
  cancel: CancelTimer;
}

export function createFakeClock(state: DeviceState, appProcess: AppProcess): FakeClock {
  const timers = new Set<Timer>();

  function fireTimer(timer: Timer): void {
    if (!timers.has(timer)) return;
    timer.cancel();
    timer.callback();
  }

  function startTimer(callback: () => void, delayMs: number): CancelTimer {
    if (!appProcess.isRunning()) return () => undefined;
    const timeoutId = setTimeout(() => fireTimer(timer), delayMs);
    const timer: Timer = {
      callback,
      cancel() {
        clearTimeout(timeoutId);
        timers.delete(timer);
      },
    };
    timers.add(timer);
    return timer.cancel;
  }

  appProcess.onTerminate(() => timers.forEach((timer) => timer.cancel()));

  return {
    startTimer,
    getTime: () => state.frozenTime ?? Date.now() + state.clockOffsetMs,
    setTime(time) {
      state.frozenTime = null;
      state.clockOffsetMs = time - Date.now();
    },
    freezeTime(time) {
      state.frozenTime = time;
    },
    shiftTime(deltaMs) {
      if (state.frozenTime === null) state.clockOffsetMs += deltaMs;
      else state.frozenTime += deltaMs;
    },
    getActiveTimerCount: () => timers.size,
    fireTimers: () => [...timers].forEach(fireTimer),
  };
}
