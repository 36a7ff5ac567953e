import type { WatchHistory } from '../../src/domain/types';

/** Returns the offsets of each run, oldest first. */
export function listOffsets({ runs }: WatchHistory) {
  return runs.map(({ measurements }) => measurements.map(({ offsetSec }) => offsetSec));
}
