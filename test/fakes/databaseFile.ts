import initSqlJs, { type Database as Connection, type SqlJsStatic } from 'sql.js';

let sqlite: SqlJsStatic | null = null;

/**
 * Compiles SQLite's WebAssembly, once. That takes real time, so a test with fake timers awaits
 * this first.
 */
export async function loadSqlite(): Promise<SqlJsStatic> {
  sqlite ??= await initSqlJs();
  return sqlite;
}

/** A SQLite file in memory. */
export interface DatabaseFile {
  /** Requires a completed `loadSqlite`. */
  getConnection: () => Connection;
  /** Returns `null` if the file does not exist. */
  exportBytes: () => Uint8Array | null;
  /** `null` deletes the file and frees its WebAssembly memory, which is not garbage-collected. */
  replaceBytes: (bytes: Uint8Array | null) => void;
}

export function createDatabaseFile(): DatabaseFile {
  let initialBytes: Uint8Array | null = null;
  let connection: Connection | null = null;
  return {
    getConnection() {
      if (sqlite === null) throw new Error('Expected loadSqlite to complete before getConnection');
      // sql.js writes into the array that it receives.
      connection ??= new sqlite.Database(initialBytes?.slice());
      return connection;
    },
    exportBytes: () => connection?.export() ?? initialBytes,
    replaceBytes(bytes) {
      connection?.close();
      connection = null;
      initialBytes = bytes;
    },
  };
}
