import { locateMeasurement, type MeasurementLocation } from './historyLookups';
import { createInterval } from './intervals';
import { replaceRuns } from './replaceRuns';
import type { Measurement, WatchHistory } from './types';

/** Time values are not editable. */
export type MeasurementChanges = Partial<Pick<Measurement, 'position' | 'note'>>;

export function updateMeasurement(
  history: WatchHistory,
  measurementId: string,
  changes: MeasurementChanges,
): WatchHistory {
  const location = locateMeasurement(history, measurementId);
  if (location === undefined) {
    return history;
  }
  const { measurement, measurementIndex, runHistory } = location;
  const measurements = [...runHistory.measurements];
  measurements[measurementIndex] = { ...measurement, ...changes };
  return replaceRuns(history, [runHistory], [{ ...runHistory, measurements }]);
}

/** Also removes the run if it is left empty. */
export function deleteMeasurement(history: WatchHistory, measurementId: string): WatchHistory {
  const location = locateMeasurement(history, measurementId);
  if (location === undefined) {
    return history;
  }
  const { measurementIndex, runHistory } = location;
  const measurements = runHistory.measurements.filter(({ id }) => id !== measurementId);
  if (isPositionBoundary(location)) {
    const previousIndex = measurementIndex - 1;
    measurements[previousIndex] = { ...measurements[previousIndex], position: 'other' };
  }
  return replaceRuns(history, [runHistory], [{ ...runHistory, measurements }]);
}

/**
 * Returns whether a measurement lies between two intervals in different positions. Deleting it
 * joins them into an interval that belongs to neither position.
 */
export function isPositionBoundary({
  measurement,
  measurementIndex,
  runHistory: { measurements },
}: MeasurementLocation): boolean {
  if (measurementIndex === 0 || measurementIndex === measurements.length - 1) {
    return false;
  }
  const previous = measurements[measurementIndex - 1];
  const next = measurements[measurementIndex + 1];
  return (
    previous.position !== measurement.position &&
    createInterval(previous, measurement) !== null &&
    createInterval(measurement, next) !== null
  );
}
