import { getUrgentIds, RECONCILE_BATCH_SIZE, reconcileSecrets } from './reconcileSecrets';
import type { SyncContext } from './syncContext';

/** The secrets that are reconciled between runs, a batch at a time. */
export interface SecretBacklog {
  /** `true` if an id waits for its first attempt since `retryFailedIds`. */
  hasWork: () => boolean;
  isEmpty: () => boolean;
  /** Never rejects: a failed id is set aside, so that it neither blocks the others nor loops. */
  reconcileNextBatch: (context: SyncContext) => Promise<void>;
  retryFailedIds: () => void;
}

export function createSecretBacklog(unreconciledIds: Set<string>): SecretBacklog {
  let failedIds: string[] = [];

  function selectBatch(context: SyncContext): string[] {
    const ids = new Set(getUrgentIds(context).slice(0, RECONCILE_BATCH_SIZE));
    for (const id of unreconciledIds) {
      if (ids.size === RECONCILE_BATCH_SIZE) break;
      ids.add(id);
    }
    return Array.from(ids);
  }

  return {
    hasWork: () => unreconciledIds.size > 0,
    isEmpty: () => unreconciledIds.size === 0 && failedIds.length === 0,
    async reconcileNextBatch(context) {
      const ids = selectBatch(context);
      await reconcileSecrets(context, ids).catch(() => undefined);
      for (const id of ids) {
        if (unreconciledIds.delete(id)) failedIds.push(id);
      }
    },
    retryFailedIds() {
      for (const id of failedIds) unreconciledIds.add(id);
      failedIds = [];
    },
  };
}
