import { maxIndex, minIndex } from 'd3-array';

import type { ChartPoint } from './createChartPoints';

/** About one point for every 1.5 pt of a phone's chart. */
const MAX_POINT_COUNT = 200;

/** Keeps the first and last points, and the minimum and maximum of each bucket of points. */
export function downsamplePoints(points: ChartPoint[]): ChartPoint[] {
  if (points.length <= MAX_POINT_COUNT) {
    return points;
  }
  const keptIndexes = new Set([0, points.length - 1]);
  const bucketCount = (MAX_POINT_COUNT - keptIndexes.size) / 2;
  const bucketSize = Math.ceil(points.length / bucketCount);
  for (let startIndex = 0; startIndex < points.length; startIndex += bucketSize) {
    const values = points.slice(startIndex, startIndex + bucketSize).map(({ value }) => value);
    keptIndexes.add(startIndex + minIndex(values));
    keptIndexes.add(startIndex + maxIndex(values));
  }
  return points.filter((_, index) => keptIndexes.has(index));
}
