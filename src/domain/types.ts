/** Every position, in the order in which screens list them. */
export const POSITIONS = [
  'onWrist',
  'dialUp',
  'dialDown',
  'crownUp',
  'crownDown',
  'crownLeft',
  'crownRight',
  'other',
] as const;

export type Position = (typeof POSITIONS)[number];

export type PositionFilter = Position | 'all';

/** ISO 8601 in UTC with milliseconds, as `Date.prototype.toISOString` returns it. */
export type IsoDateTime = string;

export interface Tolerance {
  minSecPerDay: number;
  maxSecPerDay: number;
}

/** The fields of a watch that the user edits. */
export interface WatchDetails {
  name: string;
  maker: string | null;
  model: string | null;
  movement: string | null;
  notes: string | null;
  tolerance: Tolerance | null;
}

export interface Watch extends WatchDetails {
  id: string;
  createdAt: IsoDateTime;
  updatedAt: IsoDateTime;
  archived: boolean;
}

export interface Run {
  id: string;
  watchId: string;
  /** The reference time of the run's first measurement. */
  startedAt: IsoDateTime;
  /** Null while the run is open. Only a watch's newest run can be open. */
  endedAt: IsoDateTime | null;
  label: string | null;
  /** The UTC offset that the watch's hands show. East of UTC is positive. */
  watchUtcOffsetMinutes: number;
  /** The device's UTC offset at the run's latest measurement. */
  deviceUtcOffsetMinutes: number;
}

export type SyncState = 'synced' | 'unsynced';

/** One reading of the reference clock. */
export interface ReferenceReading {
  /** Epoch ms, rounded to an integer. */
  referenceAt: number;
  syncState: SyncState;
  /** Null if the clock is unsynced. */
  syncUncertaintySec: number | null;
}

/** The fields of a measurement that rates are computed from. */
export interface MeasurementPoint {
  /** The reference time at the tap, in epoch ms. */
  referenceAt: number;
  /** Watch time minus reference time, rounded to 2 decimals. Positive if the watch is fast. */
  offsetSec: number;
  /** The position of the watch from this measurement until the next one. */
  position: Position;
  syncState: SyncState;
}

export interface Measurement extends MeasurementPoint {
  id: string;
  runId: string;
  watchId: string;
  /** The target that the watch showed at the tap, in epoch ms. */
  watchTime: number;
  note: string | null;
  syncUncertaintySec: number | null;
  createdAt: IsoDateTime;
}

/** A run with its measurements: at least one, oldest first. */
export interface RunHistory<Point extends MeasurementPoint = Measurement> {
  run: Run;
  measurements: readonly Point[];
}

/** A watch with its runs, oldest first. Edits return a new history and share unchanged rows. */
export interface WatchHistory<Point extends MeasurementPoint = Measurement> {
  watch: Watch;
  runs: readonly RunHistory<Point>[];
}

/** What the Watches list and Compare need of a history. It can omit all but the newest two runs. */
export type WatchOverview = WatchHistory<MeasurementPoint>;

export interface HistoryChange {
  /** Null for a new watch. */
  before: WatchHistory | null;
  after: WatchHistory;
}

export interface ClockSync {
  /** Reference time minus the device's wall clock, at the sync. */
  offsetMs: number;
  roundTripMs: number;
  /** The reference time at the sync, in epoch ms. It can be fractional. */
  syncedAt: number;
  /** The host name of the NTP server. */
  source: string;
  /** The device's `elapsedSinceBootMs` at `syncedAt`. */
  elapsedSinceBootMs: number;
  /** Null if the device denies access to its boot ID. */
  bootId: string | null;
}

export type Appearance = 'system' | 'light' | 'dark';

/** The rate limits behind the status tags, in s/d. */
export interface Thresholds {
  goodThreshold: number;
  fairThreshold: number;
  serviceThreshold: number;
}

export interface Settings extends Thresholds {
  appearance: Appearance;
  use24h: boolean;
  autoSync: boolean;
  lastPosition: Position;
  /** Whether Clock plays a haptic pulse on the five seconds before each minute. */
  isMinutePulseEnabled: boolean;
  isReminderEnabled: boolean;
  /** The daily reminder's local time, in minutes after midnight. */
  reminderMinuteOfDay: number;
}
