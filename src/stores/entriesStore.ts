import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entry, NewEntry } from '../core/entry';
import type { EntryChanges } from '../storage/entryRepository';
import type { EntryRow } from '../storage/entryRow';
import type { Storage } from '../storage/storage';
import { convertRowToEntry, createEntryIndex, type EntryLists } from './entryIndex';

export type { DeletedEntry } from './entryIndex';

export type LoadStatus = 'loading' | 'ready' | 'failed' | 'newerFormat';

export interface EntriesState extends EntryLists {
  loadStatus: LoadStatus;
  /** `true` until the rows have been compared with the keychain, which may add entries. */
  isRecovering: boolean;
  /** `true` once that comparison has succeeded. Until then, `entries` may lack some. */
  isRecovered: boolean;
  /** Retries every step of the launch that failed. Never rejects. */
  loadEntries: () => Promise<void>;
  /** Returns a live entry in constant time, so a selector may call it. */
  getEntry: (id: string) => Entry | undefined;
  /** This and the following actions reject on failure. */
  addEntry: (newEntry: NewEntry) => Promise<Entry>;
  editEntry: (id: string, changes: EntryChanges) => Promise<void>;
  deleteEntry: (id: string) => Promise<void>;
  /** Resolves the restored entry, which has a new id. */
  restoreEntry: (id: string) => Promise<Entry>;
  purgeEntry: (id: string) => Promise<void>;
  findEntryBySecret: (secret: string) => Promise<Entry | null>;
}

export type EntriesStore = StoreApi<EntriesState>;

interface EntriesStoreOptions {
  storage: Storage;
  loadStorage: () => Promise<void>;
  loadEntries: () => Promise<void>;
}

export function createEntriesStore(options: EntriesStoreOptions): EntriesStore {
  const { table, entries: repository, syncSettings } = options.storage;
  const index = createEntryIndex();

  function isSyncEnabled(): boolean {
    return syncSettings.store.getState().isEnabled;
  }

  function getRowEntry(row: EntryRow): Entry {
    return index.getEntry(row.record.id) ?? convertRowToEntry(row, isSyncEnabled());
  }

  async function runLoaded<Value>(operation: () => Promise<Value>): Promise<Value> {
    await options.loadStorage();
    return operation();
  }

  const store = createStore<EntriesState>(() => ({
    loadStatus: 'loading',
    ...index.getLists(),
    isRecovering: true,
    isRecovered: false,
    loadEntries: options.loadEntries,
    getEntry: index.getEntry,
    addEntry: (newEntry) => runLoaded(() => repository.addEntry(newEntry)).then(getRowEntry),
    editEntry: (id, changes) => runLoaded(() => repository.editEntry(id, changes)),
    deleteEntry: (id) => runLoaded(() => repository.deleteEntry(id)),
    restoreEntry: (id) => runLoaded(() => repository.restoreEntry(id)).then(getRowEntry),
    purgeEntry: (id) => runLoaded(() => repository.purgeEntry(id)),
    async findEntryBySecret(secret) {
      const row = await runLoaded(() => repository.findRowBySecret(secret));
      return row && getRowEntry(row);
    },
  }));

  function applyRows(rows: readonly EntryRow[]): void {
    index.applyRows(rows, isSyncEnabled());
    const lists = index.getLists();
    const { entries, deletedEntries } = store.getState();
    if (lists.entries !== entries || lists.deletedEntries !== deletedEntries) store.setState(lists);
  }

  table.onChange((changes) => applyRows(changes.map(({ row }) => row)));
  syncSettings.store.subscribe((settings, previousSettings) => {
    if (settings.isEnabled !== previousSettings.isEnabled) applyRows(table.getRows());
  });
  return store;
}
