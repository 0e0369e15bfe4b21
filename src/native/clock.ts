import type { Clock } from '../services/clock';

export function createClock(): Clock {
  return {
    getTime: () => Date.now(),
    startTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
