import { groupByKey } from '../../domain/groupByKey';
import { flattenRuns } from '../../domain/historyLookups';
import { MINUTES_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../../domain/timeUnits';
import type { Measurement, Run, RunHistory } from '../../domain/types';

/** The stored measurements that each imported one stands for. One without a match has no entry. */
export type MeasurementMatches = ReadonlyMap<Measurement, readonly Measurement[]>;

/**
 * Matches one watch's measurements by reference time and offset, and then the rest by reference
 * time alone. So of two rows with one time, as before and after a reset, only the stored one matches.
 */
export function matchMeasurements(
  storedRuns: readonly RunHistory[],
  importedRuns: readonly RunHistory[],
): MeasurementMatches {
  const storedBySecond = groupByKey(flattenRuns(storedRuns), ({ referenceAt }) =>
    getEpochSecond(referenceAt),
  );
  const listStoredAt = (epochMs: number): Measurement[] =>
    storedBySecond.get(getEpochSecond(epochMs)) ?? [];
  const storedUtcOffsets = new Set(storedRuns.map(({ run }) => run.watchUtcOffsetMinutes));

  const matches = new Map<Measurement, Measurement[]>();
  for (const { run, measurements } of importedRuns) {
    const shiftsMs = listZoneShiftsMs(run, storedUtcOffsets);
    for (const imported of measurements) {
      const equalMeasurements = shiftsMs
        .flatMap(shiftMs => listStoredAt(imported.referenceAt + shiftMs))
        .filter(({ offsetSec }) => offsetSec === imported.offsetSec);
      if (equalMeasurements.length > 0) {
        matches.set(imported, equalMeasurements);
      }
    }
  }

  const matchedStored = new Set([...matches.values()].flat());
  for (const imported of flattenRuns(importedRuns)) {
    const candidates = listStoredAt(imported.referenceAt).filter(
      stored => !matchedStored.has(stored),
    );
    if (candidates.length > 0 && !matches.has(imported)) {
      matches.set(imported, candidates);
    }
  }
  return matches;
}

/**
 * Returns 0, and each amount by which an earlier import in another time zone can have shifted the
 * local times of `importedRun`. Daylight saving time varies that amount by an hour within a run.
 */
function listZoneShiftsMs(importedRun: Run, storedUtcOffsets: ReadonlySet<number>): number[] {
  const shiftsMinutes = [...storedUtcOffsets]
    .map(utcOffsetMinutes => importedRun.watchUtcOffsetMinutes - utcOffsetMinutes)
    .filter(minutes => minutes !== 0)
    .flatMap(minutes => [minutes - MINUTES_PER_HOUR, minutes, minutes + MINUTES_PER_HOUR]);
  return [...new Set([0, ...shiftsMinutes])].map(minutes => minutes * MS_PER_MINUTE);
}

function getEpochSecond(epochMs: number): number {
  return Math.floor(epochMs / MS_PER_SECOND);
}
