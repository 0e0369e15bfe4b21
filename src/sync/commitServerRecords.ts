import type { EntryRecord } from '../core/entry';
import { areRecordsEqual, mergeRecords } from '../core/merge';
import type { FetchedRecord } from '../services/cloudDatabase';
import type { SqlStatement } from '../services/database';
import { createSystemFieldsStatement } from '../storage/cloudRecordTable';
import { clearResolvedConflicts } from '../storage/conflictMarks';
import { createRow, getPurgeTime, isLive, type EntryRow } from '../storage/entryRow';
import type { SyncContext } from './syncContext';

/** Returns `row` itself if `serverRecord` changes nothing. */
function mergeRow(row: EntryRow | undefined, serverRecord: EntryRecord, time: number): EntryRow {
  if (!row) return { ...createRow(serverRecord, null), isPending: false };
  if (areRecordsEqual(row.record, serverRecord)) {
    return row.isPending ? { ...row, isPending: false } : row;
  }
  if (mergeRecords(row.record, serverRecord) === row.record) {
    return row.isPending ? row : { ...row, isPending: true };
  }
  const isNewDeletion = isLive(row) && serverRecord.deletedAt !== null;
  const purgeAt = isNewDeletion ? getPurgeTime(time) : row.purgeAt;
  return { ...row, record: serverRecord, isPending: false, purgeAt };
}

/**
 * Merges records that the server is known to hold, and commits them with their system fields and
 * `otherStatements` in one transaction. Resolves the rows that changed.
 */
export function commitServerRecords(
  { storage: { table }, clock }: SyncContext,
  serverRecords: readonly FetchedRecord[],
  otherStatements: readonly SqlStatement[],
): Promise<EntryRow[]> {
  return table.runExclusive(async () => {
    const time = clock.getTime();
    const changedRows = serverRecords
      .map(({ record }) => mergeRow(table.getRow(record.id), record, time))
      .filter((row) => row !== table.getRow(row.record.id));
    const statements = serverRecords
      .map(({ record, systemFields }) => createSystemFieldsStatement(record.id, systemFields))
      .concat(otherStatements);
    await table.commitRows(clearResolvedConflicts(table, changedRows), statements);
    return changedRows;
  });
}
