import { filterByPosition, type Interval, listIntervals } from '../../../domain/intervals';
import type { MeasurementPoint, PositionFilter } from '../../../domain/types';

export type ChartKind = 'offset' | 'rate';

export interface ChartPoint {
  timestamp: number;
  value: number;
  /** A line joins two consecutive points only if they have the same index. */
  segmentIndex: number;
}

/** Returns a run's points, oldest first. An interval's rate is plotted at its end. */
export function createChartPoints(
  measurements: readonly MeasurementPoint[],
  kind: ChartKind,
  filter: PositionFilter,
): ChartPoint[] {
  if (filter === 'all') {
    return kind === 'offset'
      ? createOffsetPoints(measurements, 0)
      : createRatePoints(listIntervals(measurements), 0);
  }
  const segments = groupAdjacentIntervals(filterByPosition(listIntervals(measurements), filter));
  return segments.flatMap((intervals, segmentIndex) =>
    kind === 'offset'
      ? createOffsetPoints([intervals[0].start, ...intervals.map(({ end }) => end)], segmentIndex)
      : createRatePoints(intervals, segmentIndex),
  );
}

function createOffsetPoints(
  measurements: readonly MeasurementPoint[],
  segmentIndex: number,
): ChartPoint[] {
  return measurements.map(({ referenceAt, offsetSec }) => ({
    timestamp: referenceAt,
    value: offsetSec,
    segmentIndex,
  }));
}

function createRatePoints(intervals: readonly Interval[], segmentIndex: number): ChartPoint[] {
  return intervals.map(({ end, rateSecPerDay }) => ({
    timestamp: end.referenceAt,
    value: rateSecPerDay,
    segmentIndex,
  }));
}

function groupAdjacentIntervals(intervals: readonly Interval[]): Interval[][] {
  const groups: Interval[][] = [];
  for (const interval of intervals) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.at(-1)?.end === interval.start) {
      lastGroup.push(interval);
    } else {
      groups.push([interval]);
    }
  }
  return groups;
}
