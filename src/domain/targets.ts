import { MS_PER_MINUTE, MS_PER_SECOND, SECONDS_PER_MINUTE } from './timeUnits';

const MARK_PERIOD_MS = 5 * MS_PER_SECOND;

/** Returns the next whole minute plus one, moved by the whole minutes of `expectedOffsetSec`. */
export function computeDefaultTarget(referenceAt: number, expectedOffsetSec: number): number {
  const nextMinute = Math.floor(referenceAt / MS_PER_MINUTE) + 1;
  const offsetMinutes = Math.trunc(expectedOffsetSec / SECONDS_PER_MINUTE);
  return (nextMinute + 1 + offsetMinutes) * MS_PER_MINUTE;
}

/**
 * Returns the first multiple of 5 s that is at least 5 s after both the expected watch time and
 * `missedTarget`.
 */
export function computeMarkTarget(
  referenceAt: number,
  expectedOffsetSec: number,
  missedTarget: number | null,
): number {
  const expectedWatchTime = referenceAt + expectedOffsetSec * MS_PER_SECOND;
  const earliestTarget = Math.max(expectedWatchTime, missedTarget ?? -Infinity) + MARK_PERIOD_MS;
  return Math.ceil(earliestTarget / MARK_PERIOD_MS) * MARK_PERIOD_MS;
}
