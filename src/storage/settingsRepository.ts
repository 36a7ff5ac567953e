import { defineTable, SINGLE_ROW_ID } from './defineTable';
import type { Settings } from '../domain/types';
import type { Database, SqlStatement } from '../services/Database';

/** SQLite stores a boolean as 0 or 1. */
type SettingsRow = {
  [Key in keyof Settings]: Settings[Key] extends boolean ? number : Settings[Key];
};

const COLUMNS = [
  'appearance',
  'use24h',
  'goodThreshold',
  'fairThreshold',
  'serviceThreshold',
  'autoSync',
  'lastPosition',
  'isMinutePulseEnabled',
  'isReminderEnabled',
  'reminderMinuteOfDay',
] as const;

const settingsTable = defineTable('settings', COLUMNS);

/** Returns null until settings have been written. */
export async function readSettings(database: Database): Promise<Settings | null> {
  const rows = await database.execute<SettingsRow>(`SELECT ${COLUMNS.join(', ')} FROM settings`);
  const row = rows.at(0);
  if (row === undefined) {
    return null;
  }
  return {
    ...row,
    use24h: Boolean(row.use24h),
    autoSync: Boolean(row.autoSync),
    isMinutePulseEnabled: Boolean(row.isMinutePulseEnabled),
    isReminderEnabled: Boolean(row.isReminderEnabled),
  };
}

export function writeSettings(database: Database, settings: Settings): Promise<void> {
  return database.executeBatch([buildSettingsUpsert(settings)]);
}

export function buildSettingsUpsert(settings: Settings): SqlStatement {
  return settingsTable.buildUpsert({
    ...settings,
    id: SINGLE_ROW_ID,
    use24h: Number(settings.use24h),
    autoSync: Number(settings.autoSync),
    isMinutePulseEnabled: Number(settings.isMinutePulseEnabled),
    isReminderEnabled: Number(settings.isReminderEnabled),
  });
}
