import { v4 as generateUuid } from 'uuid';

import { createRecord, type EntryLabel, type EntryRecord, type NewEntry } from '../core/entry';
import { getConflictName, getNextUpdatedAt } from '../core/merge';
import type { Clock } from '../services/clock';
import { clearResolvedConflicts } from './conflictMarks';
import { createRow, getPurgeTime, isLive, type EntryRow } from './entryRow';
import type { EntryTable } from './entryTable';
import { getSecretDigest, type SecretRepository } from './secretRepository';

export type EntryChanges = Pick<EntryLabel, 'name' | 'accountName'>;

/** The operations that change rows and local secrets together. */
export interface EntryRepository {
  addEntry: (newEntry: NewEntry) => Promise<EntryRow>;
  editEntry: (id: string, changes: EntryChanges) => Promise<void>;
  deleteEntry: (id: string) => Promise<void>;
  /** Resolves the row of a new entry, because a tombstone is final. */
  restoreEntry: (id: string) => Promise<EntryRow>;
  purgeEntry: (id: string) => Promise<void>;
  purgeExpiredEntries: () => Promise<void>;
  findRowBySecret: (secret: string) => Promise<EntryRow | null>;
  /**
   * Saves `localSecret` as a new entry, and marks it and `row` as a conflict. `row` then counts as
   * missing its secret, and the caller may replace its local item. Call it inside `runExclusive`.
   */
  saveConflictCopy: (row: EntryRow, localSecret: string) => Promise<void>;
}

export function createEntryRepository(
  table: EntryTable,
  secrets: SecretRepository,
  clock: Clock,
): EntryRepository {
  /** The id last used for each digest. A retry of a failed save reuses the item that it left. */
  const attemptedIds = new Map<string, string>();

  /** Writes `secret` under an id that has no row, and returns the row to commit. */
  async function writeNewSecret(
    label: EntryLabel,
    createdAt: string,
    secret: string,
  ): Promise<EntryRow> {
    const secretDigest = getSecretDigest(secret);
    const attemptedId = attemptedIds.get(secretDigest);
    const id = attemptedId && !table.getRow(attemptedId) ? attemptedId : generateUuid();
    attemptedIds.set(secretDigest, id);

    const record = createRecord(id, label, createdAt);
    await secrets.writeLocalSecret(record, secret);
    return createRow(record, secretDigest);
  }

  function getLiveRow(id: string): EntryRow {
    const row = table.getRow(id);
    if (!row || !isLive(row)) throw new Error(`Expected id of a live entry, received ${id}`);
    return row;
  }

  function getDeletedRow(id: string): EntryRow {
    const row = table.getRow(id);
    if (!row || isLive(row)) throw new Error(`Expected id of a deleted entry, received ${id}`);
    return row;
  }

  function commitEdit(row: EntryRow, changes: Partial<EntryRecord>): Promise<void> {
    const updatedAt = getNextUpdatedAt(row.record, clock.getTime());
    const editedRow = { ...row, record: { ...row.record, ...changes, updatedAt }, isPending: true };
    return table.commitRows(clearResolvedConflicts(table, [editedRow]));
  }

  async function addEntry(newEntry: NewEntry): Promise<EntryRow> {
    const createdAt = new Date(clock.getTime()).toISOString();
    const row = await writeNewSecret(newEntry, createdAt, newEntry.secret);
    await table.commitRows([row]);
    return row;
  }

  async function deleteEntry(id: string): Promise<void> {
    const time = clock.getTime();
    const row = { ...getLiveRow(id), purgeAt: getPurgeTime(time) };
    await commitEdit(row, { deletedAt: new Date(time).toISOString() });
  }

  async function purgeEntry(id: string): Promise<void> {
    const row = getDeletedRow(id);
    await secrets.deleteSecret(id, 'local');
    await table.commitRows([{ ...row, secretDigest: null, purgeAt: null }]);
  }

  async function restoreEntry(id: string): Promise<EntryRow> {
    const { record } = getDeletedRow(id);
    const secret = await secrets.readSecret(id, 'local');
    if (secret === null) throw new Error(`Entry ${id} has no local secret to restore`);

    const row = await writeNewSecret(record, record.createdAt, secret);
    await table.commitRows([row]);
    // The entry is restored even if this fails; the old one then stays listed until it expires.
    await purgeEntry(id).catch(() => undefined);
    return row;
  }

  async function purgeExpiredEntries(): Promise<void> {
    const time = clock.getTime();
    const expiredRows = table
      .getRows()
      .filter((row) => row.purgeAt !== null && row.purgeAt <= time);
    for (const row of expiredRows) await table.runExclusive(() => purgeEntry(row.record.id));
  }

  function findLiveRows(secret: string): EntryRow[] {
    const secretDigest = getSecretDigest(secret);
    return table.getRows().filter((row) => row.secretDigest === secretDigest && isLive(row));
  }

  async function findRowBySecret(secret: string): Promise<EntryRow | null> {
    for (const row of findLiveRows(secret)) {
      // A restored backup has digests without secrets. An unreadable item is not a missing one.
      const storedSecret = await secrets.readSecret(row.record.id, 'local').catch(() => secret);
      if (storedSecret !== null) return row;
    }
    return null;
  }

  async function saveConflictCopy(row: EntryRow, localSecret: string): Promise<void> {
    const { record } = row;
    const label = { ...record, name: getConflictName(record.name) };
    // An interrupted attempt or another device may have saved the copy already.
    const existingCopy = findLiveRows(localSecret).find(
      (candidate) => candidate.record.name === label.name && candidate.record.id !== record.id,
    );
    const copy = existingCopy ?? (await writeNewSecret(label, record.createdAt, localSecret));
    const conflictId = row.conflictId ?? record.id;
    await table.commitRows([
      { ...copy, conflictId },
      { ...row, conflictId, secretDigest: null },
    ]);
  }

  return {
    addEntry: (newEntry) => table.runExclusive(() => addEntry(newEntry)),
    editEntry: (id, { name, accountName }) =>
      table.runExclusive(() => commitEdit(getLiveRow(id), { name, accountName })),
    deleteEntry: (id) => table.runExclusive(() => deleteEntry(id)),
    restoreEntry: (id) => table.runExclusive(() => restoreEntry(id)),
    purgeEntry: (id) => table.runExclusive(() => purgeEntry(id)),
    purgeExpiredEntries,
    findRowBySecret,
    saveConflictCopy,
  };
}
