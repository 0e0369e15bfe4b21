export type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

export interface SqlStatement {
  sql: string;
  parameters?: readonly SqlValue[];
}

/** A SQLite database that opens on the first call. A failed call rejects. */
export interface Database {
  /** Runs one statement that reads. */
  executeQuery: (statement: SqlStatement) => Promise<SqlRow[]>;
  /** Runs `statements` in one transaction. */
  executeBatch: (statements: readonly SqlStatement[]) => Promise<void>;
}
