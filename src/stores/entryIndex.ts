import { createEntry, type Entry, type SyncState } from '../core/entry';
import { updateSortedEntries } from '../core/entryList';
import { areRecordsEqual } from '../core/merge';
import { isLive, type EntryRow } from '../storage/entryRow';

export interface DeletedEntry {
  entry: Entry;
  /** When the entry stops being recoverable, in milliseconds since the Unix epoch. */
  purgeAt: number;
}

export interface EntryLists {
  /** The live entries, sorted by name and then by account name. */
  entries: readonly Entry[];
  /** The recoverable entries, most recently deleted first. */
  deletedEntries: readonly DeletedEntry[];
}

/** Derives the lists that screens show from rows. Whatever is unchanged keeps its identity. */
export interface EntryIndex {
  getEntry: (id: string) => Entry | undefined;
  getLists: () => EntryLists;
  applyRows: (rows: readonly EntryRow[], isSyncEnabled: boolean) => void;
}

function getSyncState(row: EntryRow, isSyncEnabled: boolean): SyncState {
  if (row.conflictId !== null) return 'conflict';
  if (!isSyncEnabled) return 'local';
  return row.isPending ? 'pending' : 'synced';
}

export function convertRowToEntry(row: EntryRow, isSyncEnabled: boolean): Entry {
  return createEntry(row.record, getSyncState(row, isSyncEnabled));
}

export function createEntryIndex(): EntryIndex {
  const entriesById = new Map<string, Entry>();
  const deletedEntriesById = new Map<string, DeletedEntry>();
  let entries: readonly Entry[] = [];
  let deletedEntries: readonly DeletedEntry[] = [];

  function updateEntries(rows: readonly EntryRow[], isSyncEnabled: boolean): void {
    const removedEntries = new Set<Entry>();
    const addedEntries: Entry[] = [];
    for (const row of rows) {
      const previousEntry = entriesById.get(row.record.id);
      const entry = convertRowToEntry(row, isSyncEnabled);
      if (previousEntry) {
        const isUnchanged =
          previousEntry.syncState === entry.syncState && areRecordsEqual(previousEntry, entry);
        if (isUnchanged) continue;
        removedEntries.add(previousEntry);
        entriesById.delete(entry.id);
      }
      if (isLive(row)) {
        addedEntries.push(entry);
        entriesById.set(entry.id, entry);
      }
    }
    entries = updateSortedEntries(entries, removedEntries, addedEntries);
  }

  function updateDeletedEntries(rows: readonly EntryRow[], isSyncEnabled: boolean): void {
    let hasChanged = false;
    for (const row of rows) {
      const { record, purgeAt, secretDigest } = row;
      if (purgeAt !== null && secretDigest !== null) {
        deletedEntriesById.set(record.id, {
          entry: convertRowToEntry(row, isSyncEnabled),
          purgeAt,
        });
        hasChanged = true;
      } else if (deletedEntriesById.delete(record.id)) {
        hasChanged = true;
      }
    }
    if (!hasChanged) return;
    // Reversed first, so that the later of two deletions with equal times comes first.
    deletedEntries = Array.from(deletedEntriesById.values())
      .reverse()
      .sort((first, second) => second.purgeAt - first.purgeAt);
  }

  return {
    getEntry: (id) => entriesById.get(id),
    getLists: () => ({ entries, deletedEntries }),
    applyRows(rows, isSyncEnabled) {
      updateEntries(rows, isSyncEnabled);
      updateDeletedEntries(rows, isSyncEnabled);
    },
  };
}
