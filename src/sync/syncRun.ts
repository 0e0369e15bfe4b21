import { CLEAR_SYSTEM_FIELDS } from '../storage/cloudRecordTable';
import { createSettingStatement, type DisabledReason } from '../storage/settingsTable';
import { fetchChanges } from './fetchChanges';
import { callCloud, hasCloudErrorCode, SyncCancelledError, type SyncContext } from './syncContext';
import { uploadChanges } from './uploadChanges';

/** Bounds the restarts of one run after a missing zone or an expired change token. */
const MAX_ATTEMPTS = 3;

/** What the runs of one launch know about the server. */
export interface RunState {
  hasSubscription: boolean;
  /** Synchronizable items may have disappeared without a change to any record. */
  shouldReconcileAll: boolean;
  /**
   * The account is the bound one and the rows include every tombstone of the zone, so secrets may
   * be published and deleted.
   */
  isFetchComplete: boolean;
}

async function disableSync(context: SyncContext, disabledReason: DisabledReason): Promise<never> {
  const changes = { isEnabled: false, disabledReason };
  await context.storage.syncSettings.updateSettings(changes, context.throwIfCancelled);
  throw new SyncCancelledError(`Sync was turned off with disabledReason ${disabledReason}`);
}

async function checkAccount(context: SyncContext): Promise<void> {
  const { syncSettings } = context.storage;
  const accountId = await callCloud(context, (cloud) => cloud.getAccountId());
  const boundAccountId = syncSettings.store.getState().accountId;
  if (boundAccountId === null) {
    await syncSettings.updateSettings({ accountId }, context.throwIfCancelled);
  } else if (boundAccountId !== accountId) {
    await disableSync(context, 'accountChanged');
  }
  // A reinstall must find the binding once this account has received data.
  await syncSettings.repairMirror();
}

/** Forgets what the server was known to hold. Tombstones become pending too. */
async function resetProgress(context: SyncContext, state: RunState): Promise<void> {
  const { table } = context.storage;
  Object.assign(state, { hasSubscription: false, shouldReconcileAll: true });
  await table.runExclusive(() => {
    const syncedRows = table.getRows().filter((row) => !row.isPending);
    return table.commitRows(
      syncedRows.map((row) => ({ ...row, isPending: true })),
      [CLEAR_SYSTEM_FIELDS, createSettingStatement('changeToken', null)],
    );
  });
}

/** Resets first, because the loss of the zone cannot be observed once it exists again. */
async function resetZone(context: SyncContext, state: RunState): Promise<void> {
  await resetProgress(context, state);
  await callCloud(context, (cloud) => cloud.createZone());
}

/** A push is only a trigger, so the run continues without a subscription. The next run retries. */
async function saveSubscription(context: SyncContext, state: RunState): Promise<void> {
  try {
    await callCloud(context, (cloud) => cloud.saveSubscription());
    state.hasSubscription = true;
  } catch (error) {
    if (hasCloudErrorCode(error, 'throttled')) throw error;
  }
}

async function exchangeRecords(context: SyncContext, state: RunState): Promise<void> {
  if (!state.hasSubscription) await saveSubscription(context, state);
  await fetchChanges(context);
  context.throwIfCancelled();

  state.isFetchComplete = true;
  if (state.shouldReconcileAll) {
    state.shouldReconcileAll = false;
    for (const row of context.storage.table.getRows()) context.unreconciledIds.add(row.record.id);
  }
  await uploadChanges(context);
}

/** Checks the account, fetches and uploads. Fetched secrets are left in `unreconciledIds`. */
export async function runSync(context: SyncContext, state: RunState): Promise<void> {
  const { syncSettings } = context.storage;
  await checkAccount(context);
  if (syncSettings.store.getState().shouldResetZone) {
    await resetZone(context, state);
    await syncSettings.updateSettings({ shouldResetZone: false }, context.throwIfCancelled);
  }

  for (let attempt = 1; ; attempt++) {
    try {
      await exchangeRecords(context, state);
      return;
    } catch (error) {
      if (hasCloudErrorCode(error, 'userDeletedZone')) {
        state.isFetchComplete = false;
        await disableSync(context, 'cloudDataDeleted');
      }
      const isZoneMissing = hasCloudErrorCode(error, 'zoneNotFound');
      if (!isZoneMissing && !hasCloudErrorCode(error, 'changeTokenExpired')) throw error;

      state.isFetchComplete = false;
      if (attempt === MAX_ATTEMPTS) throw error;
      await (isZoneMissing ? resetZone(context, state) : resetProgress(context, state));
    }
  }
}
