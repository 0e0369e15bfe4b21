import { createStore, type StoreApi } from 'zustand/vanilla';

import { SECOND_MS } from '../core/time';
import type { Clock } from '../services/clock';
import { createExpiringSetter } from './expiringSetter';
import { onUnlock, type LockStore } from './lockStore';

const HIGHLIGHT_DURATION_MS = 3 * SECOND_MS;

/** The view state of the Codes list. */
export interface ListState {
  query: string;
  highlightedEntryId: string | null;
  /** The only row whose swipe actions may be open. */
  swipedEntryId: string | null;
  setQuery: (query: string) => void;
  setSwipedEntryId: (entryId: string | null) => void;
  /** Clears the search, which could hide the entry, and marks its row. */
  highlightEntry: (entryId: string) => void;
}

export type ListStore = StoreApi<ListState>;

export function createListStore(clock: Clock, lock: LockStore): ListStore {
  return createStore<ListState>((set) => {
    const setHighlightedEntryId = createExpiringSetter<string>(
      clock,
      HIGHLIGHT_DURATION_MS,
      (highlightedEntryId) => set({ highlightedEntryId }),
    );
    onUnlock(lock, () => set({ query: '', swipedEntryId: null }));

    return {
      query: '',
      highlightedEntryId: null,
      swipedEntryId: null,
      setQuery: (query) => set({ query, swipedEntryId: null }),
      setSwipedEntryId: (swipedEntryId) => set({ swipedEntryId }),
      highlightEntry(entryId) {
        set({ query: '', swipedEntryId: null });
        setHighlightedEntryId(entryId);
      },
    };
  });
}
