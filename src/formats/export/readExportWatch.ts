import {
  type ExportRow,
  getText,
  parseNumberInRange,
  readLimitedText,
  readOptionalTime,
  readOptionalValue,
} from './exportCells';
import { formatIsoDateTime } from '../../domain/formatIsoDateTime';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_RATE_LIMIT_SEC_PER_DAY } from '../../domain/limits';
import type { Tolerance, Watch } from '../../domain/types';
import { parseBoolean } from '../cells/parseBoolean';

/** `row` must have a `watchId` and a `watchName`. */
export function readExportWatch(row: ExportRow, now: number): Watch {
  const createdAt = readOptionalTime(row, 'watchCreatedAt') ?? formatIsoDateTime(now);
  return {
    id: getText(row, 'watchId'),
    name: readLimitedText(row, 'watchName', MAX_NAME_LENGTH) ?? '',
    maker: readLimitedText(row, 'maker', MAX_NAME_LENGTH),
    model: readLimitedText(row, 'model', MAX_NAME_LENGTH),
    movement: readLimitedText(row, 'movement', MAX_NAME_LENGTH),
    notes: readLimitedText(row, 'watchNotes', MAX_NOTE_LENGTH),
    tolerance: readTolerance(row),
    createdAt,
    updatedAt: readOptionalTime(row, 'watchUpdatedAt') ?? createdAt,
    archived: readOptionalValue(row, 'archived', parseBoolean) ?? false,
  };
}

function readTolerance(row: ExportRow): Tolerance | null {
  const minSecPerDay = readOptionalValue(row, 'toleranceMinSecPerDay', parseRateLimit);
  const maxSecPerDay = readOptionalValue(row, 'toleranceMaxSecPerDay', parseRateLimit);
  if (minSecPerDay !== null && maxSecPerDay !== null && minSecPerDay < maxSecPerDay) {
    return { minSecPerDay, maxSecPerDay };
  }
  if (minSecPerDay !== null || maxSecPerDay !== null) {
    row.reporter.reportChanged('The tolerance needs a minimum below its maximum, and is left out.');
  }
  return null;
}

function parseRateLimit(text: string): number | null {
  return parseNumberInRange(text, -MAX_RATE_LIMIT_SEC_PER_DAY, MAX_RATE_LIMIT_SEC_PER_DAY);
}
