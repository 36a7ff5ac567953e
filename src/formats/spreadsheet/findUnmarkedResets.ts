import { MAX_RUN_GAP_DAYS, RETAKE_WINDOW_MS } from '../../domain/limits';
import { type OffsetPrediction, predictOffset } from '../../domain/predictOffset';
import type { RunHistory, Watch } from '../../domain/types';

/** The number of earlier measurements that each prediction uses. It keeps the search linear. */
const WINDOW_SIZE = 11;

/** An offset that falls from at least MIN_CORRECTION_SEC to at most MAX_SET_ERROR_SEC was set. */
const MIN_CORRECTION_SEC = 5;
const MAX_SET_ERROR_SEC = 1;

/** A jump away from zero is more often a change of position, so it needs stronger evidence. */
const OUTWARD_LIMIT_FACTOR = 3;
const MIN_OUTWARD_WINDOW_SIZE = 3;

/** A faster change is a jump even before the watch's rate is known. */
const MAX_PLAUSIBLE_RATE_SEC_PER_DAY = 300;

/** Returns the indexes of the measurements before which the watch seems to have been set. */
export function findUnmarkedResets(watch: Watch, { run, measurements }: RunHistory): number[] {
  const openRun = { ...run, endedAt: null };
  const resetIndexes: number[] = [];
  for (const [index, { referenceAt, offsetSec }] of measurements.entries()) {
    const startIndex = Math.max(resetIndexes.at(-1) ?? 0, index - WINDOW_SIZE);
    const window = { run: openRun, measurements: measurements.slice(startIndex, index) };
    // A prediction ignores a measurement that is being retaken, but a log can reset right after one.
    const predictionTime = referenceAt + RETAKE_WINDOW_MS;
    const prediction = predictOffset({ watch, runs: [window] }, predictionTime);
    if (prediction !== null && isLikelyReset(offsetSec, prediction, index - startIndex)) {
      resetIndexes.push(index);
    }
  }
  return resetIndexes;
}

function isLikelyReset(
  offsetSec: number,
  { expectedOffsetSec, limitSec, previous, elapsedDays }: OffsetPrediction,
  windowSize: number,
): boolean {
  const magnitudeSec = Math.abs(offsetSec);
  const errorSec = Math.abs(offsetSec - expectedOffsetSec);
  const isCloserToZero = magnitudeSec < Math.abs(previous.offsetSec);
  if (elapsedDays > MAX_RUN_GAP_DAYS) {
    return isCloserToZero || magnitudeSec <= limitSec;
  }
  if (!isCloserToZero) {
    return windowSize >= MIN_OUTWARD_WINDOW_SIZE
      ? errorSec > OUTWARD_LIMIT_FACTOR * limitSec
      : errorSec > MAX_PLAUSIBLE_RATE_SEC_PER_DAY * Math.max(1, elapsedDays);
  }
  const isZeroed =
    magnitudeSec <= MAX_SET_ERROR_SEC &&
    Math.min(errorSec, Math.abs(previous.offsetSec)) >= MIN_CORRECTION_SEC;
  return isZeroed || errorSec > limitSec;
}
