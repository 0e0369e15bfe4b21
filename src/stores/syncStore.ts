import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Services } from '../services/services';
import type { RowChange } from '../storage/entryTable';
import { readSetting, type DisabledReason, type SyncSettings } from '../storage/settingsTable';
import type { Storage } from '../storage/storage';
import type { VisibleSecrets } from '../sync/syncContext';
import { createSyncEngine } from '../sync/syncEngine';
import type { SyncStatus } from '../sync/syncStatus';
import type { LockStore } from './lockStore';

export interface SyncStoreState extends SyncStatus {
  isEnabled: boolean;
  /** Why the app, and not the user, turned sync off. */
  disabledReason: DisabledReason | null;
  pendingCount: number;
  missingSecretCount: number;
  lastSyncAt: string | null;
  /** Sync is on, and the first fetch into this database has neither completed nor failed. */
  isFirstFetchPending: boolean;
  /** `true` is the user's consent to the current account. Rejects if it cannot be saved. */
  setSyncEnabled: (isEnabled: boolean) => Promise<void>;
}

export type SyncStore = StoreApi<SyncStoreState>;

export type SyncServices = Pick<Services, 'appLifecycle' | 'clock' | 'cloudDatabase' | 'network'>;

interface SyncStoreOptions {
  services: SyncServices;
  storage: Storage;
  lockStore: LockStore;
  visibleSecrets: VisibleSecrets;
  loadStorage: () => Promise<void>;
  prepareStorage: () => Promise<void>;
}

export interface SyncController {
  store: SyncStore;
  loadHistory: () => Promise<void>;
  /** Call it once, after the storage has loaded. */
  startSync: () => void;
}

function isLocalChange({ previousRow, row }: RowChange): boolean {
  return row.isPending && row.record !== previousRow?.record;
}

export function createSyncStore(options: SyncStoreOptions): SyncController {
  const { services, storage, lockStore } = options;
  const { appLifecycle, cloudDatabase, network } = services;
  const { database, table, syncSettings } = storage;
  const runToggle = pLimit(1);
  let hasStarted = false;
  let pendingToggleCount = 0;
  let storedLastSyncAt: string | null = null;
  let hasCompletedFetch = false;

  const engine = createSyncEngine({
    ...options,
    // Until the storage has loaded, the settings are only defaults and the table is empty.
    isEnabled: () =>
      hasStarted && pendingToggleCount === 0 && syncSettings.store.getState().isEnabled,
    isUnlocked: () => lockStore.getState().status === 'unlocked',
    onProgress: publishState,
  });

  function computeState(): SyncStoreState {
    const { isEnabled, disabledReason } = syncSettings.store.getState();
    const { status, unavailableReason, hasFetchEnded, lastSyncAt } = engine.getProgress();
    return {
      isEnabled,
      disabledReason,
      status,
      unavailableReason,
      pendingCount: table.pendingIds.size,
      missingSecretCount: table.missingSecretIds.size,
      lastSyncAt: lastSyncAt ?? storedLastSyncAt,
      isFirstFetchPending: isEnabled && !hasCompletedFetch && !hasFetchEnded,
      setSyncEnabled,
    };
  }

  function publishState(): void {
    const state = computeState();
    if (!shallow(state, store.getState())) store.setState(state);
  }

  function requestSync(): void {
    engine.requestSync();
    publishState();
  }

  async function getConsentSettings(): Promise<Partial<SyncSettings>> {
    const account = await cloudDatabase.getAccountId();
    // If the account is unknown now, the binding stays, so consent cannot pass to a later account.
    const binding = account.ok ? { accountId: account.value } : {};
    return { ...binding, shouldResetZone: true };
  }

  async function setSyncEnabled(isEnabled: boolean): Promise<void> {
    pendingToggleCount += 1;
    engine.cancelRun();
    const consentSettings = isEnabled ? getConsentSettings() : null;
    try {
      await runToggle(async () => {
        await options.loadStorage();
        const changes = { ...(await consentSettings), isEnabled, disabledReason: null };
        await syncSettings.updateSettings(changes);
      });
    } finally {
      pendingToggleCount -= 1;
      requestSync();
    }
  }

  /** The account can change while the app is suspended, so a resumed run must not continue. */
  function cancelRunOnResume(): void {
    let previousStatus = appLifecycle.status.getValue();
    appLifecycle.status.subscribe((status) => {
      if (previousStatus === 'background') engine.cancelRun();
      previousStatus = status;
    });
  }

  function startSync(): void {
    hasStarted = true;
    table.onChange((changes) => {
      if (changes.some(isLocalChange)) engine.requestUpload();
      publishState();
    });
    lockStore.subscribe(({ unlockSignal }, previousState) => {
      if (unlockSignal === null) engine.cancelRetry();
      else if (unlockSignal !== previousState.unlockSignal) requestSync();
    });
    cloudDatabase.onAccountChange(() => {
      engine.cancelRun();
      engine.invalidateSecrets();
      requestSync();
    });
    cloudDatabase.onPush(requestSync);
    network.isConnected.subscribe(requestSync);
    syncSettings.store.subscribe(publishState);
    cancelRunOnResume();
    requestSync();
  }

  async function loadHistory(): Promise<void> {
    storedLastSyncAt = await readSetting(database, 'lastSyncAt');
    hasCompletedFetch = (await readSetting(database, 'hasCompletedFetch')) ?? false;
  }

  const store = createStore<SyncStoreState>(computeState);
  return { store, loadHistory, startSync };
}
