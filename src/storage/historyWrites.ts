import { defineTable } from './defineTable';
import { buildSettingsUpsert } from './settingsRepository';
import { encodeWatch } from './watchRows';
import { flattenRuns } from '../domain/historyLookups';
import type { HistoryChange, Settings } from '../domain/types';
import type { Database, SqlStatement } from '../services/Database';

const watchTable = defineTable('watches', [
  'name',
  'maker',
  'model',
  'movement',
  'notes',
  'toleranceMinSecPerDay',
  'toleranceMaxSecPerDay',
  'createdAt',
  'updatedAt',
  'archived',
]);

const runTable = defineTable('runs', [
  'watchId',
  'startedAt',
  'endedAt',
  'label',
  'watchUtcOffsetMinutes',
  'deviceUtcOffsetMinutes',
]);

const measurementTable = defineTable('measurements', [
  'runId',
  'watchId',
  'referenceAt',
  'watchTime',
  'offsetSec',
  'position',
  'note',
  'syncState',
  'syncUncertaintySec',
  'createdAt',
]);

/** Writes `changes`, and `settings` if it is given, in one transaction. */
export async function writeHistoryChanges(
  database: Database,
  changes: readonly HistoryChange[],
  settings?: Settings,
): Promise<void> {
  const statements = changes.flatMap(buildChangeStatements);
  if (settings !== undefined) {
    statements.push(buildSettingsUpsert(settings));
  }
  if (statements.length > 0) {
    await database.executeBatch(statements);
  }
}

/** Cascades to the watch's runs and measurements. */
export function deleteWatch(database: Database, watchId: string): Promise<void> {
  return database.executeBatch([watchTable.buildDelete({ id: watchId })]);
}

/** Finds the changed rows by object identity: an edit shares every row that it leaves alone. */
function buildChangeStatements({ before, after }: HistoryChange): SqlStatement[] {
  const oldRuns = before?.runs.map(({ run }) => run) ?? [];
  const newRuns = after.runs.map(({ run }) => run);
  const newRunIds = new Set(newRuns.map(run => run.id));
  const oldMeasurements = flattenRuns(before?.runs ?? []);
  const newMeasurements = flattenRuns(after.runs);
  return [
    ...(after.watch === before?.watch ? [] : [watchTable.buildUpsert(encodeWatch(after.watch))]),
    ...subtractRows(oldMeasurements, newMeasurements).map(measurementTable.buildDelete),
    ...oldRuns.filter(run => !newRunIds.has(run.id)).map(runTable.buildDelete),
    // The open run is last, so at no point are two runs open.
    ...runTable.buildUpserts(subtractRows(newRuns, oldRuns)),
    ...measurementTable.buildInserts(subtractRows(newMeasurements, oldMeasurements)),
  ];
}

function subtractRows<Row>(rows: readonly Row[], excludedRows: readonly Row[]): Row[] {
  const excludedRowSet = new Set(excludedRows);
  return rows.filter(row => !excludedRowSet.has(row));
}
