import { greatest } from 'd3-array';

import { createRunPartitioner } from './createRunPartitioner';
import { matchMeasurements } from './matchMeasurements';
import { matchWatches } from './matchWatches';
import { formatIsoDateTime } from '../../domain/formatIsoDateTime';
import { flattenRuns, getLastMeasurement } from '../../domain/historyLookups';
import { replaceRuns } from '../../domain/replaceRuns';
import type { HistoryChange, Measurement, RunHistory, WatchHistory } from '../../domain/types';

/** IDs are unique across watches, so one registry serves the whole import. */
interface IdRegistry {
  storedMeasurementIds: ReadonlySet<string>;
  /** Returns `preferredId` if no run has it yet, else a new ID. */
  reserveRunId: (preferredId: string) => string;
}

/**
 * Returns a change for each watch that is new or gains measurements. No stored watch or
 * measurement is altered or removed.
 */
export function mergeHistories(
  storedHistories: readonly WatchHistory[],
  importedHistories: readonly WatchHistory[],
  createId: () => string,
): HistoryChange[] {
  const idRegistry = createIdRegistry(storedHistories, createId);
  return matchWatches(storedHistories, importedHistories)
    .map((before, index) => {
      const { watch, runs } = importedHistories[index];
      return { before, after: mergeRuns(before ?? { watch, runs: [] }, runs, idRegistry) };
    })
    .filter(({ before, after }) => after !== before);
}

function createIdRegistry(histories: readonly WatchHistory[], createId: () => string): IdRegistry {
  const runs = histories.flatMap(history => history.runs);
  const runIds = new Set(runs.map(({ run }) => run.id));
  return {
    storedMeasurementIds: new Set(flattenRuns(runs).map(({ id }) => id)),
    reserveRunId: preferredId => {
      const id = runIds.has(preferredId) ? createId() : preferredId;
      runIds.add(id);
      return id;
    },
  };
}

/** Returns `history` itself if `importedRuns` add nothing to it. */
function mergeRuns(
  history: WatchHistory,
  importedRuns: readonly RunHistory[],
  { storedMeasurementIds, reserveRunId }: IdRegistry,
): WatchHistory {
  const matches = matchMeasurements(history.runs, importedRuns);
  const partitionRun = createRunPartitioner(history.runs, storedMeasurementIds, matches);
  const changedRuns = new Map<string, RunHistory>();
  let lastChangedRunId;
  for (const importedRun of importedRuns) {
    for (const { storedRun, measurements } of partitionRun(importedRun)) {
      const id = storedRun?.run.id ?? reserveRunId(importedRun.run.id);
      const part = createPartialRun(importedRun, measurements, { id, watchId: history.watch.id });
      const target = changedRuns.get(id) ?? storedRun;
      changedRuns.set(
        id,
        target === null ? part : extendRun(target, part, importedRun.run.id === id),
      );
      lastChangedRunId = id;
    }
  }
  if (lastChangedRunId === undefined) {
    return history;
  }
  const replacedRuns = history.runs.filter(({ run }) => changedRuns.has(run.id));
  const mergedHistory = replaceRuns(history, replacedRuns, [...changedRuns.values()]);
  return endOlderRuns(mergedHistory, [history.runs.at(-1)?.run.id, lastChangedRunId]);
}

/** Returns a run of `measurements` alone. It ends as `importedRun` does if it has its last one. */
function createPartialRun(
  importedRun: RunHistory,
  measurements: readonly Measurement[],
  { id, watchId }: { id: string; watchId: string },
): RunHistory {
  const lastMeasurement = measurements[measurements.length - 1];
  const endedAt =
    lastMeasurement === getLastMeasurement(importedRun)
      ? importedRun.run.endedAt
      : formatIsoDateTime(lastMeasurement.referenceAt);
  return {
    run: { ...importedRun.run, id, watchId, endedAt },
    measurements: measurements.map(measurement =>
      measurement.runId === id && measurement.watchId === watchId
        ? measurement
        : { ...measurement, runId: id, watchId },
    ),
  };
}

/**
 * If `part` continues past the end of `target`, the file has the newer state of the run: its end
 * and, in an export of that very run, its time zones.
 */
function extendRun(target: RunHistory, part: RunHistory, hasSameId: boolean): RunHistory {
  const { endedAt, label } = target.run;
  const measurements = [...target.measurements, ...part.measurements];
  const endTime = endedAt === null ? getLastMeasurement(target).referenceAt : Date.parse(endedAt);
  if (getLastMeasurement(part).referenceAt <= endTime) {
    return { run: target.run, measurements };
  }
  const run = hasSameId
    ? { ...part.run, label: label ?? part.run.label }
    : { ...target.run, endedAt: part.run.endedAt };
  return { run, measurements };
}

/**
 * Ends every open run but the newest. Only the last run of each side is a candidate, because a
 * wrong device clock can date an earlier run of the same side later.
 */
function endOlderRuns(
  history: WatchHistory,
  candidateRunIds: readonly (string | undefined)[],
): WatchHistory {
  const newestRun = greatest(
    history.runs.filter(({ run }) => candidateRunIds.includes(run.id)),
    runHistory => getLastMeasurement(runHistory).referenceAt,
  );
  const olderOpenRuns = history.runs.filter(
    runHistory => runHistory.run.endedAt === null && runHistory !== newestRun,
  );
  const endedRuns = olderOpenRuns.map(runHistory => {
    const endedAt = formatIsoDateTime(getLastMeasurement(runHistory).referenceAt);
    return { ...runHistory, run: { ...runHistory.run, endedAt } };
  });
  return replaceRuns(history, olderOpenRuns, endedRuns);
}
