import { range } from 'd3-array';

import type { SqlStatement, SqlValue } from '../services/Database';

/** The primary key of a table that holds a single record. */
export const SINGLE_ROW_ID = 1;

/** nitro-sqlite compiles each statement of a batch, which takes longer than inserting a row. */
const MAX_STATEMENT_ROW_COUNT = 100;

type Row<Column extends string> = Record<Column | 'id', SqlValue>;

export interface Table<Column extends string> {
  /** Fails if an ID exists. */
  buildInserts: (rows: readonly Row<Column>[]) => SqlStatement[];
  /** Updates an existing row in place. `INSERT OR REPLACE` would cascade to its children. */
  buildUpsert: (row: Row<Column>) => SqlStatement;
  /** Upserts `rows` in their order. */
  buildUpserts: (rows: readonly Row<Column>[]) => SqlStatement[];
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
  const upsertClause = `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;

  function buildInsert(rows: readonly Row<Column>[], conflictClause = ''): SqlStatement {
    const valuesSql = rows.map(() => rowSql).join(', ');
    // A loop, because `flatMap` takes several times as long over a large import.
    const parameters: SqlValue[] = [];
    for (const row of rows) {
      columns.forEach(column => parameters.push(row[column]));
    }
    return {
      sql: `INSERT INTO ${name} (${columns.join(', ')}) VALUES ${valuesSql} ${conflictClause}`,
      parameters,
    };
  }

  return {
    buildInserts: rows => splitIntoChunks(rows).map(chunk => buildInsert(chunk)),
    buildUpsert: row => buildInsert([row], upsertClause),
    buildUpserts: rows => splitIntoChunks(rows).map(chunk => buildInsert(chunk, upsertClause)),
    buildDelete: ({ id }) => ({ sql: `DELETE FROM ${name} WHERE id = ?`, parameters: [id] }),
  };
}

function splitIntoChunks<Item>(items: readonly Item[]): Item[][] {
  return range(0, items.length, MAX_STATEMENT_ROW_COUNT).map(startIndex =>
    items.slice(startIndex, startIndex + MAX_STATEMENT_ROW_COUNT),
  );
}
