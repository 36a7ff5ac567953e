import { decodeWatch, type WatchRow } from './watchRows';
import { groupByKey } from '../domain/groupByKey';
import { compareRuns } from '../domain/replaceRuns';
import type {
  Measurement,
  MeasurementPoint,
  Run,
  Watch,
  WatchHistory,
  WatchOverview,
} from '../domain/types';
import type { Database } from '../services/Database';

/**
 * Selects each watch's last two runs in the order of `compareRuns`. The open run and the last ended
 * one are always among them.
 */
const OVERVIEW_RUNS_SQL = `
  SELECT runs.* FROM watches JOIN runs ON runs.id IN (
    SELECT id FROM runs WHERE watchId = watches.id
    ORDER BY endedAt IS NULL DESC, startedAt DESC, id DESC LIMIT 2
  )`;

const RUN_POINTS_SQL = `
  SELECT referenceAt, offsetSec, position, syncState FROM measurements
  WHERE runId = ? ORDER BY referenceAt, id`;

/** One query for all runs: a watch can have thousands, and each query is a native call. */
const WATCH_MEASUREMENTS_SQL = `
  SELECT * FROM measurements
  WHERE runId IN (SELECT id FROM runs WHERE watchId = ?) ORDER BY runId, referenceAt, id`;

/** Returns every watch, archived ones too. */
export async function readOverviews(database: Database): Promise<WatchOverview[]> {
  const watches = await readWatches(database);
  const runs = await database.execute<Run>(OVERVIEW_RUNS_SQL);
  const runHistories = await Promise.all(
    runs.sort(compareRuns).map(async run => ({
      run,
      measurements: await database.execute<MeasurementPoint>(RUN_POINTS_SQL, [run.id]),
    })),
  );
  const runsByWatchId = groupByKey(runHistories, ({ run }) => run.watchId);
  return watches.map(watch => ({ watch, runs: runsByWatchId.get(watch.id) ?? [] }));
}

export async function readHistory(database: Database, watchId: string): Promise<WatchHistory> {
  const rows = await database.execute<WatchRow>('SELECT * FROM watches WHERE id = ?', [watchId]);
  if (rows.length === 0) {
    throw new Error(`No watch has the ID ${watchId}`);
  }
  const runs = await database.execute<Run>('SELECT * FROM runs WHERE watchId = ?', [watchId]);
  const measurements = await database.execute<Measurement>(WATCH_MEASUREMENTS_SQL, [watchId]);
  const measurementsByRunId = groupByKey(measurements, ({ runId }) => runId);
  return {
    watch: decodeWatch(rows[0]),
    runs: runs
      .sort(compareRuns)
      .map(run => ({ run, measurements: measurementsByRunId.get(run.id) ?? [] })),
  };
}

/** Returns every watch, archived ones too. */
export async function readAllHistories(database: Database): Promise<WatchHistory[]> {
  const watches = await readWatches(database);
  return Promise.all(watches.map(watch => readHistory(database, watch.id)));
}

/** Returns the watches in the order in which they were added. */
async function readWatches(database: Database): Promise<Watch[]> {
  const rows = await database.execute<WatchRow>('SELECT * FROM watches ORDER BY rowid');
  return rows.map(decodeWatch);
}
