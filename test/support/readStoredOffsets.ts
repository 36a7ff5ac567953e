import { listOffsets } from './listOffsets';
import type { Database } from '../../src/services/Database';
import { readAllHistories } from '../../src/storage/historyReads';

/** Returns the offsets of each stored run of every watch. */
export async function readStoredOffsets(database: Database) {
  return (await readAllHistories(database)).flatMap(listOffsets);
}
