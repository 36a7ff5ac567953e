import type { MeasurementEntry } from './addMeasurement';
import { computeOffsetSec } from './computeOffsetSec';
import { findCurrentRun } from './historyLookups';
import { RETAKE_WINDOW_MS, TAP_ALLOWANCE_SEC } from './limits';
import { MS_PER_MINUTE } from './timeUnits';
import type { Measurement, WatchHistory } from './types';

/** The window for a contradicting measurement: a default target alone is over a minute away. */
const CONTRADICTION_WINDOW_MS = 10 * MS_PER_MINUTE;

/** Returns the open run's latest measurement if a new one is probably meant to replace it. */
export function findRetakenMeasurement(
  history: WatchHistory,
  {
    reading: { referenceAt },
    watchTime,
    shouldStartRun,
  }: Pick<MeasurementEntry, 'reading' | 'watchTime' | 'shouldStartRun'>,
): Measurement | undefined {
  const latest = findCurrentRun(history)?.measurements.at(-1);
  if (latest === undefined) {
    return undefined;
  }
  const isSameOffset =
    Math.abs(computeOffsetSec(watchTime, referenceAt) - latest.offsetSec) <= TAP_ALLOWANCE_SEC;
  // Within a run the two offsets should agree. Across a reset they should differ: if they agree,
  // the earlier one was taken after the reset too, and does not belong in the old run.
  const isContradiction = shouldStartRun ? isSameOffset : !isSameOffset;
  const windowMs = isContradiction ? CONTRADICTION_WINDOW_MS : RETAKE_WINDOW_MS;
  return Math.abs(referenceAt - latest.referenceAt) < windowMs ? latest : undefined;
}
