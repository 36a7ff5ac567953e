import { MAX_OFFSET_SEC } from '../domain/limits';
import { formatOffset } from '../domain/numberFormats';
import { MS_PER_DAY } from '../domain/timeUnits';

/** Returns why a measurement cannot have `offsetSec`, or null if it can. */
export function findOffsetProblem(offsetSec: number): string | null {
  return Math.abs(offsetSec) > MAX_OFFSET_SEC
    ? `The offset, ${formatOffset(offsetSec, 0)}, is more than an hour.`
    : null;
}

/** Allows a day, since a row may have no time or come from another time zone. */
export function findDateProblem(referenceAt: number, now: number): string | null {
  return referenceAt > now + MS_PER_DAY ? 'The date is in the future.' : null;
}
