import type { EntryRecord } from '../core/entry';
import type { Failure, Success } from '../core/result';
import type { Subscribe } from './subscription';

export type CloudErrorCode =
  | 'networkUnavailable'
  | 'notAuthenticated'
  | 'accountTemporarilyUnavailable'
  | 'quotaExceeded'
  | 'zoneNotFound'
  | 'userDeletedZone'
  | 'changeTokenExpired'
  | 'limitExceeded'
  /** CloudKit's `requestRateLimited`, `zoneBusy` and `serviceUnavailable`. */
  | 'throttled'
  | 'unknown';

export interface CloudFailure extends Failure<CloudErrorCode> {
  retryAfterSeconds?: number;
}

export type CloudResult<Value> = Success<Value> | CloudFailure;

export interface FetchedRecord {
  record: EntryRecord;
  /** The opaque `encodeSystemFields` output, which contains the change tag. */
  systemFields: string;
}

export interface RecordToSave {
  record: EntryRecord;
  /** `null` for a record that this device has not seen on the server. */
  systemFields: string | null;
}

export interface ChangePage {
  records: FetchedRecord[];
  changeToken: string;
  hasMore: boolean;
}

export type SaveOutcome =
  | { id: string; status: 'saved'; systemFields: string }
  | { id: string; status: 'serverRecordChanged'; serverRecord: FetchedRecord }
  | { id: string; status: 'unknownItem' }
  | { id: string; status: 'failed'; failure: CloudFailure };

/** The app's zone in the user's private CloudKit database. Calls are stateless and never reject. */
export interface CloudDatabase {
  getAccountId: () => Promise<CloudResult<string>>;
  /** Succeeds if the zone already exists. */
  createZone: () => Promise<CloudResult<null>>;
  /** Registers for silent pushes about the zone. Succeeds if the subscription already exists. */
  saveSubscription: () => Promise<CloudResult<null>>;
  /** Fails as a whole if one record of the page fails, so that the token cannot pass it. */
  fetchChanges: (changeToken: string | null) => Promise<CloudResult<ChangePage>>;
  /** Saves at most 400 records, each independently of the others. */
  saveRecords: (records: readonly RecordToSave[]) => Promise<CloudResult<SaveOutcome[]>>;
  onPush: Subscribe;
  onAccountChange: Subscribe;
  /** Asks the system not to suspend the app, and returns the function that ends the request. */
  beginBackgroundTask: () => () => void;
}
