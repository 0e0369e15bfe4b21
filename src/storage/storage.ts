import type { Database } from '../services/database';
import type { Services } from '../services/services';
import { createEntryRepository, type EntryRepository } from './entryRepository';
import { createEntryTable, type EntryTable } from './entryTable';
import { createRecovery, type RecoverEntries } from './recovery';
import { createSecretRepository, type SecretRepository } from './secretRepository';
import {
  createSyncSettingsRepository,
  type SyncSettingsRepository,
} from './syncSettingsRepository';

export interface Storage {
  database: Database;
  table: EntryTable;
  secrets: SecretRepository;
  entries: EntryRepository;
  syncSettings: SyncSettingsRepository;
  recoverEntries: RecoverEntries;
}

export type StorageServices = Pick<Services, 'clock' | 'database' | 'keychain'>;

export function createStorage({ clock, database, keychain }: StorageServices): Storage {
  const table = createEntryTable(database);
  const secrets = createSecretRepository(keychain);
  return {
    database,
    table,
    secrets,
    entries: createEntryRepository(table, secrets, clock),
    syncSettings: createSyncSettingsRepository(database, keychain),
    recoverEntries: createRecovery(table, secrets, clock),
  };
}
