export type SqlValue = string | number | null;

export interface SqlStatement {
  /** Exactly one SQL statement. */
  sql: string;
  parameters?: SqlValue[];
}

/** One SQLite connection. It opens on first use, and a failure to open rejects that call. */
export interface Database {
  /** Runs one statement outside a transaction and returns its rows, keyed by column name. */
  execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs `statements`, at least one, in a transaction: either all take effect or none does. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}
