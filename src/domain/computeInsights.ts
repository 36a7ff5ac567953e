import { estimateRate, type RateEstimate } from './estimateRate';
import { filterByPosition, listIntervals, listQualifyingIntervals } from './intervals';
import { type Position, POSITIONS, type WatchHistory } from './types';

export interface PositionRate {
  position: Position;
  estimate: RateEstimate;
}

export interface Insights {
  allRunsRate: RateEstimate;
  /** Only the positions that have an interval. */
  positionRates: PositionRate[];
}

/** Pools the intervals of every run; none crosses two. Returns null if no run has a rate. */
export function computeInsights({ runs }: WatchHistory): Insights | null {
  const allRunsRate = estimateRate(
    runs.flatMap(({ measurements }) => listQualifyingIntervals(measurements)),
  );
  if (allRunsRate === null) {
    return null;
  }
  const intervals = runs.flatMap(({ measurements }) => listIntervals(measurements));
  const positionRates = POSITIONS.flatMap(position => {
    const estimate = estimateRate(filterByPosition(intervals, position));
    return estimate === null ? [] : [{ position, estimate }];
  });
  return { allRunsRate, positionRates };
}
