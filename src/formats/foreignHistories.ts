import type { ImportContext } from './importTypes';
import { computeOffsetSec } from '../domain/computeOffsetSec';
import { formatIsoDateTime } from '../domain/formatIsoDateTime';
import { MAX_RUN_GAP_DAYS } from '../domain/limits';
import { replaceRuns } from '../domain/replaceRuns';
import { MS_PER_DAY } from '../domain/timeUnits';
import { getUtcOffsetMinutes } from '../domain/timeZones';
import type { Measurement, Position, RunHistory, Watch, WatchHistory } from '../domain/types';

// A foreign format is any but the app's own export. It has no IDs, sync states or run fields.

/** What a foreign format gives of a measurement. */
export interface ForeignRow {
  lineNumber: number;
  referenceAt: number;
  offsetMs: number;
  position: Position;
  note: string | null;
}

export function createForeignWatch(name: string, { createId, now }: ImportContext): Watch {
  return {
    id: createId(),
    name,
    maker: null,
    model: null,
    movement: null,
    notes: null,
    tolerance: null,
    createdAt: formatIsoDateTime(now),
    updatedAt: formatIsoDateTime(now),
    archived: false,
  };
}

/** `runs` holds the rows of each run: at least one, oldest first. */
export function createForeignHistory(
  watch: Watch,
  runs: readonly (readonly ForeignRow[])[],
  context: ImportContext,
): WatchHistory {
  const runHistories = runs.map(rows => createRunHistory(watch.id, rows, context));
  return replaceRuns({ watch, runs: [] }, [], runHistories);
}

function createRunHistory(
  watchId: string,
  rows: readonly ForeignRow[],
  { createId, now, timeZone }: ImportContext,
): RunHistory {
  const runId = createId();
  const createdAt = formatIsoDateTime(now);
  const measurements = rows.map(
    ({ lineNumber, referenceAt, offsetMs, position, note }): Measurement => ({
      // `runId` is a new UUID, so this is unique without a native call for each row.
      id: `${runId}-${lineNumber}`,
      runId,
      watchId,
      referenceAt,
      watchTime: referenceAt + offsetMs,
      offsetSec: computeOffsetSec(referenceAt + offsetMs, referenceAt),
      position,
      note,
      syncState: 'synced',
      syncUncertaintySec: null,
      createdAt,
    }),
  );
  const lastReferenceAt = rows[rows.length - 1].referenceAt;
  // Before standard time, a zone's UTC offset was not a whole number of minutes.
  const utcOffsetMinutes = Math.round(getUtcOffsetMinutes(lastReferenceAt, timeZone));
  const isStale = now - lastReferenceAt > MAX_RUN_GAP_DAYS * MS_PER_DAY;
  const run = {
    id: runId,
    watchId,
    startedAt: formatIsoDateTime(rows[0].referenceAt),
    endedAt: isStale ? formatIsoDateTime(lastReferenceAt) : null,
    label: null,
    watchUtcOffsetMinutes: utcOffsetMinutes,
    deviceUtcOffsetMinutes: utcOffsetMinutes,
  };
  return { run, measurements };
}
