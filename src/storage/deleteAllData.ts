import type { Database } from '../services/Database';

const TABLE_NAMES = ['measurements', 'runs', 'watches', 'clock_sync', 'settings'];

export function deleteAllData(database: Database): Promise<void> {
  return database.executeBatch(TABLE_NAMES.map(name => ({ sql: `DELETE FROM ${name}` })));
}
