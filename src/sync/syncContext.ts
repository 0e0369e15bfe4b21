import type { Clock } from '../services/clock';
import type { CloudDatabase, CloudFailure, CloudResult } from '../services/cloudDatabase';
import type { Storage } from '../storage/storage';

/** The secrets that the screen shows. Sync serves them first and never delays their reads. */
export interface VisibleSecrets {
  getIds: () => string[];
  /** Resolves when no read for the screen is queued or in flight. */
  waitForReads: () => Promise<void>;
}

/** What the steps of a sync run work with. */
export interface SyncContext {
  storage: Storage;
  cloudDatabase: CloudDatabase;
  clock: Clock;
  visibleSecrets: VisibleSecrets;
  /** The ids whose secrets are still to be reconciled. It outlives the run. */
  unreconciledIds: Set<string>;
  /** Call it before each cloud or synchronizable call, with no `await` between the two. */
  throwIfCancelled: () => void;
}

export class SyncCancelledError extends Error {}

export class CloudError extends Error {
  readonly failure: CloudFailure;

  constructor(failure: CloudFailure) {
    super(`CloudKit call failed with ${failure.error}`);
    this.failure = failure;
  }
}

/**
 * Resolves the value of `call`, or rejects with a `CloudError`. A result that arrives after a
 * cancellation is discarded, because it may describe another account.
 */
export async function callCloud<Value>(
  context: SyncContext,
  call: (cloudDatabase: CloudDatabase) => Promise<CloudResult<Value>>,
): Promise<Value> {
  context.throwIfCancelled();
  const result = await call(context.cloudDatabase);
  context.throwIfCancelled();
  if (!result.ok) throw new CloudError(result);
  return result.value;
}

export function hasCloudErrorCode(error: unknown, code: CloudFailure['error']): boolean {
  return error instanceof CloudError && error.failure.error === code;
}
