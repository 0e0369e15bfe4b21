import type { Database, SqlStatement } from '../services/database';

export type DisabledReason = 'accountChanged' | 'cloudDataDeleted';

/** What the user has consented to. */
export interface SyncSettings {
  isEnabled: boolean;
  /** The only account that may receive data. While it is `null`, the next run sets it. */
  accountId: string | null;
  /** Why the app, and not the user, turned sync off. */
  disabledReason: DisabledReason | null;
  /** Set by turning sync on: the next run creates the zone and compares every record again. */
  shouldResetZone: boolean;
}

interface Settings {
  autoCopy: boolean;
  sync: SyncSettings;
  changeToken: string | null;
  hasCompletedFetch: boolean;
  lastSyncAt: string;
}

/** Resolves `null` for a setting that was never written. */
export async function readSetting<Key extends keyof Settings>(
  database: Database,
  key: Key,
): Promise<Settings[Key] | null> {
  const sql = 'SELECT value FROM settings WHERE key = ?';
  const [row] = await database.executeQuery({ sql, parameters: [key] });
  return row ? (JSON.parse(String(row.value)) as Settings[Key]) : null;
}

export function createSettingStatement<Key extends keyof Settings>(
  key: Key,
  value: Settings[Key],
): SqlStatement {
  const sql = 'INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)';
  return { sql, parameters: [key, JSON.stringify(value)] };
}

export function writeSetting<Key extends keyof Settings>(
  database: Database,
  key: Key,
  value: Settings[Key],
): Promise<void> {
  return database.executeBatch([createSettingStatement(key, value)]);
}
