import type {
  CloudDatabase,
  CloudErrorCode,
  CloudFailure,
  CloudResult,
  RecordToSave,
  SaveOutcome,
} from '../../src/services/cloudDatabase';
import type { AppProcess } from './appProcess';
import { type CallMonitor, createCallMonitor } from './callMonitor';
import { createFailure } from './cloudServer';
import type { FakeDevice } from './device';
import { createEmitter } from './observable';

export interface CloudCall {
  method: 'getAccountId' | 'createZone' | 'saveSubscription' | 'fetchChanges' | 'saveRecords';
  /** The argument of `saveRecords`. */
  records?: readonly RecordToSave[];
}

export interface FakeCloudDatabase extends CloudDatabase {
  /** Every call has one step. A `fail` fault resolves the error of `setFaultError`. */
  calls: CallMonitor<CloudCall>;
  /** The default is `unknown`. */
  setFaultError: (error: CloudErrorCode, retryAfterSeconds?: number) => void;
  /** Fails the record `id` in every later `saveRecords`, until `error` is `null`. */
  setRecordError: (id: string, error: CloudErrorCode | null) => void;
  /** Signs in to `accountId`, or out if it is `null`. */
  setAccount: (accountId: string | null, options?: { shouldRemoveItems?: boolean }) => void;
  setPushEnabled: (isEnabled: boolean) => void;
  sendPush: () => void;
  getBackgroundTaskCount: () => number;
}

export function createFakeCloudDatabase(
  device: FakeDevice,
  appProcess: AppProcess,
): FakeCloudDatabase {
  const { state } = device;
  const { server, keychain } = device.iCloud;
  const { calls, runCall } = createCallMonitor<CloudCall>(appProcess);
  const push = createEmitter();
  const accountChange = createEmitter();
  const recordErrors = new Map<string, CloudErrorCode>();
  const backgroundTasks = new Set<symbol>();
  let faultFailure: CloudFailure = createFailure('unknown');
  let isPushEnabled = true;
  /** CloudKit sends no push to the device that made the change. */
  let isSaving = false;

  appProcess.scopeSubscribe(server.onZoneChange)((accountId) => {
    const isReachable = isPushEnabled && state.isConnected && accountId === state.iCloudAccountId;
    if (isReachable && !isSaving) push.emit(undefined);
  });

  async function sendRequest<Value>(
    call: CloudCall,
    request: (accountId: string) => CloudResult<Value>,
  ): Promise<CloudResult<Value>> {
    return runCall(call, {
      finalStep() {
        if (state.iCloudAccountId === null) return createFailure('notAuthenticated');
        if (!state.isConnected) return createFailure('networkUnavailable');
        return request(state.iCloudAccountId);
      },
      fail: () => faultFailure,
    });
  }

  function saveRecords(
    accountId: string,
    records: readonly RecordToSave[],
  ): CloudResult<SaveOutcome[]> {
    const failedOutcomes = records.flatMap(({ record: { id } }): SaveOutcome[] => {
      const error = recordErrors.get(id);
      return error === undefined ? [] : [{ id, status: 'failed', failure: createFailure(error) }];
    });
    const otherRecords = records.filter(({ record }) => !recordErrors.has(record.id));
    isSaving = true;
    const result = server.saveRecords(accountId, otherRecords);
    isSaving = false;
    return result.ok ? { ok: true, value: [...result.value, ...failedOutcomes] } : result;
  }

  return {
    calls,
    getAccountId: () =>
      sendRequest({ method: 'getAccountId' }, (accountId) => ({ ok: true, value: accountId })),
    createZone: () => sendRequest({ method: 'createZone' }, server.createZone),
    saveSubscription: () => sendRequest({ method: 'saveSubscription' }, server.saveSubscription),
    fetchChanges: (changeToken) =>
      sendRequest({ method: 'fetchChanges' }, (accountId) =>
        server.fetchChanges(accountId, changeToken),
      ),
    saveRecords: (records) =>
      sendRequest({ method: 'saveRecords', records }, (accountId) =>
        saveRecords(accountId, records),
      ),
    onPush: appProcess.scopeSubscribe(push.subscribe),
    onAccountChange: appProcess.scopeSubscribe(accountChange.subscribe),
    beginBackgroundTask() {
      const task = Symbol();
      backgroundTasks.add(task);
      return () => backgroundTasks.delete(task);
    },
    setFaultError(error, retryAfterSeconds) {
      faultFailure = { ...createFailure(error), retryAfterSeconds };
    },
    setRecordError(id, error) {
      if (error === null) recordErrors.delete(id);
      else recordErrors.set(id, error);
    },
    setAccount(accountId, { shouldRemoveItems = true } = {}) {
      const isSigningOut = state.iCloudAccountId !== null && state.iCloudAccountId !== accountId;
      if (isSigningOut && shouldRemoveItems) state.synchronizableItems.clear();
      state.iCloudAccountId = accountId;
      keychain.resumeDelivery(state);
      accountChange.emit(undefined);
    },
    setPushEnabled(isEnabled) {
      isPushEnabled = isEnabled;
    },
    sendPush: () => push.emit(undefined),
    getBackgroundTaskCount: () => backgroundTasks.size,
  };
}
