import type { EntryRecord } from '../core/entry';
import { DAY_MS } from '../core/time';
import type { SqlRow, SqlStatement } from '../services/database';

const RECOVERY_PERIOD_MS = 30 * DAY_MS;

/** An entry's record, with the state that never leaves this device. */
export interface EntryRow {
  record: EntryRecord;
  /** `true` until the server is known to hold `record`. */
  isPending: boolean;
  /** The SHA-256 digest of the local secret, or `null` if this device does not have the secret. */
  secretDigest: string | null;
  /** Shared by the entries of one unresolved conflict. It is the id of the original entry. */
  conflictId: string | null;
  /** When the local secret of a tombstone expires, in milliseconds. `null` if live or purged. */
  purgeAt: number | null;
}

export function isLive(row: EntryRow): boolean {
  return row.record.deletedAt === null;
}

/** Returns the row of a record that this device has not stored before. */
export function createRow(record: EntryRecord, secretDigest: string | null): EntryRow {
  return { record, isPending: true, secretDigest, conflictId: null, purgeAt: null };
}

/** Returns the `purgeAt` of a deletion that this device applies at `time`. */
export function getPurgeTime(time: number): number {
  return time + RECOVERY_PERIOD_MS;
}

export function createUpsertStatement(row: EntryRow): SqlStatement {
  const { record } = row;
  return {
    sql: `INSERT OR REPLACE INTO entries (
      id, name, issuer, account_name, created_at, updated_at, deleted_at,
      is_pending, secret_digest, conflict_id, purge_at
    ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    parameters: [
      record.id,
      record.name,
      record.issuer,
      record.accountName,
      record.createdAt,
      record.updatedAt,
      record.deletedAt,
      row.isPending ? 1 : 0,
      row.secretDigest,
      row.conflictId,
      row.purgeAt,
    ],
  };
}

/** The column types follow from the schema, so they are asserted and not validated. */
export function parseRow(columns: SqlRow): EntryRow {
  return {
    record: {
      id: columns.id as string,
      name: columns.name as string,
      issuer: columns.issuer as string | null,
      accountName: columns.account_name as string | null,
      createdAt: columns.created_at as string,
      updatedAt: columns.updated_at as string,
      deletedAt: columns.deleted_at as string | null,
    },
    isPending: columns.is_pending === 1,
    secretDigest: columns.secret_digest as string | null,
    conflictId: columns.conflict_id as string | null,
    purgeAt: columns.purge_at as number | null,
  };
}
