import {
  type BatchQueryCommand,
  type NitroSQLiteConnection,
  open,
} from 'react-native-nitro-sqlite';

import type { Database, SqlStatement, SqlValue } from '../services/Database';

/** Android's backup rules, in android/app/src/main/res, name this file. */
const DATABASE_FILE_NAME = 'watch-accuracy.db';

let connection: NitroSQLiteConnection | null = null;

function getConnection(): NitroSQLiteConnection {
  connection ??= open({ name: DATABASE_FILE_NAME });
  return connection;
}

function createBatchCommand({ sql, parameters = [] }: SqlStatement): BatchQueryCommand {
  // nitro-sqlite reads `params: []` as zero sets of parameters, and skips the statement.
  return parameters.length === 0 ? { query: sql } : { query: sql, params: parameters };
}

/** Makes only asynchronous calls, because a synchronous one throws while another is pending. */
export const database: Database = {
  async execute<Row>(sql: string, parameters?: SqlValue[]) {
    const { rows } = await getConnection().executeAsync(sql, parameters);
    return rows._array as Row[];
  },

  async executeBatch(statements) {
    await getConnection().executeBatchAsync(statements.map(createBatchCommand));
  },
};
