import type { SqlStatement, SqlValue } from '../services/Database';

/** The primary key of a table that holds a single record. */
export const SINGLE_ROW_ID = 1;

export interface Table<Column extends string> {
  /** Fails if the ID exists. */
  buildInsert: (row: Record<Column | 'id', SqlValue>) => SqlStatement;
  /** Updates an existing row in place. `INSERT OR REPLACE` would cascade to its children. */
  buildUpsert: (row: Record<Column | 'id', SqlValue>) => SqlStatement;
  buildDelete: (row: { id: string }) => SqlStatement;
}

/** Returns the statement builders of a table with the primary key `id` and `valueColumns`. */
export function defineTable<Column extends string>(
  name: string,
  valueColumns: readonly Column[],
): Table<Column> {
  const columns = ['id' as const, ...valueColumns];
  const placeholders = columns.map(() => '?');
  const assignments = valueColumns.map(column => `${column} = excluded.${column}`);
  const insertSql = `INSERT INTO ${name} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})`;
  const upsertSql = `${insertSql} ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;
  const deleteSql = `DELETE FROM ${name} WHERE id = ?`;
  return {
    buildInsert: row => ({ sql: insertSql, parameters: columns.map(column => row[column]) }),
    buildUpsert: row => ({ sql: upsertSql, parameters: columns.map(column => row[column]) }),
    buildDelete: ({ id }) => ({ sql: deleteSql, parameters: [id] }),
  };
}
