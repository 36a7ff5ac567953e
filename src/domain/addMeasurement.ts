import { computeOffsetSec } from './computeOffsetSec';
import { findRetakenMeasurement } from './findRetakenMeasurement';
import { formatIsoDateTime } from './formatIsoDateTime';
import { findCurrentRun } from './historyLookups';
import { deleteMeasurement, updateMeasurement } from './measurementEdits';
import { replaceRuns } from './replaceRuns';
import { endCurrentRun } from './runEdits';
import type { Measurement, Position, ReferenceReading, Run, WatchHistory } from './types';

/** A tap, with every answer that the user gave about it. */
export interface MeasurementEntry {
  reading: ReferenceReading;
  watchTime: number;
  position: Position;
  note: string | null;
  watchUtcOffsetMinutes: number;
  deviceUtcOffsetMinutes: number;
  shouldStartRun: boolean;
  /** Whether it replaces the measurement that `findRetakenMeasurement` returns. */
  shouldReplacePrevious: boolean;
  /** The actual position of the interval that just ended, if the user corrected it. */
  positionCorrection: { measurementId: string; position: Position } | null;
}

export function addMeasurement(
  history: WatchHistory,
  entry: MeasurementEntry,
  createId: () => string,
): WatchHistory {
  const replaced = entry.shouldReplacePrevious ? findRetakenMeasurement(history, entry) : undefined;
  const note = entry.note ?? replaced?.note ?? null;
  let newHistory = history;
  if (entry.positionCorrection !== null) {
    const { measurementId, position } = entry.positionCorrection;
    newHistory = updateMeasurement(newHistory, measurementId, { position });
  }
  if (entry.shouldStartRun) {
    newHistory = endCurrentRun(newHistory, entry.reading.referenceAt);
  }
  newHistory = appendToCurrentRun(newHistory, { ...entry, note }, createId);
  return replaced === undefined ? newHistory : deleteMeasurement(newHistory, replaced.id);
}

/** Opens a run if none is open. */
function appendToCurrentRun(
  history: WatchHistory,
  entry: MeasurementEntry,
  createId: () => string,
): WatchHistory {
  const { reading, watchTime } = entry;
  const currentRun = findCurrentRun(history);
  const createdAt = formatIsoDateTime(reading.referenceAt);
  const watchId = history.watch.id;
  const run: Run = {
    ...(currentRun?.run ?? {
      id: createId(),
      watchId,
      startedAt: createdAt,
      endedAt: null,
      label: null,
    }),
    watchUtcOffsetMinutes: entry.watchUtcOffsetMinutes,
    deviceUtcOffsetMinutes: entry.deviceUtcOffsetMinutes,
  };
  const measurement: Measurement = {
    ...reading,
    id: createId(),
    runId: run.id,
    watchId,
    watchTime,
    offsetSec: computeOffsetSec(watchTime, reading.referenceAt),
    position: entry.position,
    note: entry.note,
    createdAt,
  };
  return replaceRuns(history, currentRun ? [currentRun] : [], [
    { run, measurements: [...(currentRun?.measurements ?? []), measurement] },
  ]);
}
