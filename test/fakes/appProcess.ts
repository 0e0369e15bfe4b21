import type { Subscribe } from '../../src/services/subscription';
import { createEmitter } from './observable';

/** One launch of the app. After `terminate`, its timers, listeners and storage calls have no effect. */
export interface AppProcess {
  isRunning: () => boolean;
  terminate: () => void;
  onTerminate: Subscribe;
  /** Returns a variant of `subscribe` whose listeners are removed on termination. */
  scopeSubscribe: <Event>(subscribe: Subscribe<Event>) => Subscribe<Event>;
}

export function createAppProcess(): AppProcess {
  const termination = createEmitter();
  let isRunning = true;
  return {
    isRunning: () => isRunning,
    terminate() {
      if (!isRunning) return;
      isRunning = false;
      termination.emit(undefined);
    },
    onTerminate: termination.subscribe,
    scopeSubscribe: (subscribe) => (listener) => {
      const unsubscribe = subscribe(listener);
      const unsubscribeFromTermination = termination.subscribe(unsubscribe);
      return () => {
        unsubscribeFromTermination();
        unsubscribe();
      };
    },
  };
}

export function createUnsettledPromise(): Promise<never> {
  return new Promise(() => undefined);
}
