import type { Database as Connection } from 'sql.js';

import type { Database, SqlRow, SqlStatement } from '../../src/services/database';
import type { AppProcess } from './appProcess';
import { type CallMonitor, createCallMonitor } from './callMonitor';
import { loadSqlite } from './databaseFile';
import type { FakeDevice } from './device';

export interface DatabaseCall {
  method: keyof Database;
  statements: readonly SqlStatement[];
}

export interface FakeDatabase extends Database {
  /** Every call has one step. */
  calls: CallMonitor<DatabaseCall>;
}

function runStatement(connection: Connection, { sql, parameters = [] }: SqlStatement): SqlRow[] {
  const statement = connection.prepare(sql);
  try {
    statement.bind([...parameters]);
    const rows: SqlRow[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as SqlRow);
    return rows;
  } finally {
    statement.free();
  }
}

function runTransaction(connection: Connection, statements: readonly SqlStatement[]): void {
  connection.run('BEGIN');
  try {
    for (const statement of statements) runStatement(connection, statement);
    connection.run('COMMIT');
  } catch (error) {
    connection.run('ROLLBACK');
    throw error;
  }
}

function throwDiskError(): never {
  throw new Error('disk I/O error');
}

export function createFakeDatabase(device: FakeDevice, appProcess: AppProcess): FakeDatabase {
  const { calls, runCall } = createCallMonitor<DatabaseCall>(appProcess);

  async function executeCall<Value>(
    call: DatabaseCall,
    operation: (connection: Connection) => Value,
  ): Promise<Value> {
    await loadSqlite();
    return runCall(call, {
      finalStep() {
        // The file has `NSFileProtectionComplete`.
        if (device.state.isLocked) throwDiskError();
        return operation(device.databaseFile.getConnection());
      },
      fail: throwDiskError,
    });
  }

  return {
    calls,
    executeQuery: (statement) =>
      executeCall({ method: 'executeQuery', statements: [statement] }, (connection) =>
        runStatement(connection, statement),
      ),
    executeBatch: (statements) =>
      executeCall({ method: 'executeBatch', statements }, (connection) =>
        runTransaction(connection, statements),
      ),
  };
}
