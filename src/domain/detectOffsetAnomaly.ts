import type { OffsetPrediction } from './predictOffset';
import { MS_PER_MINUTE, SECONDS_PER_MINUTE } from './timeUnits';

/** Most watches stop within this time unless they are worn or wound. */
const MAX_POWER_RESERVE_DAYS = 3;

const MISREAD_MINUTE_TOLERANCE_SEC = 15;

export interface OffsetAnomaly {
  cause: 'unexpectedOffset' | 'longGap';
  /** What to add to the target if the user misread the minute. Null if that does not fit. */
  targetCorrectionMs: number | null;
}

/** Returns why the user should be asked about `offsetSec`, or null if it needs no question. */
export function detectOffsetAnomaly(
  offsetSec: number,
  { expectedOffsetSec, limitSec, elapsedDays }: OffsetPrediction,
): OffsetAnomaly | null {
  const differenceSec = offsetSec - expectedOffsetSec;
  if (Math.abs(differenceSec) > limitSec) {
    const isMinuteOff =
      Math.abs(Math.abs(differenceSec) - SECONDS_PER_MINUTE) <= MISREAD_MINUTE_TOLERANCE_SEC;
    const targetCorrectionMs = isMinuteOff ? -Math.sign(differenceSec) * MS_PER_MINUTE : null;
    return { cause: 'unexpectedOffset', targetCorrectionMs };
  }
  return elapsedDays > MAX_POWER_RESERVE_DAYS
    ? { cause: 'longGap', targetCorrectionMs: null }
    : null;
}
