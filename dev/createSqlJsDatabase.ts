import type { Database as SqlJsConnection } from 'sql.js';

import type { Database, SqlStatement, SqlValue } from '../src/services/Database';

/** Adapts sql.js, which is SQLite compiled to WebAssembly, for the preview, tests and benchmarks. */
export function createSqlJsDatabase(connection: SqlJsConnection): Database {
  return {
    execute: <Row>(sql: string, parameters?: SqlValue[]) =>
      Promise.resolve().then(() => selectRows(connection, { sql, parameters }) as Row[]),
    executeBatch: statements =>
      Promise.resolve().then(() => runTransaction(connection, statements)),
  };
}

function selectRows(connection: SqlJsConnection, { sql, parameters }: SqlStatement): unknown[] {
  const statement = connection.prepare(sql, parameters);
  try {
    // `getAsObject` would decode the column names again for each row.
    const columnNames = statement.getColumnNames();
    const rows = [];
    while (statement.step()) {
      const row: Record<string, unknown> = {};
      statement.get().forEach((value, index) => {
        row[columnNames[index]] = value;
      });
      rows.push(row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** Compiles each statement anew, as nitro-sqlite does, so that benchmarks pay the phone's cost. */
function runTransaction(connection: SqlJsConnection, statements: SqlStatement[]): void {
  connection.run('BEGIN');
  try {
    statements.forEach(({ sql, parameters = [] }) => connection.run(sql, parameters));
    connection.run('COMMIT');
  } catch (error) {
    connection.run('ROLLBACK');
    throw error;
  }
}
