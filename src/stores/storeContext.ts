import { createContext, useContext } from 'react';
import { useStore, type ExtractState, type StoreApi } from 'zustand';

import type { Services } from '../services/services';
import type { CopyStore } from './copyStore';
import type { CountdownStore } from './countdownStore';
import type { DataStores } from './dataStores';
import type { DialogActions } from './dialogActions';
import type { DraftStore } from './draftStore';
import type { EntitlementStore } from './entitlementStore';
import type { ExportStore } from './exportStore';
import type { ListStore } from './listStore';
import type { LockStore } from './lockStore';
import type { PurchaseStore } from './purchaseStore';
import type { ToastStore } from './toastStore';

export interface Stores extends DataStores {
  copy: CopyStore;
  countdown: CountdownStore;
  draft: DraftStore;
  entitlement: EntitlementStore;
  export: ExportStore;
  list: ListStore;
  lock: LockStore;
  purchase: PurchaseStore;
  toast: ToastStore;
}

export interface StoreContextValue {
  services: Services;
  stores: Stores;
  dialogs: DialogActions;
}

export const StoreContext = createContext<StoreContextValue | null>(null);

export function useStoreContext(): StoreContextValue {
  const value = useContext(StoreContext);
  if (value === null) throw new Error('Expected a StoreContext provider above this component');
  return value;
}

type States = { [StoreName in keyof Stores]: ExtractState<Stores[StoreName]> };

/** Subscribes to the part of the store `storeName` that `selector` returns. */
export function useAppStore<StoreName extends keyof States, Selection>(
  storeName: StoreName,
  selector: (state: States[StoreName]) => Selection,
): Selection {
  const stores: { [Name in keyof States]: StoreApi<States[Name]> } = useStoreContext().stores;
  return useStore<StoreApi<States[StoreName]>, Selection>(stores[storeName], selector);
}
