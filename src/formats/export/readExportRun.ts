import { extent } from 'd3-array';

import {
  type ExportRow,
  parseNumberInRange,
  getText,
  readLimitedText,
  readOptionalTime,
  readOptionalValue,
} from './exportCells';
import { readExportMeasurement } from './readExportMeasurement';
import { formatIsoDateTime } from '../../domain/formatIsoDateTime';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { HOURS_PER_DAY, MINUTES_PER_HOUR } from '../../domain/timeUnits';
import { getUtcOffsetMinutes } from '../../domain/timeZones';
import type { RunHistory } from '../../domain/types';
import type { ImportContext } from '../importTypes';

const MAX_UTC_OFFSET_MINUTES = HOURS_PER_DAY * MINUTES_PER_HOUR - 1;

/** Reads the `rows` of one run. Returns null if none of them has a readable measurement. */
export function readExportRun(
  rows: readonly ExportRow[],
  { createId, now, timeZone }: ImportContext,
): RunHistory | null {
  const measurements = rows.flatMap(row => readExportMeasurement(row, createId) ?? []);
  const [firstReferenceAt, lastReferenceAt] = extent(
    measurements,
    ({ referenceAt }) => referenceAt,
  );
  if (firstReferenceAt === undefined) {
    return null;
  }
  const [row] = rows;
  const isOpen = getText(row, 'runEndedAt') === '';
  const deviceUtcOffsetMinutes =
    readOptionalValue(row, 'deviceUtcOffsetMinutes', parseUtcOffsetMinutes) ??
    getUtcOffsetMinutes(now, timeZone);
  const run = {
    id: getText(row, 'runId'),
    watchId: getText(row, 'watchId'),
    startedAt: formatIsoDateTime(firstReferenceAt),
    endedAt: isOpen
      ? null
      : (readOptionalTime(row, 'runEndedAt') ?? formatIsoDateTime(lastReferenceAt)),
    label: readLimitedText(row, 'runLabel', MAX_NAME_LENGTH),
    watchUtcOffsetMinutes:
      readOptionalValue(row, 'watchUtcOffsetMinutes', parseUtcOffsetMinutes) ??
      deviceUtcOffsetMinutes,
    deviceUtcOffsetMinutes,
  };
  return { run, measurements };
}

function parseUtcOffsetMinutes(text: string): number | null {
  const minutes = parseNumberInRange(text, -MAX_UTC_OFFSET_MINUTES, MAX_UTC_OFFSET_MINUTES);
  return Number.isInteger(minutes) ? minutes : null;
}
