import type { Database } from '../../src/services/Database';

/** Returns every row of every table. */
export async function readAllRows(database: Database) {
  const tables = await database.execute<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rowsByTable = await Promise.all(
    tables.map(({ name }) => database.execute(`SELECT * FROM ${name}`)),
  );
  return rowsByTable.flat();
}
