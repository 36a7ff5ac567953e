import { type Migration, MIGRATIONS } from './migrations';
import type { Database } from '../services/Database';

export type MigrationResult = { status: 'ready' } | { status: 'newerVersion' };

/**
 * Prepares a new connection and upgrades the schema. A database from a newer release is left
 * untouched. So is an unreadable one, for which the first read rejects.
 */
export async function migrateDatabase(
  database: Database,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<MigrationResult> {
  // SQLite starts each connection with foreign keys off, and ignores this inside a transaction.
  await database.execute('PRAGMA foreign_keys = ON');
  // A large statement's journal would spill to a temporary file. Up to Android 12, SQLite can find
  // no directory for one, and the write fails with "disk I/O error".
  await database.execute('PRAGMA temp_store = MEMORY');

  const [{ user_version: storedVersion }] = await database.execute<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    return { status: 'newerVersion' };
  }
  for (let version = storedVersion; version < migrations.length; version += 1) {
    const statements = [...migrations[version], `PRAGMA user_version = ${version + 1}`];
    await database.executeBatch(statements.map(sql => ({ sql })));
  }
  return { status: 'ready' };
}
