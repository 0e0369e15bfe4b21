import { open, type DB, type SQLBatchTuple } from '@op-engineering/op-sqlite';

import type { Database, SqlRow, SqlStatement } from '../services/database';

const FILE_NAME = 'authenticator.sqlite';

function toBatchTuple({ sql, parameters = [] }: SqlStatement): SQLBatchTuple {
  return [sql, [...parameters]];
}

export function createDatabase(): Database {
  let connection: DB | null = null;

  /** The file is unreadable while the device is locked, so a failed attempt is not cached. */
  function getConnection(): DB {
    connection ??= open({ name: FILE_NAME });
    return connection;
  }

  return {
    async executeQuery({ sql, parameters = [] }) {
      const { rows } = await getConnection().execute(sql, [...parameters]);
      // The library's other value types are booleans and blobs, which the app never stores.
      return rows as SqlRow[];
    },
    async executeBatch(statements) {
      // The library rejects an empty batch.
      if (statements.length === 0) return;
      await getConnection().executeBatch(statements.map(toBatchTuple));
    },
  };
}
