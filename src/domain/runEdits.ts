import { formatIsoDateTime } from './formatIsoDateTime';
import { findCurrentRun, getLastMeasurement, locateMeasurement } from './historyLookups';
import { replaceRuns } from './replaceRuns';
import type { WatchHistory } from './types';

// An edit that does not apply returns `history` itself, so a repeated press changes nothing more.

/** Ends the open run at `endedAtMs`. The next measurement opens a new one. */
export function endCurrentRun(history: WatchHistory, endedAtMs: number): WatchHistory {
  const currentRun = findCurrentRun(history);
  if (currentRun === undefined) {
    return history;
  }
  // An unsynced clock can read earlier than the run's last measurement.
  const endedAt = formatIsoDateTime(
    Math.max(endedAtMs, getLastMeasurement(currentRun).referenceAt),
  );
  return replaceRuns(
    history,
    [currentRun],
    [{ ...currentRun, run: { ...currentRun.run, endedAt } }],
  );
}

export function renameRun(
  history: WatchHistory,
  runId: string,
  label: string | null,
): WatchHistory {
  const runHistory = history.runs.find(({ run }) => run.id === runId);
  if (runHistory === undefined) {
    return history;
  }
  return replaceRuns(history, [runHistory], [{ ...runHistory, run: { ...runHistory.run, label } }]);
}

/** Moves a measurement, and those after it in its run, to a new run with the ID `newRunId`. */
export function splitRun(
  history: WatchHistory,
  measurementId: string,
  newRunId: string,
): WatchHistory {
  const location = locateMeasurement(history, measurementId);
  if (location === undefined || location.measurementIndex === 0) {
    return history;
  }
  const { measurement, measurementIndex, runHistory } = location;
  const { run, measurements } = runHistory;
  const earlierRun = {
    run: { ...run, endedAt: formatIsoDateTime(measurement.referenceAt) },
    measurements: measurements.slice(0, measurementIndex),
  };
  const laterRun = {
    run: { ...run, id: newRunId, label: null },
    measurements: measurements.slice(measurementIndex),
  };
  return replaceRuns(history, [runHistory], [earlierRun, laterRun]);
}

/** Reverses `splitRun`. If both runs have a label, the earlier run's is kept. */
export function joinWithPreviousRun(history: WatchHistory, runId: string): WatchHistory {
  const runIndex = history.runs.findIndex(({ run }) => run.id === runId);
  if (runIndex < 1) {
    return history;
  }
  const earlierRun = history.runs[runIndex - 1];
  const laterRun = history.runs[runIndex];
  const joinedRun = {
    run: {
      ...laterRun.run,
      id: earlierRun.run.id,
      label: earlierRun.run.label ?? laterRun.run.label,
    },
    measurements: [...earlierRun.measurements, ...laterRun.measurements],
  };
  return replaceRuns(history, [earlierRun, laterRun], [joinedRun]);
}
