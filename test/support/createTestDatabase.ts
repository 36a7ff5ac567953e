import initSqlJs from 'sql.js';

import { createSqlJsDatabase } from '../../dev/createSqlJsDatabase';
import type { Settings, WatchHistory } from '../../src/domain/types';
import { writeHistoryChanges } from '../../src/storage/historyWrites';
import { migrateDatabase } from '../../src/storage/migrateDatabase';

/** Returns an in-memory SQLite database without a schema, as on a fresh install. */
export async function createTestDatabase() {
  const sqlJs = await initSqlJs();
  return createSqlJsDatabase(new sqlJs.Database());
}

/** Returns a migrated in-memory SQLite database that holds `histories` and `settings`. */
export async function createSeededDatabase(histories: WatchHistory[] = [], settings?: Settings) {
  const database = await createTestDatabase();
  await migrateDatabase(database);
  const changes = histories.map(after => ({ before: null, after }));
  await writeHistoryChanges(database, changes, settings);
  return database;
}
