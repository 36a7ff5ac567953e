import type { ChartPoint } from './createChartPoints';

/** Returns a summary of `points`, at least one, for a screen reader. */
export function describeChart(
  points: readonly ChartPoint[],
  formatValue: (value: number) => string,
  formatDate: (epochMs: number) => string,
): string {
  const [first, last] = [points[0], points[points.length - 1]].map(
    ({ timestamp, value }) => `${formatValue(value)} on ${formatDate(timestamp)}`,
  );
  if (points.length === 1) {
    return `One value: ${first}.`;
  }
  const values = points.map(({ value }) => value);
  const lowest = formatValue(Math.min(...values));
  const highest = formatValue(Math.max(...values));
  return `From ${first} to ${last}. Lowest ${lowest}, highest ${highest}.`;
}
