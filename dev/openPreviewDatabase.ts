import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';

import { createSqlJsDatabase } from './createSqlJsDatabase';
import type { Database } from '../src/services/Database';

const STORAGE_KEY = 'database';

/** Opens a sql.js database that is copied to IndexedDB after each write. */
export async function openPreviewDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => '/sql.wasm' });
  const connection = new sqlJs.Database(await get<Uint8Array>(STORAGE_KEY));
  const database = createSqlJsDatabase(connection);
  return {
    ...database,
    async executeBatch(statements) {
      await database.executeBatch(statements);
      const bytes = connection.export();
      // `export` reopens the connection, which turns foreign keys off.
      connection.run('PRAGMA foreign_keys = ON');
      await set(STORAGE_KEY, bytes);
    },
  };
}
