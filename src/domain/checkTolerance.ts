import type { RateEstimate } from './estimateRate';
import { roundRate } from './roundRate';
import type { Tolerance } from './types';

export type ToleranceVerdict = 'inside' | 'outside' | 'inconclusive';

/** Compares the rate and its ±, as they are displayed, with `tolerance`. */
export function checkTolerance(
  { rateSecPerDay, halfWidthSecPerDay }: Pick<RateEstimate, 'rateSecPerDay' | 'halfWidthSecPerDay'>,
  { minSecPerDay, maxSecPerDay }: Tolerance,
): ToleranceVerdict {
  const roundedRate = roundRate(rateSecPerDay);
  const roundedHalfWidth = roundRate(halfWidthSecPerDay ?? 0);
  const lowerSecPerDay = roundRate(roundedRate - roundedHalfWidth);
  const upperSecPerDay = roundRate(roundedRate + roundedHalfWidth);
  if (lowerSecPerDay >= minSecPerDay && upperSecPerDay <= maxSecPerDay) {
    return 'inside';
  }
  return upperSecPerDay < minSecPerDay || lowerSecPerDay > maxSecPerDay
    ? 'outside'
    : 'inconclusive';
}
