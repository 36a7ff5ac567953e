import { defineTable, SINGLE_ROW_ID } from './defineTable';
import type { ClockSync } from '../domain/types';
import type { Database } from '../services/Database';

const COLUMNS = [
  'offsetMs',
  'roundTripMs',
  'syncedAt',
  'source',
  'elapsedSinceBootMs',
  'bootId',
] as const;

const clockSyncTable = defineTable('clock_sync', COLUMNS);

export async function readClockSync(database: Database): Promise<ClockSync | null> {
  const rows = await database.execute<ClockSync>(`SELECT ${COLUMNS.join(', ')} FROM clock_sync`);
  return rows.at(0) ?? null;
}

export function writeClockSync(database: Database, clockSync: ClockSync): Promise<void> {
  return database.executeBatch([clockSyncTable.buildUpsert({ ...clockSync, id: SINGLE_ROW_ID })]);
}
