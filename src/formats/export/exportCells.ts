import type { ExportColumn } from './exportColumns';
import { unescapeText } from './textEscaping';
import { formatIsoDateTime } from '../../domain/formatIsoDateTime';
import { MS_PER_MINUTE } from '../../domain/timeUnits';
import type { IsoDateTime } from '../../domain/types';
import { quoteCell } from '../cells/cellMessages';
import { limitText } from '../cells/limitText';
import { type DateOrder, parseDateTime } from '../cells/parseDateTime';
import { foldValue } from '../cells/textNormalization';
import type { RowReporter } from '../createRowReporter';
import { getCell } from '../table/tableColumns';

/** One row of an export, with what is needed to read its cells. */
export interface ExportRow {
  cells: readonly string[];
  columnIndexes: ReadonlyMap<ExportColumn, number>;
  dateOrder: DateOrder;
  reporter: RowReporter;
}

const EXACT_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

/** Returns whether `text` is a time as the export writes it, which no spreadsheet has rounded. */
export function isExactTime(text: string): boolean {
  return EXACT_TIME.test(text);
}

export function getText(row: ExportRow, column: ExportColumn): string {
  return unescapeText(getCell(row, row.columnIndexes.get(column)));
}

export function readLimitedText(
  row: ExportRow,
  column: ExportColumn,
  maxLength: number,
): string | null {
  return limitText(getText(row, column), maxLength, column, row.reporter);
}

/** Returns null for an empty cell, and for one that `parseText` rejects, which is reported. */
export function readOptionalValue<Value>(
  row: ExportRow,
  column: ExportColumn,
  parseText: (text: string) => Value | null,
): Value | null {
  const text = getText(row, column);
  if (text === '') {
    return null;
  }
  const value = parseText(text);
  if (value === null) {
    row.reporter.reportChanged(`The ${column} ${quoteCell(text)} can't be read, and is left out.`);
  }
  return value;
}

export function readOptionalTime(row: ExportRow, column: ExportColumn): IsoDateTime | null {
  const epochMs = readOptionalValue(row, column, text => parseTime(text, row.dateOrder));
  return epochMs === null ? null : formatIsoDateTime(epochMs);
}

/** Returns epoch ms. A time that a spreadsheet has written without its zone is still in UTC. */
export function parseTime(text: string, dateOrder: DateOrder): number | null {
  if (isExactTime(text)) {
    const epochMs = Date.parse(text);
    return Number.isNaN(epochMs) ? null : epochMs;
  }
  const value = parseDateTime(text, dateOrder);
  if (value === null || value.time === null) {
    return null;
  }
  const { sinceMidnightMs, utcOffsetMinutes } = value.time;
  return value.dateMs + sinceMidnightMs - (utcOffsetMinutes ?? 0) * MS_PER_MINUTE;
}

/** Reads a number with a decimal point or comma. Returns null unless it is from `min` to `max`. */
export function parseNumberInRange(text: string, min: number, max: number): number | null {
  const value = text === '' ? NaN : Number(foldValue(text).replace(',', '.'));
  return Number.isFinite(value) && value >= min && value <= max ? value : null;
}
