export type SyncState = 'local' | 'synced' | 'pending' | 'conflict';

/** The fields that identify an entry to the user. */
export interface EntryLabel {
  name: string;
  issuer: string | null;
  accountName: string | null;
}

/** The fields that travel through CloudKit. Times are ISO 8601 in UTC, with milliseconds. */
export interface EntryRecord extends EntryLabel {
  id: string;
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
}

export interface Entry extends EntryRecord {
  /** The key of the keychain item that holds the Base32 secret. */
  secretRef: string;
  algorithm: 'SHA1';
  digits: 6;
  period: 30;
  syncState: SyncState;
}

/** Validated input for a new entry. `secret` is upper-case Base32 without padding. */
export interface NewEntry extends EntryLabel {
  secret: string;
}

/** In code points. */
export const MAX_NAME_LENGTH = 64;

export const SECRET_REF_PREFIX = 'secret.';

export function getSecretRef(id: string): string {
  return SECRET_REF_PREFIX + id;
}

export function createEntry(record: EntryRecord, syncState: SyncState): Entry {
  const secretRef = getSecretRef(record.id);
  return { ...record, secretRef, algorithm: 'SHA1', digits: 6, period: 30, syncState };
}

/** Returns the first version of a record, which loses the merge against any edit. */
export function createRecord(id: string, label: EntryLabel, createdAt: string): EntryRecord {
  const { name, issuer, accountName } = label;
  return { id, name, issuer, accountName, createdAt, updatedAt: createdAt, deletedAt: null };
}
