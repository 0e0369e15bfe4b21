import { isLive, type EntryRow } from '../storage/entryRow';
import { getSecretDigest } from '../storage/secretRepository';
import { splitIntoBatches } from '../storage/splitIntoBatches';
import type { SyncContext } from './syncContext';

/** The entries per transaction. An edit by the user waits for at most one batch. */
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

async function reconcileBatch(context: SyncContext, ids: readonly string[]): Promise<string[]> {
  const { table } = context.storage;
  const secretDigests = new Map<string, string | null>();
  for (const id of ids) {
    await context.visibleSecrets.waitForReads();
    const row = table.getRow(id);
    try {
      context.throwIfCancelled();
      if (row) secretDigests.set(id, await reconcileRow(context, row));
    } catch {
      // The id stays unreconciled, and the entries that succeeded are still committed.
    }
  }

  const changedRows = Array.from(secretDigests).flatMap(([id, secretDigest]) => {
    const row = table.getRow(id);
    return row && row.secretDigest !== secretDigest ? [{ ...row, secretDigest }] : [];
  });
  await table.commitRows(changedRows);
  return Array.from(secretDigests.keys());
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
  for (const batch of splitIntoBatches(ids, RECONCILE_BATCH_SIZE)) {
    const reconciledIds = await context.storage.table.runExclusive(() =>
      reconcileBatch(context, batch),
    );
    for (const id of reconciledIds) context.unreconciledIds.delete(id);
    context.throwIfCancelled();
  }
}

/** Returns the ids on screen that wait for their secret and are still to be reconciled. */
export function getUrgentIds({ storage, visibleSecrets, unreconciledIds }: SyncContext): string[] {
  return visibleSecrets
    .getIds()
    .filter((id) => unreconciledIds.has(id) && storage.table.missingSecretIds.has(id));
}
