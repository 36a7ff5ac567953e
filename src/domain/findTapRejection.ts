import { computeOffsetSec } from './computeOffsetSec';
import { findCurrentRun } from './historyLookups';
import { RETAKE_WINDOW_MS } from './limits';
import { offsetSecSchema } from './schemas';
import type { WatchHistory } from './types';

export type TapRejection = 'offsetOutOfRange' | 'beforeLatestMeasurement';

/** Returns why a tap cannot be added to `history`, or null if it can. */
export function findTapRejection(
  history: WatchHistory,
  watchTime: number,
  referenceAt: number,
): TapRejection | null {
  // One of the two then has the time of a wrong device clock, which would corrupt the run's rate.
  const latest = findCurrentRun(history)?.measurements.at(-1);
  if (latest !== undefined && latest.referenceAt - referenceAt >= RETAKE_WINDOW_MS) {
    return 'beforeLatestMeasurement';
  }
  return offsetSecSchema.isValidSync(computeOffsetSec(watchTime, referenceAt))
    ? null
    : 'offsetOutOfRange';
}
