import type { StoreApi } from 'zustand/vanilla';

import type { Stores } from './storeContext';

function waitUntil<State>(
  store: StoreApi<State>,
  predicate: (state: State) => boolean,
): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    function checkState(state: State): void {
      if (!predicate(state)) return;
      unsubscribe();
      resolve();
    }
    checkState(store.getState());
  });
}

/** Auto-copies the code if the unlock of `signal` opens a list with exactly one entry. */
export async function autoCopyOnlyEntry(
  stores: Pick<Stores, 'copy' | 'entitlement' | 'entries'>,
  signal: AbortSignal,
): Promise<void> {
  await waitUntil(stores.entitlement, ({ access }) => access !== 'loading');
  await waitUntil(stores.entries, ({ loadStatus }) => loadStatus !== 'loading');
  if (signal.aborted) return;
  const [firstEntry, secondEntry] = stores.entries.getState().entries;
  if (firstEntry && !secondEntry) await stores.copy.getState().autoCopyCode(firstEntry.id);
}
