import type { ClockSync } from '../domain/types';
import type { TimeSource } from '../services/TimeSource';

const MAX_CLOCK_DIVERGENCE_MS = 2000;

/** Returns whether the device is known not to have rebooted since `sync`. */
export function isFromCurrentBoot(sync: ClockSync, timeSource: TimeSource): boolean {
  const bootId = timeSource.getBootId();
  if (bootId !== null && sync.bootId !== null) {
    return bootId === sync.bootId;
  }
  // A reboot resets elapsedSinceBootMs but not the wall clock, so their advances differ.
  const clocks = timeSource.readClocks();
  const bootClockAdvanceMs = clocks.elapsedSinceBootMs - sync.elapsedSinceBootMs;
  const wallClockAdvanceMs = clocks.wallClockMs - (sync.syncedAt - sync.offsetMs);
  return (
    bootClockAdvanceMs >= 0 &&
    Math.abs(bootClockAdvanceMs - wallClockAdvanceMs) <= MAX_CLOCK_DIVERGENCE_MS
  );
}
