import { decodeWatch, type WatchRow } from './watchRows';
import { compareRuns } from '../domain/replaceRuns';
import type {
  Measurement,
  MeasurementPoint,
  Run,
  RunHistory,
  Watch,
  WatchHistory,
  WatchOverview,
} from '../domain/types';
import type { Database } from '../services/Database';

/** The open run and the last ended one are always among the newest two. */
const OVERVIEW_RUN_COUNT = 2;

const POINT_COLUMNS = 'referenceAt, offsetSec, position, syncState';

/** Returns every watch, archived ones too. */
export async function readOverviews(database: Database): Promise<WatchOverview[]> {
  const watches = await readWatches(database);
  return Promise.all(
    watches.map(async watch => {
      const runs = (await readRuns(database, watch.id)).slice(-OVERVIEW_RUN_COUNT);
      return {
        watch,
        runs: await readMeasurements<MeasurementPoint>(database, runs, POINT_COLUMNS),
      };
    }),
  );
}

export async function readHistory(database: Database, watchId: string): Promise<WatchHistory> {
  const rows = await database.execute<WatchRow>('SELECT * FROM watches WHERE id = ?', [watchId]);
  if (rows.length === 0) {
    throw new Error(`No watch has the ID ${watchId}`);
  }
  const runs = await readRuns(database, watchId);
  return {
    watch: decodeWatch(rows[0]),
    runs: await readMeasurements<Measurement>(database, runs, '*'),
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

async function readRuns(database: Database, watchId: string): Promise<Run[]> {
  const runs = await database.execute<Run>('SELECT * FROM runs WHERE watchId = ?', [watchId]);
  return runs.sort(compareRuns);
}

function readMeasurements<Point extends MeasurementPoint>(
  database: Database,
  runs: readonly Run[],
  columns: typeof POINT_COLUMNS | '*',
): Promise<RunHistory<Point>[]> {
  const sql = `SELECT ${columns} FROM measurements WHERE runId = ? ORDER BY referenceAt, id`;
  return Promise.all(
    runs.map(async run => ({ run, measurements: await database.execute<Point>(sql, [run.id]) })),
  );
}
