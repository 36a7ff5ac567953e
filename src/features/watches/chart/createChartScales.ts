import { type ScaleLinear, scaleLinear } from 'd3-scale';

import type { ChartPoint } from './createChartPoints';

const VALUE_TICK_COUNT = 3;

/** Keeps flat data from collapsing the value axis, and tap noise from filling it. */
const MIN_VALUE_SPAN = 1;

export interface ChartScales {
  scaleTime: ScaleLinear<number, number>;
  /** Its domain includes 0 and ends on round values. */
  scaleValue: ScaleLinear<number, number>;
  valueTicks: number[];
}

/** Maps `points`, at least one, to a plot of `width` by `height` with its origin at the top left. */
export function createChartScales(
  points: readonly ChartPoint[],
  width: number,
  height: number,
): ChartScales {
  const values = points.map(({ value }) => value);
  const minValue = Math.min(0, ...values);
  const maxValue = Math.max(0, minValue + MIN_VALUE_SPAN, ...values);
  const scaleTime = scaleLinear(
    [points[0].timestamp, points[points.length - 1].timestamp],
    [0, width],
  );
  const scaleValue = scaleLinear([minValue, maxValue], [height, 0]).nice(VALUE_TICK_COUNT);
  return { scaleTime, scaleValue, valueTicks: scaleValue.ticks(VALUE_TICK_COUNT) };
}
