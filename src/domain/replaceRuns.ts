import { ascending } from 'd3-array';

import { formatIsoDateTime } from './formatIsoDateTime';
import type { Measurement, Run, RunHistory, WatchHistory } from './types';

/** Orders runs oldest first. The open run is last even if a wrong device clock dated it earlier. */
export function compareRuns(left: Run, right: Run): number {
  return (
    ascending(left.endedAt === null, right.endedAt === null) ||
    ascending(left.startedAt, right.startedAt) ||
    ascending(left.id, right.id)
  );
}

/**
 * Returns `history` with `addedRuns` in place of `removedRuns`. Every edit ends here, so that each
 * one keeps the invariants: no run is empty, a run starts at its first measurement, a measurement's
 * `runId` names its run, and runs and measurements are sorted.
 */
export function replaceRuns(
  history: WatchHistory,
  removedRuns: readonly RunHistory[],
  addedRuns: readonly RunHistory[],
): WatchHistory {
  const removedRunSet = new Set(removedRuns);
  const runs = [
    ...history.runs.filter(runHistory => !removedRunSet.has(runHistory)),
    ...addedRuns.filter(({ measurements }) => measurements.length > 0).map(normalizeRun),
  ];
  return { ...history, runs: runs.sort((left, right) => compareRuns(left.run, right.run)) };
}

function normalizeRun({ run, measurements }: RunHistory): RunHistory {
  const sortedMeasurements = measurements
    .map(measurement =>
      measurement.runId === run.id ? measurement : { ...measurement, runId: run.id },
    )
    .sort(compareMeasurements);
  return {
    run: { ...run, startedAt: formatIsoDateTime(sortedMeasurements[0].referenceAt) },
    measurements: sortedMeasurements,
  };
}

function compareMeasurements(left: Measurement, right: Measurement): number {
  return left.referenceAt - right.referenceAt || ascending(left.id, right.id);
}
