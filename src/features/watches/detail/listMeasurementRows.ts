import { createInterval, type Interval } from '../../../domain/intervals';
import type { Measurement, PositionFilter } from '../../../domain/types';

export interface MeasurementRowData {
  measurement: Measurement;
  /** The interval that ends at `measurement`. Null for a run's first, and for a short interval. */
  interval: Interval | null;
}

/** Returns a run's rows, newest first. A filter keeps both ends of each interval in its position. */
export function listMeasurementRows(
  measurements: readonly Measurement[],
  filter: PositionFilter,
): MeasurementRowData[] {
  return measurements
    .map((measurement, index) => ({
      measurement,
      interval: index === 0 ? null : createInterval(measurements[index - 1], measurement),
    }))
    .filter(
      ({ measurement, interval }) =>
        filter === 'all' || measurement.position === filter || interval?.start.position === filter,
    )
    .reverse();
}
