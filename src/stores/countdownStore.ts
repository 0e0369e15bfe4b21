import { createStore, type StoreApi } from 'zustand/vanilla';

import { SECOND_MS } from '../core/time';
import type { CancelTimer, Clock } from '../services/clock';
import { onUnlock, type LockStore } from './lockStore';

export interface CountdownState {
  unixSeconds: number;
}

export type CountdownStore = StoreApi<CountdownState>;

export function getUnixSeconds(clock: Clock): number {
  return Math.floor(clock.getTime() / SECOND_MS);
}

/** Owns the only repeating timer. It fires on each full second, and only while unlocked. */
export function createCountdownStore(clock: Clock, lock: LockStore): CountdownStore {
  const store = createStore<CountdownState>(() => ({ unixSeconds: getUnixSeconds(clock) }));
  let cancelTimer: CancelTimer | undefined;

  function handleTick(): void {
    // The timer starts first, so that a subscriber that locks the app also cancels it.
    cancelTimer = clock.startTimer(handleTick, SECOND_MS - (clock.getTime() % SECOND_MS));
    store.setState({ unixSeconds: getUnixSeconds(clock) });
  }

  onUnlock(lock, (signal) => {
    signal.addEventListener('abort', () => cancelTimer?.());
    handleTick();
  });

  return store;
}
