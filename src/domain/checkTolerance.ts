import type { RateEstimate } from './estimateRate';
import { roundRate } from './numberFormats';
import type { Tolerance } from './types';

export type ToleranceVerdict = 'inside' | 'outside' | 'tooClose';

/** Compares the rate and its ±, as they are displayed, with `tolerance`. */
export function checkTolerance(
  { rateSecPerDay, halfWidthSecPerDay }: Pick<RateEstimate, 'rateSecPerDay' | 'halfWidthSecPerDay'>,
  { minSecPerDay, maxSecPerDay }: Tolerance,
): ToleranceVerdict {
  const rate = roundRate(rateSecPerDay);
  const halfWidth = roundRate(halfWidthSecPerDay ?? 0);
  const lowerBound = roundRate(rate - halfWidth);
  const upperBound = roundRate(rate + halfWidth);
  if (lowerBound >= minSecPerDay && upperBound <= maxSecPerDay) {
    return 'inside';
  }
  return upperBound < minSecPerDay || lowerBound > maxSecPerDay ? 'outside' : 'tooClose';
}
