import { createResetMarkReader, type ResetMark } from './createResetMarkReader';
import { readOffsetCell, readWatchTimeCell } from './offsetReaders';
import {
  appendDayPeriod,
  prependMaker,
  prependSign,
  type QualifierColumns,
} from './qualifierColumns';
import { findHeaderUtcOffset, readDateTimeCells } from './readDateTimeCells';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/limits';
import { quoteCell } from '../cells/cellMessages';
import { createOffsetParser } from '../cells/createOffsetParser';
import { limitText } from '../cells/limitText';
import type { DateOrder } from '../cells/parseDateTime';
import { readPosition } from '../cells/readPosition';
import { cleanText } from '../cells/textNormalization';
import { createRowReporter, type RowReporter } from '../createRowReporter';
import type { ForeignRow } from '../foreignHistories';
import type { ImportContext, ImportOptions, RowNotice } from '../importTypes';
import type { Table } from '../table/parseTable';
import { getCell, isFilled } from '../table/tableColumns';

const DITTO_MARK = /^["“”〃]$/;

export interface SpreadsheetRow extends Omit<ForeignRow, 'offsetMs'>, ResetMark {
  watchName: string;
  /** Null if it is unreadable. The row is then no measurement, but its reset mark still counts. */
  offsetMs: number | null;
  hasTime: boolean;
}

export type MeasuredRow = SpreadsheetRow & ForeignRow;

/** Returns the rows that have a readable date, in the file's order, and appends to `notices`. */
export function readSpreadsheetRows(
  { headers, rows }: Table,
  options: ImportOptions & { dateOrder: DateOrder; qualifiers: QualifierColumns },
  context: ImportContext,
  notices: RowNotice[],
): SpreadsheetRow[] {
  const { columns, dateOrder, isSignReversed, qualifiers } = options;
  const headerRow = { cells: headers };
  const headerUtcOffsetMinutes =
    findHeaderUtcOffset(getCell(headerRow, columns.time)) ??
    findHeaderUtcOffset(getCell(headerRow, columns.date));
  const parseOffset = createOffsetParser(
    getCell(headerRow, columns.offset),
    rows.map(row => getCell(row, columns.offset)),
  );
  const readResetMark = createResetMarkReader(getCell(headerRow, columns.reset));
  let watchName = options.watchName.trim();
  let dateCell = '';

  return rows.flatMap(row => {
    const reporter = createRowReporter(notices, row.lineNumber);
    if (columns.watch !== undefined) {
      const watchCell = prependMaker(getCell(row, columns.watch), getCell(row, qualifiers.maker));
      watchName = readWatchName(watchCell, watchName, reporter);
    }
    if (watchName === '') {
      reporter.reportSkipped('The watch is missing.');
      return [];
    }
    const timeCell = appendDayPeriod(
      getCell(row, columns.time),
      getCell(row, qualifiers.dayPeriod),
    );
    dateCell = fillDateCell(getCell(row, columns.date), timeCell, dateCell, reporter);
    const reference = readDateTimeCells(
      { date: dateCell, time: timeCell },
      { dateOrder, headerUtcOffsetMinutes },
      context,
      reporter,
    );
    if (reference === null) {
      return [];
    }
    const offsetCell = prependSign(getCell(row, columns.offset), getCell(row, qualifiers.sign));
    const offsetMs =
      columns.watchTime === undefined
        ? readOffsetCell(offsetCell, parseOffset, reporter)
        : readWatchTimeCell(getCell(row, columns.watchTime), reference.time, reporter);
    return {
      lineNumber: row.lineNumber,
      watchName,
      referenceAt: reference.referenceAt,
      offsetMs: offsetMs !== null && isSignReversed ? -offsetMs : offsetMs,
      position: readPosition(getCell(row, columns.position), reporter),
      note: limitText(cleanText(getCell(row, columns.note)), MAX_NOTE_LENGTH, 'note', reporter),
      hasTime: reference.time !== null,
      ...readResetMark(getCell(row, columns.reset), reporter),
    };
  });
}

/** A spreadsheet writes the value of merged cells only in their first row. */
function readWatchName(cell: string, previousName: string, reporter: RowReporter): string {
  const name = limitText(cleanText(cell), MAX_NAME_LENGTH, 'watch name', reporter);
  if (name === null) {
    reporter.reportChanged(`The watch is missing, so this row goes to ${quoteCell(previousName)}.`);
  }
  return name === null || DITTO_MARK.test(name) ? previousName : name;
}

/** A log with several times a day often has the date only in the day's first row. */
function fillDateCell(
  dateCell: string,
  timeCell: string,
  previousDateCell: string,
  reporter: RowReporter,
): string {
  if (isFilled(dateCell) || !isFilled(timeCell)) {
    return dateCell;
  }
  reporter.reportChanged(`The date is missing, so ${quoteCell(previousDateCell)} is used.`);
  return previousDateCell;
}
