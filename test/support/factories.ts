import type { MeasurementEntry } from '../../src/domain/addMeasurement';
import { createDefaultSettings } from '../../src/domain/createDefaultSettings';
import type {
  Measurement,
  Position,
  Run,
  RunHistory,
  Settings,
  SyncState,
  Watch,
  WatchHistory,
} from '../../src/domain/types';

/** The instant at which tests start: Thursday 7 January 2027, 10:13:42 UTC. */
export const START_TIME = Date.parse('2027-01-07T10:13:42.000Z');

/** From START_TIME to its default target, 10:15:00. */
export const DEFAULT_TARGET_DELAY_MS = 78_000;

let idCount = 0;

export function createId(prefix = 'id') {
  idCount += 1;
  return `${prefix}-${idCount}`;
}

function createWatch(overrides: Partial<Watch> = {}): Watch {
  return {
    id: createId('watch'),
    name: 'Diver 300',
    maker: null,
    model: null,
    movement: null,
    notes: null,
    tolerance: null,
    createdAt: '2026-01-01T00:00:00.000Z',
    updatedAt: '2026-01-01T00:00:00.000Z',
    archived: false,
    ...overrides,
  };
}

function createRun(overrides: Partial<Run> = {}): Run {
  return {
    id: createId('run'),
    watchId: 'watch-0',
    startedAt: new Date(START_TIME).toISOString(),
    endedAt: null,
    label: null,
    watchUtcOffsetMinutes: 0,
    deviceUtcOffsetMinutes: 0,
    ...overrides,
  };
}

export function createMeasurement(overrides: Partial<Measurement> = {}): Measurement {
  const { referenceAt = START_TIME, offsetSec = 0 } = overrides;
  return {
    id: createId('measurement'),
    runId: 'run-0',
    watchId: 'watch-0',
    referenceAt,
    watchTime: referenceAt + Math.round(offsetSec * 1000),
    offsetSec,
    position: 'onWrist',
    note: null,
    syncState: 'synced',
    syncUncertaintySec: 0.02,
    createdAt: new Date(referenceAt).toISOString(),
    ...overrides,
  };
}

export type RunOverrides = Partial<Run> & { measurements: Partial<Measurement>[] };

/**
 * Links `runs`, oldest first, to a new watch. Each run starts at its first measurement. The newest
 * run is open, and the others end at their last measurement.
 */
export function createHistory(
  watchOverrides: Partial<Watch> = {},
  runs: RunOverrides[] = [],
): WatchHistory {
  const watch = createWatch(watchOverrides);
  return {
    watch,
    runs: runs.map((overrides, index) =>
      createRunHistory(watch.id, overrides, index === runs.length - 1),
    ),
  };
}

function createRunHistory(watchId: string, overrides: RunOverrides, isOpen: boolean): RunHistory {
  const { id = createId('run'), measurements: measurementOverrides, ...runOverrides } = overrides;
  const measurements = measurementOverrides.map(fields =>
    createMeasurement({ watchId, runId: id, ...fields }),
  );
  const lastReferenceAt = measurements[measurements.length - 1].referenceAt;
  const run = createRun({
    id,
    watchId,
    startedAt: new Date(measurements[0].referenceAt).toISOString(),
    endedAt: isOpen ? null : new Date(lastReferenceAt).toISOString(),
    ...runOverrides,
  });
  return { run, measurements };
}

export function createSettings(overrides: Partial<Settings> = {}): Settings {
  return { ...createDefaultSettings(true), ...overrides };
}

/** Returns the instant `dayCount` days after START_TIME. A negative count is in the past. */
export function getDayTime(dayCount: number) {
  return START_TIME + Math.round(dayCount * 86_400_000);
}

/** Returns 10:15:00 on the day `dayCount` days after START_TIME: the default target at 10:13:42. */
export function getDayTarget(dayCount: number) {
  return getDayTime(dayCount) + DEFAULT_TARGET_DELAY_MS;
}

/** A measurement's day relative to START_TIME, its offset and, optionally, its position. */
type PointTuple = [dayCount: number, offsetSec: number, position?: Position];

export function createMeasurementPoints(...points: PointTuple[]) {
  return points.map(([dayCount, offsetSec, position = 'onWrist']) => ({
    referenceAt: getDayTime(dayCount),
    offsetSec,
    position,
    syncState: 'synced' as SyncState,
  }));
}

/** Returns a watch with one open run. */
export function createSingleRunHistory(watchOverrides: Partial<Watch>, ...points: PointTuple[]) {
  return createHistory(watchOverrides, [{ measurements: createMeasurementPoints(...points) }]);
}

export function createEntry(
  referenceAt: number,
  offsetSec: number,
  overrides: Partial<MeasurementEntry> = {},
): MeasurementEntry {
  return {
    reading: { referenceAt, syncState: 'synced', syncUncertaintySec: 0.02 },
    watchTime: referenceAt + offsetSec * 1000,
    position: 'onWrist',
    note: null,
    watchUtcOffsetMinutes: 0,
    deviceUtcOffsetMinutes: 0,
    shouldStartRun: false,
    shouldReplacePrevious: false,
    positionCorrection: null,
    ...overrides,
  };
}
