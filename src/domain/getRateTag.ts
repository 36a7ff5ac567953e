import { formatTolerance } from './numberFormats';
import { roundRate } from './roundRate';
import type { Thresholds, Tolerance } from './types';

export interface RateTag {
  text: string;
  severity: 'success' | 'warning' | 'error';
}

export function getRateTag(
  rateSecPerDay: number,
  { goodThreshold, fairThreshold, serviceThreshold }: Thresholds,
  tolerance: Tolerance | null,
): RateTag {
  const roundedRate = roundRate(rateSecPerDay);
  const magnitude = Math.abs(roundedRate);
  if (magnitude <= serviceThreshold) {
    const metThresholds = [goodThreshold, fairThreshold, serviceThreshold].filter(
      threshold => magnitude <= threshold,
    );
    return {
      text: `Within ±${Math.min(...metThresholds)} s/d`,
      severity: magnitude <= goodThreshold ? 'success' : 'warning',
    };
  }
  if (tolerance && roundedRate >= tolerance.minSecPerDay && roundedRate <= tolerance.maxSecPerDay) {
    return getToleranceTag(tolerance);
  }
  return { text: 'Consider service', severity: 'error' };
}

/** Returns the tag of a rate that is inside `tolerance`. */
export function getToleranceTag(tolerance: Tolerance): RateTag {
  return { text: `Within ${formatTolerance(tolerance)}`, severity: 'success' };
}
