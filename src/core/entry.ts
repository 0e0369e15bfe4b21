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
