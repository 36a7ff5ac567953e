import { MS_PER_DAY } from './timeUnits';
import type { Measurement, MeasurementPoint, RunHistory, WatchHistory } from './types';

export interface MeasurementLocation {
  measurement: Measurement;
  runHistory: RunHistory;
  /** Undefined if `runHistory` is the watch's first run. */
  previousRun: RunHistory | undefined;
  /** The index of `measurement` within its run. */
  measurementIndex: number;
}

/** Returns the open run. */
export function findCurrentRun<Point extends MeasurementPoint>({
  runs,
}: WatchHistory<Point>): RunHistory<Point> | undefined {
  return runs.find(({ run }) => run.endedAt === null);
}

export function findLastEndedRun<Point extends MeasurementPoint>({
  runs,
}: WatchHistory<Point>): RunHistory<Point> | undefined {
  return runs.filter(({ run }) => run.endedAt !== null).at(-1);
}

/** Returns the last measurement of the newest run, open or ended. */
export function findLatestMeasurement<Point extends MeasurementPoint>({
  runs,
}: WatchHistory<Point>): Point | undefined {
  return runs.at(-1)?.measurements.at(-1);
}

export function getLastMeasurement<Point extends MeasurementPoint>({
  measurements,
}: RunHistory<Point>): Point {
  return measurements[measurements.length - 1];
}

/** Returns the time from a run's first measurement to its last. */
export function getRunDurationDays(runHistory: RunHistory<MeasurementPoint>): number {
  const firstReferenceAt = runHistory.measurements[0].referenceAt;
  return (getLastMeasurement(runHistory).referenceAt - firstReferenceAt) / MS_PER_DAY;
}

export function flattenRuns(runs: readonly RunHistory[]): Measurement[] {
  return runs.flatMap(({ measurements }) => measurements);
}

export function locateMeasurement(
  { runs }: WatchHistory,
  measurementId: string,
): MeasurementLocation | undefined {
  for (const [runIndex, runHistory] of runs.entries()) {
    const measurementIndex = runHistory.measurements.findIndex(({ id }) => id === measurementId);
    if (measurementIndex !== -1) {
      const measurement = runHistory.measurements[measurementIndex];
      return { measurement, runHistory, previousRun: runs[runIndex - 1], measurementIndex };
    }
  }
  return undefined;
}
