import type { EntryRow } from './entryRow';
import type { EntryTable } from './entryTable';

/**
 * Returns the rows to commit for `rows`. Editing or deleting one entry of a conflict, on any
 * device, also removes the mark from the other entries of that conflict.
 */
export function clearResolvedConflicts(
  table: EntryTable,
  rows: readonly EntryRow[],
): readonly EntryRow[] {
  const resolvedConflictIds = new Set<string | null>(
    rows
      .filter((row) => row.conflictId !== null)
      .filter((row) => row.record !== table.getRow(row.record.id)?.record)
      .map((row) => row.conflictId),
  );
  if (resolvedConflictIds.size === 0) return rows;

  const isResolved = (row: EntryRow): boolean => resolvedConflictIds.has(row.conflictId);
  const ids = new Set(rows.map((row) => row.record.id));
  const otherRows = table.getRows().filter((row) => isResolved(row) && !ids.has(row.record.id));
  return [...rows, ...otherRows].map((row) =>
    isResolved(row) ? { ...row, conflictId: null } : row,
  );
}
