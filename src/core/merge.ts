import { MAX_NAME_LENGTH, type EntryRecord } from './entry';
import { truncateText } from './text';

const CONFLICT_SUFFIX = ' (conflict)';

export function areRecordsEqual(first: EntryRecord, second: EntryRecord): boolean {
  return (
    first.id === second.id &&
    first.name === second.name &&
    first.issuer === second.issuer &&
    first.accountName === second.accountName &&
    first.createdAt === second.createdAt &&
    first.updatedAt === second.updatedAt &&
    first.deletedAt === second.deletedAt
  );
}

/**
 * Returns the version that wins: a tombstone over a live record, then the later `updatedAt`,
 * then `serverRecord`.
 */
export function mergeRecords(localRecord: EntryRecord, serverRecord: EntryRecord): EntryRecord {
  const isLocalDeleted = localRecord.deletedAt !== null;
  const isServerDeleted = serverRecord.deletedAt !== null;
  if (isLocalDeleted !== isServerDeleted) return isLocalDeleted ? localRecord : serverRecord;
  const isLocalLater = Date.parse(localRecord.updatedAt) > Date.parse(serverRecord.updatedAt);
  return isLocalLater ? localRecord : serverRecord;
}

/** Returns the `updatedAt` of an edit of `record`, which is later even if the clock is behind. */
export function getNextUpdatedAt(record: EntryRecord, time: number): string {
  return new Date(Math.max(time, Date.parse(record.updatedAt) + 1)).toISOString();
}

/** Returns the name of the entry that keeps this device's secret after a conflict. */
export function getConflictName(name: string): string {
  return truncateText(name, MAX_NAME_LENGTH - CONFLICT_SUFFIX.length) + CONFLICT_SUFFIX;
}
