import type { RateEstimate } from './estimateRate';
import type { Interval } from './intervals';
import { roundRate } from './roundRate';
import { roundToDecimals } from './roundToDecimals';
import { HOURS_PER_DAY } from './timeUnits';
import type { Tolerance } from './types';

type DisplayedRate = Pick<RateEstimate, 'rateSecPerDay' | 'isApproximate'>;

/** Stands for a value that cannot be computed. */
export const NO_VALUE = '—';

/** Returns `value` with its sign, such as "+4.2" or "−35". Zero has none. */
export function formatSigned(value: number, decimalCount?: number): string {
  const rounded = decimalCount === undefined ? value : roundToDecimals(value, decimalCount);
  const magnitude = Math.abs(rounded);
  const digits = decimalCount === undefined ? String(magnitude) : magnitude.toFixed(decimalCount);
  if (rounded === 0) {
    return digits;
  }
  return `${rounded > 0 ? '+' : '−'}${digits}`;
}

export function formatOffset(offsetSec: number, decimalCount: number): string {
  return `${formatSigned(offsetSec, decimalCount)} s`;
}

export function formatRate(rateSecPerDay: number): string {
  return `${formatSigned(rateSecPerDay, 1)} s/d`;
}

/** Returns the rate without its unit: "+4.2", or "≈ +4.2" if it is approximate. */
export function formatEstimateValue({ rateSecPerDay, isApproximate }: DisplayedRate): string {
  return `${isApproximate ? '≈ ' : ''}${formatSigned(rateSecPerDay, 1)}`;
}

export function formatEstimate(estimate: DisplayedRate): string {
  return `${formatEstimateValue(estimate)} s/d`;
}

export function formatIntervalRate({ start, end, rateSecPerDay }: Interval): string {
  const isApproximate = start.syncState === 'unsynced' || end.syncState === 'unsynced';
  return formatEstimate({ rateSecPerDay, isApproximate });
}

/** Returns what follows the rate's value: "± 1.1 s/d", or "s/d" if there is no ± yet. */
export function formatConfidence({ halfWidthSecPerDay }: RateEstimate): string {
  return halfWidthSecPerDay === null ? 's/d' : `± ${roundRate(halfWidthSecPerDay).toFixed(1)} s/d`;
}

export function formatTolerance({ minSecPerDay, maxSecPerDay }: Tolerance): string {
  return `${formatSigned(minSecPerDay)} to ${formatSigned(maxSecPerDay)} s/d`;
}

/** Returns "1 run" or "2 runs". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "9 days", or "8 h" for less than a day. */
export function formatDuration(durationDays: number): string {
  const hourCount = Math.round(durationDays * HOURS_PER_DAY);
  return hourCount < HOURS_PER_DAY
    ? `${hourCount} h`
    : formatCount(Math.round(durationDays), 'day');
}
