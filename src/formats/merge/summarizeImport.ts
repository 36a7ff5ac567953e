import { sum } from 'd3-array';

import { estimateRunRate, type RateEstimate } from '../../domain/estimateRate';
import type { HistoryChange, RunHistory, Watch, WatchHistory } from '../../domain/types';

export interface RunSummary {
  /** The run as it is after the import. */
  runHistory: RunHistory;
  isNew: boolean;
  /** Whether it is the watch's current run now, and the import ends it. */
  isEndedByImport: boolean;
  addedCount: number;
  rateBefore: RateEstimate | null;
  rateAfter: RateEstimate | null;
}

export interface WatchSummary {
  watch: Watch;
  isNew: boolean;
  addedCount: number;
  /** The runs that the import adds or changes, oldest first. */
  runs: RunSummary[];
}

export interface ImportSummary {
  watches: WatchSummary[];
  addedCount: number;
  /** The number of the file's measurements that are already stored. */
  duplicateCount: number;
}

/** Describes the `changes` that `mergeHistories` returned for `importedHistories`. */
export function summarizeImport(
  importedHistories: readonly WatchHistory[],
  changes: readonly HistoryChange[],
): ImportSummary {
  const watches = changes.map(summarizeChange);
  const addedCount = sum(watches, watch => watch.addedCount);
  const importedCount = sum(
    importedHistories.flatMap(({ runs }) => runs),
    ({ measurements }) => measurements.length,
  );
  return { watches, addedCount, duplicateCount: importedCount - addedCount };
}

function summarizeChange({ before, after }: HistoryChange): WatchSummary {
  const storedRuns = new Map(before?.runs.map(runHistory => [runHistory.run.id, runHistory]));
  const runs = after.runs
    .filter(runHistory => runHistory !== storedRuns.get(runHistory.run.id))
    .map(runHistory => summarizeRun(storedRuns.get(runHistory.run.id), runHistory));
  return {
    watch: after.watch,
    isNew: before === null,
    addedCount: sum(runs, run => run.addedCount),
    runs,
  };
}

function summarizeRun(before: RunHistory | undefined, after: RunHistory): RunSummary {
  const storedMeasurements = before?.measurements ?? [];
  return {
    runHistory: after,
    isNew: before === undefined,
    isEndedByImport: before?.run.endedAt === null && after.run.endedAt !== null,
    addedCount: after.measurements.length - storedMeasurements.length,
    rateBefore: estimateRunRate(storedMeasurements),
    rateAfter: estimateRunRate(after.measurements),
  };
}
