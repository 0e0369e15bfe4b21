import type { Clock } from '../services/clock';
import { createRow, getPurgeTime, isLive, type EntryRow } from './entryRow';
import type { EntryTable } from './entryTable';
import { memoizeSuccess } from './memoizeSuccess';
import { getSecretDigest, type SecretRepository } from './secretRepository';
import { splitIntoBatches } from './splitIntoBatches';

const BATCH_SIZE = 50;

/** `beforeRead` is awaited before each keychain call, and stops the recovery by rejecting. */
export type RecoverEntries = (beforeRead: () => Promise<void>) => Promise<void>;

/**
 * Returns the function that makes the rows agree with the local keychain, which a reinstall, a
 * restored backup or an interrupted write separates from them. It never deletes anything.
 */
export function createRecovery(
  table: EntryTable,
  secrets: SecretRepository,
  clock: Clock,
): RecoverEntries {
  const getMismatchedIds = memoizeSuccess(() =>
    table.runExclusive(async () => {
      const localIds = new Set(await secrets.listLocalIds());
      const idsWithoutRow = Array.from(localIds).filter((id) => !table.getRow(id));
      const idsOfStaleRows = table
        .getRows()
        .filter((row) => localIds.has(row.record.id) !== (row.secretDigest !== null))
        .map((row) => row.record.id);
      return new Set(idsWithoutRow.concat(idsOfStaleRows));
    }),
  );

  /** Reads the item again, because an operation may have run since the keys were listed. */
  async function recoverRow(id: string): Promise<EntryRow | undefined> {
    const item = await secrets.readLocalItem(id);
    const row = table.getRow(id);
    if (item === null) return row && { ...row, secretDigest: null };

    const secretDigest = getSecretDigest(item.secret);
    if (!row) return createRow(item.record, secretDigest);
    const purgeAt = isLive(row) ? null : (row.purgeAt ?? getPurgeTime(clock.getTime()));
    return { ...row, secretDigest, purgeAt };
  }

  return async (beforeRead) => {
    await beforeRead();
    const mismatchedIds = await getMismatchedIds();

    for (const ids of splitIntoBatches(Array.from(mismatchedIds), BATCH_SIZE)) {
      await table.runExclusive(async () => {
        const rows: EntryRow[] = [];
        const readIds: string[] = [];
        for (const id of ids) {
          await beforeRead();
          try {
            const row = await recoverRow(id);
            if (row) rows.push(row);
            readIds.push(id);
          } catch {
            // The id stays in `mismatchedIds`. One unreadable item must not hide the others.
          }
        }
        await table.commitRows(rows);
        for (const id of readIds) mismatchedIds.delete(id);
      });
    }
    if (mismatchedIds.size > 0) {
      throw new Error(`Failed to read ${mismatchedIds.size} local keychain items`);
    }
  };
}
