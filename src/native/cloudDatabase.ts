import { backgroundTasks, cloudKitClient } from '../../modules/apple-services';
import type { CloudKitFailure } from '../../modules/apple-services/specs/CloudKitClient.nitro';
import type {
  ChangePage,
  CloudDatabase,
  CloudResult,
  RecordToSave,
  SaveOutcome,
} from '../services/cloudDatabase';
import {
  toCloudFailure,
  toCloudKitEntry,
  toFetchedRecord,
  toSaveOutcome,
  UNKNOWN_FAILURE,
} from './cloudKitConversions';
import { subscribeToSystemEvent } from './systemEvent';

const BACKGROUND_TASK_NAME = 'iCloud sync';

async function getAccountId(): Promise<CloudResult<string>> {
  const { failure, accountId } = await cloudKitClient.getAccountId();
  if (failure) return toCloudFailure(failure);
  return accountId === undefined ? UNKNOWN_FAILURE : { ok: true, value: accountId };
}

async function fetchChanges(previousToken: string | null): Promise<CloudResult<ChangePage>> {
  const response = await cloudKitClient.fetchChanges(previousToken ?? undefined);
  const { failure, entries, changeToken, hasMore } = response;
  if (failure) return toCloudFailure(failure);
  if (changeToken === undefined) return UNKNOWN_FAILURE;
  return { ok: true, value: { records: entries.map(toFetchedRecord), changeToken, hasMore } };
}

async function saveRecords(records: readonly RecordToSave[]): Promise<CloudResult<SaveOutcome[]>> {
  const response = await cloudKitClient.saveEntries(records.map(toCloudKitEntry));
  if (response.failure) return toCloudFailure(response.failure);
  return { ok: true, value: response.records.map(toSaveOutcome) };
}

function toEmptyResult(failure: CloudKitFailure | undefined): CloudResult<null> {
  return failure ? toCloudFailure(failure) : { ok: true, value: null };
}

async function catchErrors<Value>(
  request: () => Promise<CloudResult<Value>>,
): Promise<CloudResult<Value>> {
  try {
    return await request();
  } catch {
    return UNKNOWN_FAILURE;
  }
}

export function createCloudDatabase(): CloudDatabase {
  return {
    getAccountId: () => catchErrors(getAccountId),
    createZone: () => catchErrors(() => cloudKitClient.createZone().then(toEmptyResult)),
    saveSubscription: () =>
      catchErrors(() => cloudKitClient.saveSubscription().then(toEmptyResult)),
    fetchChanges: (changeToken) => catchErrors(() => fetchChanges(changeToken)),
    saveRecords: (records) => catchErrors(() => saveRecords(records)),
    onPush: (listener) => subscribeToSystemEvent('cloudPush', () => listener(undefined)),
    onAccountChange: (listener) =>
      subscribeToSystemEvent('cloudAccountChange', () => listener(undefined)),
    beginBackgroundTask() {
      const taskId = backgroundTasks.beginTask(BACKGROUND_TASK_NAME);
      return () => backgroundTasks.endTask(taskId);
    },
  };
}
