import type { CloudFailure } from '../services/cloudDatabase';
import type { Services } from '../services/services';
import { writeSetting } from '../storage/settingsTable';
import type { Storage } from '../storage/storage';
import { createRetryTimer } from './retryTimer';
import { createSecretBacklog } from './secretBacklog';
import {
  CloudError,
  SyncCancelledError,
  type SyncContext,
  type VisibleSecrets,
} from './syncContext';
import { runSync, type RunState } from './syncRun';
import { getSyncStatus, type SyncStatus } from './syncStatus';

export interface SyncProgress extends SyncStatus {
  /** A fetch has completed, or a run has failed, in this launch. */
  hasFetchEnded: boolean;
  /** When the last successful run of this launch ended. */
  lastSyncAt: string | null;
}

/** Starts one run at a time, and reconciles the remaining secrets between runs. */
export interface SyncEngine {
  getProgress: () => SyncProgress;
  /** Requests a run that also looks for missing secrets. */
  requestSync: () => void;
  /** Requests a run for a local change. */
  requestUpload: () => void;
  /** Stops the current run before its next call, and drops a requested one. */
  cancelRun: () => void;
  cancelRetry: () => void;
  /** Makes the next run reconcile the secret of every entry. */
  invalidateSecrets: () => void;
}

export interface SyncEngineOptions {
  services: Pick<Services, 'clock' | 'cloudDatabase' | 'network'>;
  storage: Storage;
  visibleSecrets: VisibleSecrets;
  isEnabled: () => boolean;
  isUnlocked: () => boolean;
  /** Awaited at the start of each run, which fails if it rejects. */
  prepareStorage: () => Promise<void>;
  onProgress: () => void;
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { storage, visibleSecrets, isEnabled, isUnlocked, prepareStorage, onProgress } = options;
  const { clock, cloudDatabase, network } = options.services;
  const { table } = storage;
  const unreconciledIds = new Set<string>();
  const backlog = createSecretBacklog(unreconciledIds);
  const retryTimer = createRetryTimer(clock, requestRetry);
  const runState: RunState = {
    hasSubscription: false,
    shouldReconcileAll: true,
    isFetchComplete: false,
  };
  let cancellationCount = 0;
  let isWorking = false;
  let isRunRequested = false;
  let isRunning = false;
  let hasRunEnded = false;
  let failure: CloudFailure | null = null;
  let lastSyncAt: string | null = null;

  function createContext(canContinue: () => boolean): SyncContext {
    const initialCancellationCount = cancellationCount;
    function throwIfCancelled(): void {
      if (cancellationCount !== initialCancellationCount || !canContinue()) {
        throw new SyncCancelledError('The sync run was cancelled');
      }
    }
    return { storage, cloudDatabase, clock, visibleSecrets, unreconciledIds, throwIfCancelled };
  }

  function isComplete(): boolean {
    const hasUnsyncedRows = table.pendingIds.size > 0 || table.missingSecretIds.size > 0;
    return runState.isFetchComplete && failure === null && !hasUnsyncedRows && backlog.isEmpty();
  }

  function invalidateSecrets(): void {
    runState.shouldReconcileAll = true;
    runState.hasSubscription = false;
  }

  function handleRunError(error: unknown): void {
    if (error instanceof SyncCancelledError) return;
    hasRunEnded = true;
    failure = error instanceof CloudError ? error.failure : { ok: false, error: 'unknown' };
    if (failure.error === 'notAuthenticated') invalidateSecrets();
    if (failure.error === 'throttled') {
      isRunRequested = false;
      retryTimer.throttle(failure);
    }
  }

  /** Continues past the lock, because users leave the app right after they add an entry. */
  async function executeRun(): Promise<void> {
    const context = createContext(isEnabled);
    const endBackgroundTask = cloudDatabase.beginBackgroundTask();
    isRunRequested = false;
    isRunning = true;
    failure = null;
    backlog.retryFailedIds();
    onProgress();
    try {
      if (!network.isConnected.getValue()) {
        throw new CloudError({ ok: false, error: 'networkUnavailable' });
      }
      // While offline, the backlog of the previous run continues.
      runState.isFetchComplete = false;
      await prepareStorage();
      await runSync(context, runState);
      const time = new Date(clock.getTime()).toISOString();
      await writeSetting(storage.database, 'lastSyncAt', time);
      lastSyncAt = time;
      hasRunEnded = true;
    } catch (error) {
      handleRunError(error);
    }
    isRunning = false;
    endBackgroundTask();
  }

  function canStartWork(): boolean {
    return isEnabled() && isUnlocked();
  }

  function canReconcileBacklog(): boolean {
    return canStartWork() && runState.isFetchComplete && backlog.hasWork();
  }

  async function processWork(): Promise<void> {
    isWorking = true;
    while (isRunRequested || canReconcileBacklog()) {
      if (isRunRequested) await executeRun();
      else await backlog.reconcileNextBatch(createContext(canStartWork));
      onProgress();
    }
    isWorking = false;

    if (isComplete()) retryTimer.resetBackoff();
    else if (canStartWork() && network.isConnected.getValue()) retryTimer.scheduleRetry(failure);
  }

  function requestUpload(): void {
    if (!canStartWork() || retryTimer.isThrottled()) return;
    retryTimer.cancelRetry();
    isRunRequested = true;
    if (!isWorking) void processWork();
  }

  /** Nothing signals the arrival of a synchronizable item, so missing secrets are polled. */
  function requestRetry(): void {
    if (!canStartWork()) return;
    for (const id of table.missingSecretIds) unreconciledIds.add(id);
    requestUpload();
  }

  return {
    getProgress: () => ({
      ...getSyncStatus({
        isConnected: network.isConnected.getValue(),
        isRunning: isRunning || isRunRequested,
        error: failure?.error ?? null,
        isComplete: isComplete(),
      }),
      hasFetchEnded: hasRunEnded || runState.isFetchComplete,
      lastSyncAt,
    }),
    requestSync() {
      retryTimer.resetBackoff();
      requestRetry();
    },
    requestUpload,
    cancelRun() {
      cancellationCount += 1;
      isRunRequested = false;
      runState.isFetchComplete = false;
      retryTimer.cancelRetry();
    },
    cancelRetry: retryTimer.cancelRetry,
    invalidateSecrets,
  };
}
