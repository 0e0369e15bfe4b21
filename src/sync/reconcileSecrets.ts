import { isLive, type EntryRow } from '../storage/entryRow';
import { getSecretDigest } from '../storage/secretRepository';
import type { SyncContext } from './syncContext';

/** The maximum number of entries per transaction. */
export const RECONCILE_BATCH_SIZE = 10;

function readSynchronizableSecret(context: SyncContext, id: string): Promise<string | null> {
  context.throwIfCancelled();
  return context.storage.secrets.readSecret(id, 'synchronizable');
}

/** Resolves the secret that the local item holds afterwards. */
async function reconcileLiveEntry(context: SyncContext, row: EntryRow): Promise<string | null> {
  const { secrets, entries } = context.storage;
  const { id } = row.record;
  const localSecret = await secrets.readSecret(id, 'local');
  const sharedSecret = await readSynchronizableSecret(context, id);
  context.throwIfCancelled();

  if (sharedSecret === null) {
    if (localSecret !== null) await secrets.publishSecret(id, localSecret);
    return localSecret;
  }
  if (localSecret !== sharedSecret) {
    if (localSecret !== null) await entries.saveConflictCopy(row, localSecret);
    await secrets.writeLocalSecret(row.record, sharedSecret);
  }
  return sharedSecret;
}

/** Resolves the secret if it was written to the local item. */
async function reconcileTombstone(context: SyncContext, row: EntryRow): Promise<string | null> {
  const { secrets } = context.storage;
  const { id } = row.record;
  const sharedSecret = await readSynchronizableSecret(context, id);
  if (sharedSecret === null) return null;

  // If the entry was deleted before its secret arrived here, this may be the only copy.
  const shouldKeep = row.purgeAt !== null && (await secrets.readSecret(id, 'local')) === null;
  if (shouldKeep) await secrets.writeLocalSecret(row.record, sharedSecret);
  context.throwIfCancelled();
  await secrets.deleteSecret(id, 'synchronizable');
  return shouldKeep ? sharedSecret : null;
}

/** Resolves the digest that the row should have afterwards. */
async function reconcileRow(context: SyncContext, row: EntryRow): Promise<string | null> {
  if (isLive(row)) {
    const secret = await reconcileLiveEntry(context, row);
    return secret === null ? null : getSecretDigest(secret);
  }
  // Other devices need the synchronizable secret until the server has the tombstone.
  const keptSecret = row.isPending ? null : await reconcileTombstone(context, row);
  return keptSecret === null ? row.secretDigest : getSecretDigest(keptSecret);
}

/**
 * Resolves how many of `ids` it attempted, which is at least one. It stops early for a queued task,
 * so that an edit by the user waits for the keychain calls of one entry only.
 */
async function reconcileBatch(context: SyncContext, ids: readonly string[]): Promise<number> {
  const { table } = context.storage;
  const secretDigests = new Map<string, string | null>();
  let attemptCount = 0;
  for (const id of ids) {
    attemptCount += 1;
    await context.visibleSecrets.waitForReads();
    const row = table.getRow(id);
    try {
      context.throwIfCancelled();
      if (row) secretDigests.set(id, await reconcileRow(context, row));
    } catch {
      // The id stays unreconciled, and the entries that succeeded are still committed.
    }
    if (table.hasQueuedTask()) break;
  }

  const changedRows = Array.from(secretDigests).flatMap(([id, secretDigest]) => {
    const row = table.getRow(id);
    return row && row.secretDigest !== secretDigest ? [{ ...row, secretDigest }] : [];
  });
  await table.commitRows(changedRows);
  for (const id of secretDigests.keys()) context.unreconciledIds.delete(id);
  return attemptCount;
}

/**
 * Makes the local and synchronizable items of `ids` agree, one keychain call at a time. An id that
 * fails is in `context.unreconciledIds` afterwards and does not stop the others.
 */
export async function reconcileSecrets(
  context: SyncContext,
  ids: readonly string[],
): Promise<void> {
  for (const id of ids) context.unreconciledIds.add(id);
  let startIndex = 0;
  while (startIndex < ids.length) {
    const batch = ids.slice(startIndex, startIndex + RECONCILE_BATCH_SIZE);
    startIndex += await context.storage.table.runExclusive(() => reconcileBatch(context, batch));
    context.throwIfCancelled();
  }
}

/** Returns the ids on screen that wait for their secret and are still to be reconciled. */
export function getUrgentIds({ storage, visibleSecrets, unreconciledIds }: SyncContext): string[] {
  return visibleSecrets
    .getIds()
    .filter((id) => unreconciledIds.has(id) && storage.table.missingSecretIds.has(id));
}
