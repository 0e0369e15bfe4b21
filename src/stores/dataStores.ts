import type { AppLifecycle } from '../services/appLifecycle';
import { memoizeSuccess } from '../storage/memoizeSuccess';
import { migrateDatabase, NewerFormatError } from '../storage/schema';
import { createStorage, type StorageServices } from '../storage/storage';
import { createEntriesStore, type EntriesStore } from './entriesStore';
import { waitForFirstScreen } from './firstScreen';
import { onUnlock, type LockStore } from './lockStore';
import { createSecretsStore, type SecretsStore } from './secretsStore';
import { createSettingsStore, loadSettings, type SettingsStore } from './settingsStore';
import { createSyncStore, type SyncServices, type SyncStore } from './syncStore';

export interface DataStores {
  entries: EntriesStore;
  secrets: SecretsStore;
  settings: SettingsStore;
  sync: SyncStore;
}

/** A push can launch the app on a locked device, where the database is inaccessible. */
function callWhenFirstActive({ status }: AppLifecycle, callback: () => void): void {
  if (status.getValue() === 'active') {
    callback();
    return;
  }
  const unsubscribe = status.subscribe((appStatus) => {
    if (appStatus !== 'active') return;
    unsubscribe();
    callback();
  });
}

/**
 * Loads settings and rows when the app is first active. After an unlock, it lets the visible
 * secrets load, and then recovers, purges and syncs.
 */
export function createDataStores(
  services: StorageServices & SyncServices,
  lockStore: LockStore,
): DataStores {
  const storage = createStorage(services);
  const loadStorage = memoizeSuccess(readStorage);
  const recoverStorage = memoizeSuccess(recoverEntries);
  let firstScreen: { signal: AbortSignal; promise: Promise<void> } | null = null;

  const entries = createEntriesStore({ storage, loadStorage, loadEntries });
  const settings = createSettingsStore(storage, loadStorage);
  const { store: secrets, visibleSecrets } = createSecretsStore(storage, lockStore);
  const sync = createSyncStore({
    services,
    storage,
    lockStore,
    visibleSecrets,
    loadStorage,
    prepareStorage,
  });

  function isUnlocked(): boolean {
    return lockStore.getState().status === 'unlocked';
  }

  async function readStorage(): Promise<void> {
    entries.setState({ loadStatus: 'loading' });
    try {
      await migrateDatabase(storage.database);
      await loadSettings(settings, storage.database);
      await storage.syncSettings.loadSettings();
      await sync.loadHistory();
      await storage.table.loadRows();
    } catch (error) {
      entries.setState({
        loadStatus: error instanceof NewerFormatError ? 'newerFormat' : 'failed',
      });
      throw error;
    }
    sync.startSync();
    entries.setState({ loadStatus: 'ready' });
  }

  async function yieldToVisibleSecrets(): Promise<void> {
    await visibleSecrets.waitForReads();
    if (!isUnlocked()) throw new Error('Cannot recover entries while locked');
  }

  async function recoverEntries(): Promise<void> {
    try {
      await storage.recoverEntries(yieldToVisibleSecrets);
    } catch (error) {
      // Without rows, the screen would say that there are no entries. The next unlock retries.
      const loadStatus = entries.getState().entries.length === 0 ? 'failed' : 'ready';
      if (isUnlocked()) entries.setState({ loadStatus, isRecovering: false });
      throw error;
    }
    entries.setState({ loadStatus: 'ready', isRecovering: false, isRecovered: true });
  }

  async function prepareStorage(): Promise<void> {
    const signal = lockStore.getState().unlockSignal;
    if (signal !== null && signal !== firstScreen?.signal) {
      const promise = waitForFirstScreen({ entries, secrets }, services.clock, signal);
      firstScreen = { signal, promise };
    }
    await firstScreen?.promise;
    await recoverStorage();
  }

  async function loadEntries(): Promise<void> {
    try {
      await loadStorage();
      if (entries.getState().loadStatus === 'failed') {
        // Only the recovery failed.
        entries.setState({ loadStatus: 'ready', isRecovering: true });
      }
      if (!isUnlocked()) return;
      await prepareStorage();
      await Promise.all([
        storage.syncSettings.repairMirror(),
        storage.entries.purgeExpiredEntries(),
      ]);
    } catch {
      // `loadStatus` reports what affects the user, and the next unlock repeats every step.
    }
  }

  callWhenFirstActive(services.appLifecycle, () => void loadEntries());
  onUnlock(lockStore, () => void loadEntries());
  return { entries, secrets, settings, sync: sync.store };
}
