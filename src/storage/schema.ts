import type { Database } from '../services/database';

/** The statements at index N convert format version N to N + 1. A released item never changes. */
const MIGRATIONS = [
  [
    `CREATE TABLE entries (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL,
      issuer TEXT,
      account_name TEXT,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      deleted_at TEXT,
      is_pending INTEGER NOT NULL,
      secret_digest TEXT,
      conflict_id TEXT,
      purge_at INTEGER
    )`,
    'CREATE TABLE cloud_records (id TEXT PRIMARY KEY NOT NULL, system_fields TEXT NOT NULL)',
    'CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)',
  ],
];

const FORMAT_VERSION = MIGRATIONS.length;

/** A later release of the app wrote the database. */
export class NewerFormatError extends Error {}

/** Converts `database` to the current format in one transaction. A newer one is left untouched. */
export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.executeQuery({ sql: 'PRAGMA user_version' });
  const version = row?.user_version;
  if (typeof version !== 'number') {
    throw new Error(`Expected a numeric user_version, received ${String(version)}`);
  }
  if (version > FORMAT_VERSION) {
    throw new NewerFormatError(`Expected user_version <= ${FORMAT_VERSION}, received ${version}`);
  }
  if (version === FORMAT_VERSION) return;

  const sqlTexts = [...MIGRATIONS.slice(version).flat(), `PRAGMA user_version = ${FORMAT_VERSION}`];
  await database.executeBatch(sqlTexts.map((sql) => ({ sql })));
}
