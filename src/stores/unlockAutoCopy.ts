import type { StoreApi } from 'zustand/vanilla';

import type { Stores } from './storeContext';

function waitUntil<State>(
  store: StoreApi<State>,
  isDone: (state: State) => boolean,
): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    function checkState(state: State): void {
      if (!isDone(state)) return;
      unsubscribe();
      resolve();
    }
    checkState(store.getState());
  });
}

/** Auto-copies the code if the unlock of `signal` opens a list with exactly one entry. */
export async function autoCopyOnlyEntry(
  stores: Pick<Stores, 'copy' | 'draft' | 'entitlement' | 'entries'>,
  signal: AbortSignal,
): Promise<void> {
  await waitUntil(stores.entitlement, ({ access }) => access !== 'loading');
  await waitUntil(stores.entries, ({ loadStatus }) => loadStatus !== 'loading');
  // With Add Entry open, the clipboard may hold the secret that the user is about to paste.
  if (signal.aborted || stores.draft.getState().draft !== null) return;
  const [firstEntry, secondEntry] = stores.entries.getState().entries;
  if (firstEntry && !secondEntry) await stores.copy.getState().autoCopyCode(firstEntry.id);
}
