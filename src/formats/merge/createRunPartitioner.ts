import { bisectRight, sort } from 'd3-array';

import type { MeasurementMatches } from './matchMeasurements';
import { groupByKey } from '../../domain/groupByKey';
import { getLastMeasurement } from '../../domain/historyLookups';
import type { Measurement, RunHistory } from '../../domain/types';

/** New measurements of one imported run that stay together, oldest first. */
export interface RunPart {
  /** The stored run that they join. Null if they form a new run. */
  storedRun: RunHistory | null;
  measurements: Measurement[];
}

/**
 * Returns a function that drops the measurements of an imported run that are already stored, and
 * divides the others among one watch's `storedRuns` and the gaps between them.
 */
export function createRunPartitioner(
  storedRuns: readonly RunHistory[],
  storedMeasurementIds: ReadonlySet<string>,
  matches: MeasurementMatches,
): (importedRun: RunHistory) => RunPart[] {
  const sortedRuns = sort(storedRuns, getStartTime);
  const startTimes = sortedRuns.map(getStartTime);

  function isNew(measurement: Measurement): boolean {
    return !storedMeasurementIds.has(measurement.id) && !matches.has(measurement);
  }

  /** A stored run is the same run as `importedRun` if it has its ID or an equal measurement. */
  function findSameRunIds({ run, measurements }: RunHistory): Set<string> {
    const sharedMeasurements = measurements.flatMap(
      measurement =>
        matches.get(measurement)?.filter(({ offsetSec }) => offsetSec === measurement.offsetSec) ??
        [],
    );
    return new Set([run.id, ...sharedMeasurements.map(({ runId }) => runId)]);
  }

  return importedRun => {
    const sameRunIds = findSameRunIds(importedRun);

    /** Returns the stored run that a measurement joins, or else the index of its gap. */
    function findDestination({ referenceAt }: Measurement): RunHistory | number {
      const gapIndex = bisectRight(startTimes, referenceAt);
      const previousRun = gapIndex === 0 ? undefined : sortedRuns[gapIndex - 1];
      if (previousRun !== undefined && isInsideRun(referenceAt, previousRun, importedRun)) {
        return previousRun;
      }
      const adjacentRuns = [previousRun, sortedRuns.at(gapIndex)];
      return adjacentRuns.find(adjacent => adjacent && sameRunIds.has(adjacent.run.id)) ?? gapIndex;
    }

    return Array.from(
      groupByKey(importedRun.measurements.filter(isNew), findDestination),
      ([destination, measurements]) => ({
        storedRun: typeof destination === 'number' ? null : destination,
        measurements,
      }),
    );
  };
}

/**
 * After a run's last measurement the watch may have been set at any time, however much later the
 * run was ended. There, only an imported run that started early enough proves that it was not.
 */
function isInsideRun(referenceAt: number, storedRun: RunHistory, importedRun: RunHistory): boolean {
  const lastReferenceAt = getLastMeasurement(storedRun).referenceAt;
  const { endedAt } = storedRun.run;
  return (
    referenceAt <= lastReferenceAt ||
    (getStartTime(importedRun) < lastReferenceAt &&
      (endedAt === null || referenceAt <= Date.parse(endedAt)))
  );
}

function getStartTime({ measurements }: RunHistory): number {
  return measurements[0].referenceAt;
}
