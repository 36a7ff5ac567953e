import { MS_PER_DAY, MS_PER_HOUR } from '../domain/timeUnits';
import type { ClockSync } from '../domain/types';
import type { ClockReadings } from '../services/TimeSource';

const STALE_SYNC_AGE_MS = 6 * MS_PER_HOUR;
const MAX_SYNC_AGE_MS = MS_PER_DAY;

/** The assumed bound on the drift of the device's oscillator: PHI, 15 ppm (RFC 5905 §7.2). */
const FREQUENCY_TOLERANCE = 15e-6;

/** The OS is likely to have corrected a larger error of the wall clock at boot. */
const MAX_UNVERIFIED_OFFSET_MS = 5000;

export interface KnownSync {
  record: ClockSync;
  /** Whether `record.elapsedSinceBootMs` is comparable with the device's current reading. */
  isFromCurrentBoot: boolean;
}

/** `time` is in epoch ms, and can be fractional. */
export type ReferenceTimeEstimate =
  | { syncState: 'synced'; time: number; syncAgeMs: number; uncertaintyMs: number }
  | { syncState: 'unsynced'; time: number };

export type SyncLevel = 'synced' | 'stale' | 'unsynced';

/** Returns the reference time at the instant of `clocks`. */
export function computeReferenceTime(
  sync: KnownSync | null,
  clocks: ClockReadings,
): ReferenceTimeEstimate {
  if (sync === null) {
    return { syncState: 'unsynced', time: clocks.wallClockMs };
  }
  const { record } = sync;
  if (!sync.isFromCurrentBoot) {
    return { syncState: 'unsynced', time: correctWallClock(clocks.wallClockMs, record) };
  }
  const syncAgeMs = clocks.elapsedSinceBootMs - record.elapsedSinceBootMs;
  if (syncAgeMs >= MAX_SYNC_AGE_MS) {
    return { syncState: 'unsynced', time: clocks.wallClockMs };
  }
  return {
    syncState: 'synced',
    time: record.syncedAt + syncAgeMs,
    syncAgeMs,
    uncertaintyMs: record.roundTripMs / 2 + FREQUENCY_TOLERANCE * syncAgeMs,
  };
}

export function getSyncLevel(reference: ReferenceTimeEstimate): SyncLevel {
  if (reference.syncState === 'unsynced') {
    return 'unsynced';
  }
  return reference.syncAgeMs > STALE_SYNC_AGE_MS ? 'stale' : 'synced';
}

/** Applies the clock offset of a sync from an earlier boot, if it is recent and small. */
function correctWallClock(wallClockMs: number, record: ClockSync): number {
  const correctedTime = wallClockMs + record.offsetMs;
  const syncAgeMs = correctedTime - record.syncedAt;
  const isRecent = syncAgeMs >= 0 && syncAgeMs < MAX_SYNC_AGE_MS;
  const isSmall = Math.abs(record.offsetMs) <= MAX_UNVERIFIED_OFFSET_MS;
  return isRecent && isSmall ? correctedTime : wallClockMs;
}
