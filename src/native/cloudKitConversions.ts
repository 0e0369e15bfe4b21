import type {
  CloudKitEntry,
  CloudKitErrorCode,
  CloudKitFailure,
  RecordResponse,
} from '../../modules/apple-services/specs/CloudKitClient.nitro';
import type {
  CloudErrorCode,
  CloudFailure,
  FetchedRecord,
  RecordToSave,
  SaveOutcome,
} from '../services/cloudDatabase';

const ERROR_CODES: Record<CloudKitErrorCode, CloudErrorCode> = {
  accountTemporarilyUnavailable: 'accountTemporarilyUnavailable',
  changeTokenExpired: 'changeTokenExpired',
  limitExceeded: 'limitExceeded',
  managedAccountRestricted: 'notAuthenticated',
  networkFailure: 'networkUnavailable',
  networkUnavailable: 'networkUnavailable',
  notAuthenticated: 'notAuthenticated',
  quotaExceeded: 'quotaExceeded',
  requestRateLimited: 'throttled',
  serviceUnavailable: 'throttled',
  userDeletedZone: 'userDeletedZone',
  zoneBusy: 'throttled',
  zoneNotFound: 'zoneNotFound',
  otherError: 'unknown',
  // These two have a meaning only as the outcome of saving one record.
  serverRecordChanged: 'unknown',
  unknownItem: 'unknown',
};

export const UNKNOWN_FAILURE: CloudFailure = { ok: false, error: 'unknown' };

export function toCloudFailure({ code, retryAfterSeconds }: CloudKitFailure): CloudFailure {
  return { ok: false, error: ERROR_CODES[code], retryAfterSeconds };
}

/** Lists each field, so that no other property of `record` can reach CloudKit. */
export function toCloudKitEntry({ record, systemFields }: RecordToSave): CloudKitEntry {
  return {
    recordName: record.id,
    name: record.name,
    issuer: record.issuer ?? undefined,
    accountName: record.accountName ?? undefined,
    createdAt: record.createdAt,
    updatedAt: record.updatedAt,
    deletedAt: record.deletedAt ?? undefined,
    systemFields: systemFields ?? undefined,
  };
}

export function toFetchedRecord(entry: CloudKitEntry): FetchedRecord {
  if (entry.systemFields === undefined) {
    throw new Error(`Expected systemFields in record ${entry.recordName}, received undefined`);
  }
  return {
    record: {
      id: entry.recordName,
      name: entry.name,
      issuer: entry.issuer ?? null,
      accountName: entry.accountName ?? null,
      createdAt: entry.createdAt,
      updatedAt: entry.updatedAt,
      deletedAt: entry.deletedAt ?? null,
    },
    systemFields: entry.systemFields,
  };
}

export function toSaveOutcome({
  recordName: id,
  failure,
  serverEntry,
}: RecordResponse): SaveOutcome {
  const serverRecord = serverEntry && toFetchedRecord(serverEntry);
  if (serverRecord && !failure) {
    return { id, status: 'saved', systemFields: serverRecord.systemFields };
  }
  if (serverRecord && failure?.code === 'serverRecordChanged') {
    return { id, status: 'serverRecordChanged', serverRecord };
  }
  if (failure?.code === 'unknownItem') return { id, status: 'unknownItem' };
  return { id, status: 'failed', failure: failure ? toCloudFailure(failure) : UNKNOWN_FAILURE };
}
