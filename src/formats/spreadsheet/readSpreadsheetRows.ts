import { readOffsetCell, readWatchTimeCell } from './offsetReaders';
import { findHeaderUtcOffset, readReferenceTime } from './readReferenceTime';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/limits';
import { quoteCell } from '../cells/cellMessages';
import { createOffsetParser } from '../cells/createOffsetParser';
import { limitText } from '../cells/limitText';
import { parseBoolean } from '../cells/parseBoolean';
import type { DateOrder } from '../cells/parseDateTime';
import { readPosition } from '../cells/readPosition';
import { cleanText, foldKeyword } from '../cells/textNormalization';
import { createRowReporter, type RowReporter } from '../createRowReporter';
import type { ForeignRow } from '../foreignHistories';
import type { ImportContext, ImportOptions, RowNotice } from '../importTypes';
import type { Table } from '../table/parseTable';
import { getCell } from '../table/tableColumns';

const RESET_KEYWORDS = ['reset', 'set', 'new', 'newrun', 'start'];

export interface SpreadsheetRow extends Omit<ForeignRow, 'offsetMs'> {
  watchName: string;
  /** Null if it is unreadable. The row is then no measurement, but its reset mark still counts. */
  offsetMs: number | null;
  hasTime: boolean;
  isReset: boolean;
}

/** Returns the rows that have a readable date, in the file's order, and appends to `notices`. */
export function readSpreadsheetRows(
  { headers, rows }: Table,
  options: ImportOptions & { dateOrder: DateOrder },
  context: ImportContext,
  notices: RowNotice[],
): SpreadsheetRow[] {
  const { columns, dateOrder, isSignReversed } = options;
  const headerRow = { cells: headers };
  const headerUtcOffsetMinutes =
    findHeaderUtcOffset(getCell(headerRow, columns.time)) ??
    findHeaderUtcOffset(getCell(headerRow, columns.date));
  const parseOffset = createOffsetParser(
    getCell(headerRow, columns.offset),
    rows.map(row => getCell(row, columns.offset)),
  );
  let watchName = options.watchName.trim();

  return rows.flatMap(row => {
    const reporter = createRowReporter(notices, row.lineNumber);
    if (columns.watch !== undefined) {
      watchName = readWatchName(getCell(row, columns.watch), watchName, reporter);
    }
    if (watchName === '') {
      reporter.reportSkipped('The watch is missing.');
      return [];
    }
    const reference = readReferenceTime(
      { date: getCell(row, columns.date), time: getCell(row, columns.time) },
      { dateOrder, headerUtcOffsetMinutes },
      context,
      reporter,
    );
    if (reference === null) {
      return [];
    }
    const offsetMs =
      columns.watchTime === undefined
        ? readOffsetCell(getCell(row, columns.offset), parseOffset, reporter)
        : readWatchTimeCell(getCell(row, columns.watchTime), reference.time, reporter);
    return {
      lineNumber: row.lineNumber,
      watchName,
      referenceAt: reference.referenceAt,
      offsetMs: offsetMs !== null && isSignReversed ? -offsetMs : offsetMs,
      position: readPosition(getCell(row, columns.position), reporter),
      note: limitText(cleanText(getCell(row, columns.note)), MAX_NOTE_LENGTH, 'note', reporter),
      hasTime: reference.time !== null,
      isReset: readResetMark(getCell(row, columns.reset), reporter),
    };
  });
}

/** A spreadsheet writes the value of merged cells only in their first row. */
function readWatchName(cell: string, previousName: string, reporter: RowReporter): string {
  const name = limitText(cleanText(cell), MAX_NAME_LENGTH, 'watch name', reporter);
  if (name === null) {
    reporter.reportChanged(`The watch is missing, so this row goes to ${quoteCell(previousName)}.`);
  }
  return name ?? previousName;
}

function readResetMark(cell: string, { reportChanged }: RowReporter): boolean {
  const isReset = parseBoolean(cell);
  if (isReset === null && !RESET_KEYWORDS.includes(foldKeyword(cell))) {
    reportChanged(`${quoteCell(cell)} is taken as a reset, so a new run starts here.`);
  }
  return isReset ?? true;
}
