import { ascending, descending } from 'd3-array';

import { estimateRunRate, type RateEstimate } from '../../domain/estimateRate';
import { findCurrentRun, getRunDurationDays } from '../../domain/historyLookups';
import type { PositionFilter, Watch, WatchOverview } from '../../domain/types';

export interface ComparisonRow {
  watch: Watch;
  estimate: RateEstimate | null;
  measurementCount: number;
  trackedDays: number;
}

/** Summarises the current run. With a filter, the count and the days are those in that position. */
export function createComparisonRow(
  overview: WatchOverview,
  filter: PositionFilter,
): ComparisonRow {
  const { watch } = overview;
  const currentRun = findCurrentRun(overview);
  if (currentRun === undefined) {
    return { watch, estimate: null, measurementCount: 0, trackedDays: 0 };
  }
  const { measurements } = currentRun;
  const estimate = estimateRunRate(measurements, filter);
  if (filter === 'all') {
    return {
      watch,
      estimate,
      measurementCount: measurements.length,
      trackedDays: getRunDurationDays(currentRun),
    };
  }
  return {
    watch,
    estimate,
    measurementCount: measurements.filter(({ position }) => position === filter).length,
    trackedDays: estimate?.totalDays ?? 0,
  };
}

/** Rows without a rate come last in either direction. */
export function sortByClosenessToZero(
  rows: readonly ComparisonRow[],
  isClosestFirst: boolean,
): ComparisonRow[] {
  const compareMagnitudes = isClosestFirst ? ascending : descending;
  return [...rows].sort(({ estimate: left }, { estimate: right }) =>
    left === null || right === null
      ? ascending(left === null, right === null)
      : compareMagnitudes(Math.abs(left.rateSecPerDay), Math.abs(right.rateSecPerDay)),
  );
}
