import type { Database, SqlStatement } from '../services/database';

// System fields are large and only an upload needs them, so they are not kept in memory.

/** Resolves the system fields of each of `ids` that the server is known to have. */
export async function readSystemFields(
  database: Database,
  ids: readonly string[],
): Promise<Map<string, string>> {
  const placeholders = ids.map(() => '?').join(', ');
  const sql = `SELECT id, system_fields FROM cloud_records WHERE id IN (${placeholders})`;
  const rows = await database.executeQuery({ sql, parameters: ids });
  return new Map(rows.map((row) => [String(row.id), String(row.system_fields)]));
}

/** Returns the statement that stores `systemFields`, or removes them if they are `null`. */
export function createSystemFieldsStatement(id: string, systemFields: string | null): SqlStatement {
  if (systemFields === null) {
    return { sql: 'DELETE FROM cloud_records WHERE id = ?', parameters: [id] };
  }
  const sql = 'INSERT OR REPLACE INTO cloud_records (id, system_fields) VALUES (?, ?)';
  return { sql, parameters: [id, systemFields] };
}

export const CLEAR_SYSTEM_FIELDS: SqlStatement = { sql: 'DELETE FROM cloud_records' };
