import type { NtpSample } from './requestSample';
import type { ClockSync } from '../domain/types';
import type { TimeSource } from '../services/TimeSource';

/** Returns the record of a sync to `sample`. It dates from the exchange, not from this call. */
export function createClockSync(sample: NtpSample, timeSource: TimeSource): ClockSync {
  const clocks = timeSource.readClocks();
  return {
    offsetMs: clocks.elapsedSinceBootMs + sample.bootClockOffsetMs - clocks.wallClockMs,
    roundTripMs: sample.roundTripMs,
    syncedAt: sample.elapsedSinceBootMs + sample.bootClockOffsetMs,
    source: sample.host,
    elapsedSinceBootMs: sample.elapsedSinceBootMs,
    bootId: timeSource.getBootId(),
  };
}
