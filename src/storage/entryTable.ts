import pLimit from 'p-limit';

import type { Database, SqlStatement } from '../services/database';
import { createUpsertStatement, isLive, parseRow, type EntryRow } from './entryRow';

export interface RowChange {
  previousRow: EntryRow | undefined;
  row: EntryRow;
}

/** The `entries` table, with a write-through copy in memory. Rows are never removed. */
export interface EntryTable {
  loadRows: () => Promise<void>;
  getRow: (id: string) => EntryRow | undefined;
  getRows: () => EntryRow[];
  /** The ids of the rows that wait for an upload. */
  pendingIds: ReadonlySet<string>;
  /** The ids of the live rows whose secret is not on this device. */
  missingSecretIds: ReadonlySet<string>;
  /**
   * Runs `task` on the one serial queue of all changes to rows and secrets. A task must not wait
   * for another task.
   */
  runExclusive: <Value>(task: () => Promise<Value>) => Promise<Value>;
  /** `true` if a task of `runExclusive` waits for the running one. */
  hasQueuedTask: () => boolean;
  /** Writes `rows` and `otherStatements` in one transaction. Call it inside `runExclusive`. */
  commitRows: (
    rows: readonly EntryRow[],
    otherStatements?: readonly SqlStatement[],
  ) => Promise<void>;
  /** Calls `listener` after the load and after each commit of at least one row. */
  onChange: (listener: (changes: readonly RowChange[]) => void) => void;
}

function setMembership(ids: Set<string>, id: string, isMember: boolean): void {
  if (isMember) ids.add(id);
  else ids.delete(id);
}

export function createEntryTable(database: Database): EntryTable {
  const rowsById = new Map<string, EntryRow>();
  const pendingIds = new Set<string>();
  const missingSecretIds = new Set<string>();
  const listeners: ((changes: readonly RowChange[]) => void)[] = [];
  const runExclusive = pLimit(1);

  function cacheRows(rows: readonly EntryRow[]): void {
    if (rows.length === 0) return;
    const changes = rows.map((row) => ({ previousRow: rowsById.get(row.record.id), row }));
    for (const row of rows) {
      rowsById.set(row.record.id, row);
      setMembership(pendingIds, row.record.id, row.isPending);
      setMembership(missingSecretIds, row.record.id, isLive(row) && row.secretDigest === null);
    }
    for (const listener of listeners) listener(changes);
  }

  async function loadRows(): Promise<void> {
    const sqlRows = await database.executeQuery({ sql: 'SELECT * FROM entries' });
    cacheRows(sqlRows.map(parseRow));
  }

  async function commitRows(
    rows: readonly EntryRow[],
    otherStatements: readonly SqlStatement[] = [],
  ): Promise<void> {
    const statements = rows.map(createUpsertStatement).concat(otherStatements);
    if (statements.length === 0) return;
    await database.executeBatch(statements);
    cacheRows(rows);
  }

  return {
    loadRows,
    getRow: (id) => rowsById.get(id),
    getRows: () => Array.from(rowsById.values()),
    pendingIds,
    missingSecretIds,
    runExclusive,
    hasQueuedTask: () => runExclusive.pendingCount > 0,
    commitRows,
    onChange: (listener) => void listeners.push(listener),
  };
}
