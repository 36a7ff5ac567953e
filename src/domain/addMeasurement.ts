import { computeOffsetSec } from './computeOffsetSec';
import { formatIsoDateTime } from './formatIsoDateTime';
import { findCurrentRun } from './historyLookups';
import { updateMeasurement } from './measurementEdits';
import { replaceRuns } from './replaceRuns';
import { endCurrentRun } from './runEdits';
import { MS_PER_MINUTE } from './timeUnits';
import type { Measurement, Position, ReferenceReading, Run, WatchHistory } from './types';

/** A measurement that follows another within this time is probably a retake of it. */
export const RETAKE_WINDOW_MS = MS_PER_MINUTE;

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

/** Returns the open run's latest measurement that is under RETAKE_WINDOW_MS from `referenceAt`. */
export function findRetakenMeasurement(
  history: WatchHistory,
  referenceAt: number,
): Measurement | undefined {
  return findCurrentRun(history)
    ?.measurements.filter(
      measurement => Math.abs(referenceAt - measurement.referenceAt) < RETAKE_WINDOW_MS,
    )
    .at(-1);
}

export function addMeasurement(
  history: WatchHistory,
  entry: MeasurementEntry,
  createId: () => string,
): WatchHistory {
  let preparedHistory = history;
  if (entry.positionCorrection !== null) {
    const { measurementId, position } = entry.positionCorrection;
    preparedHistory = updateMeasurement(preparedHistory, measurementId, { position });
  }
  if (entry.shouldStartRun) {
    preparedHistory = endCurrentRun(preparedHistory, entry.reading.referenceAt);
  }
  return appendToCurrentRun(preparedHistory, entry, createId);
}

/** Opens a run if none is open. */
function appendToCurrentRun(
  history: WatchHistory,
  entry: MeasurementEntry,
  createId: () => string,
): WatchHistory {
  const { reading, watchTime } = entry;
  const currentRun = findCurrentRun(history);
  const replaced = entry.shouldReplacePrevious
    ? findRetakenMeasurement(history, reading.referenceAt)
    : undefined;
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
    note: entry.note ?? replaced?.note ?? null,
    createdAt,
  };
  const keptMeasurements = currentRun?.measurements.filter(kept => kept !== replaced) ?? [];
  return replaceRuns(history, currentRun ? [currentRun] : [], [
    { run, measurements: [...keptMeasurements, measurement] },
  ]);
}
