import type { WatchHistory } from '../../src/domain/types';
import type { Database } from '../../src/services/Database';
import { readAllHistories } from '../../src/storage/historyReads';

/** Returns the offsets of each run, oldest first. */
export function listOffsets({ runs }: WatchHistory) {
  return runs.map(({ measurements }) => measurements.map(({ offsetSec }) => offsetSec));
}

/** Returns the offsets of each stored run of every watch. */
export async function readStoredOffsets(database: Database) {
  return (await readAllHistories(database)).flatMap(listOffsets);
}
