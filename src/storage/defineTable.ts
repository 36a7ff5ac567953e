import { range } from 'd3-array';

import type { SqlStatement, SqlValue } from '../services/Database';

/** The primary key of a table that holds a single record. */
export const SINGLE_ROW_ID = 1;

/** nitro-sqlite compiles each statement of a batch, which takes longer than inserting a row. */
const MAX_INSERT_ROW_COUNT = 100;

export interface Table<Column extends string> {
  /** Fails if an ID exists. */
  buildInserts: (rows: readonly Record<Column | 'id', SqlValue>[]) => SqlStatement[];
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
  const rowSql = `(${columns.map(() => '?').join(', ')})`;
  const assignments = valueColumns.map(column => `${column} = excluded.${column}`);
  const insertSql = `INSERT INTO ${name} (${columns.join(', ')}) VALUES`;
  const upsertSql = `${insertSql} ${rowSql} ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;
  const deleteSql = `DELETE FROM ${name} WHERE id = ?`;
  return {
    buildInserts: rows =>
      range(0, rows.length, MAX_INSERT_ROW_COUNT)
        .map(startIndex => rows.slice(startIndex, startIndex + MAX_INSERT_ROW_COUNT))
        .map(chunk => ({
          sql: `${insertSql} ${chunk.map(() => rowSql).join(', ')}`,
          parameters: chunk.flatMap(row => columns.map(column => row[column])),
        })),
    buildUpsert: row => ({ sql: upsertSql, parameters: columns.map(column => row[column]) }),
    buildDelete: ({ id }) => ({ sql: deleteSql, parameters: [id] }),
  };
}
