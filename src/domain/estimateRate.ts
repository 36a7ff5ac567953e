import { sum } from 'd3-array';

import { getStudentT975 } from './getStudentT975';
import {
  filterByPosition,
  type Interval,
  listIntervals,
  listQualifyingIntervals,
} from './intervals';
import type { MeasurementPoint, PositionFilter } from './types';

const MIN_INTERVAL_COUNT_FOR_HALF_WIDTH = 3;

export interface RateEstimate {
  rateSecPerDay: number;
  /** Half of the 95% confidence interval. Null below MIN_INTERVAL_COUNT_FOR_HALF_WIDTH intervals. */
  halfWidthSecPerDay: number | null;
  intervalCount: number;
  totalDays: number;
  /** The sum of each interval's squared residual gain divided by its duration, in s²/d. */
  residualSumOfSquares: number;
  /** Whether the rate starts or ends on an unsynced measurement. */
  isApproximate: boolean;
}

/** Returns the time-weighted mean rate of `intervals`, oldest first, or null if there are none. */
export function estimateRate(intervals: readonly Interval[]): RateEstimate | null {
  const intervalCount = intervals.length;
  if (intervalCount === 0) {
    return null;
  }
  const totalDays = sum(intervals, interval => interval.durationDays);
  const rateSecPerDay = sum(intervals, interval => interval.gainSec) / totalDays;
  const residualSumOfSquares = sum(
    intervals,
    ({ gainSec, durationDays }) => (gainSec - rateSecPerDay * durationDays) ** 2 / durationDays,
  );
  const degreesOfFreedom = intervalCount - 1;
  const halfWidthSecPerDay =
    intervalCount < MIN_INTERVAL_COUNT_FOR_HALF_WIDTH
      ? null
      : getStudentT975(degreesOfFreedom) *
        Math.sqrt(residualSumOfSquares / (degreesOfFreedom * totalDays));
  return {
    rateSecPerDay,
    halfWidthSecPerDay,
    intervalCount,
    totalDays,
    residualSumOfSquares,
    isApproximate: hasUnsyncedEndpoint(intervals),
  };
}

/** Returns the average rate of one run's `measurements`, or null if there is not enough data. */
export function estimateRunRate(
  measurements: readonly MeasurementPoint[],
  filter: PositionFilter = 'all',
): RateEstimate | null {
  return estimateRate(
    filter === 'all'
      ? listQualifyingIntervals(measurements)
      : filterByPosition(listIntervals(measurements), filter),
  );
}

/** A measurement that two adjacent intervals share is no endpoint: its error cancels in the sum. */
function hasUnsyncedEndpoint(intervals: readonly Interval[]): boolean {
  return intervals.some(
    ({ start, end }, index) =>
      (start.syncState === 'unsynced' && intervals[index - 1]?.end !== start) ||
      (end.syncState === 'unsynced' && intervals[index + 1]?.start !== end),
  );
}
