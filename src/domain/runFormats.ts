import { getLastMeasurement } from './historyLookups';
import type { RunHistory, WatchHistory } from './types';

export const CURRENT_RUN_NAME = 'Current run';

/** Returns the run's label, or else "Current run" or its number among the watch's runs. */
export function formatRunName({ runs }: WatchHistory, runHistory: RunHistory): string {
  const { label, endedAt } = runHistory.run;
  return label ?? (endedAt === null ? CURRENT_RUN_NAME : `Run ${runs.indexOf(runHistory) + 1}`);
}

/** Returns "since 29 Dec" for an open run, and "27 Nov to 29 Dec" for an ended one. */
export function formatRunDates(
  runHistory: RunHistory,
  formatDate: (epochMs: number) => string,
): string {
  const startDate = formatDate(runHistory.measurements[0].referenceAt);
  if (runHistory.run.endedAt === null) {
    return `since ${startDate}`;
  }
  const endDate = formatDate(getLastMeasurement(runHistory).referenceAt);
  return startDate === endDate ? startDate : `${startDate} to ${endDate}`;
}
