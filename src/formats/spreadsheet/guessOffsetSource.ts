import type { ColumnMapping } from './columnMapping';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../domain/timeUnits';
import { createOffsetParser } from '../cells/createOffsetParser';
import { isDateCell, parseTimeCell } from '../cells/parseDateTime';
import { foldHeader } from '../cells/textNormalization';
import type { Table } from '../table/parseTable';
import { getCell, isFilled, listSampleCells, SAMPLE_SIZE } from '../table/tableColumns';

/** A spreadsheet saves a result rounded as it displays it. */
const ROUNDING_TOLERANCE_MS = 150;

const MINUTES_HEADER = /\bmin(ute)?s?$/;
const SECONDS_HEADER = /\b(s|sec(ond)?s?)$/;

/** Decides by their values between the offset and the watch time that the headers gave `columns`. */
export function guessOffsetSource(
  table: Table,
  columns: ColumnMapping,
): Pick<ColumnMapping, 'offset' | 'watchTime'> {
  const { offset, watchTime } = columns;
  if (offset === undefined || isSplitByUnit(table, offset)) {
    return { watchTime };
  }
  const sample = selectByteSample(table, columns);
  const totalOffset = findRunningTotal(sample, offset) ?? offset;
  if (watchTime === undefined || !hasSeconds(table, watchTime)) {
    return { offset: totalOffset };
  }
  // A watch time leaves no doubt about the sign. But if the reference time has no seconds and the
  // offsets disagree, the spreadsheet may have hidden them, so the user is asked.
  const isReliable =
    hasSeconds(table, columns.time ?? columns.date) ||
    haveSameSeconds(sample, watchTime, totalOffset);
  return isReliable ? { watchTime } : {};
}

function hasSeconds(table: Table, columnIndex: number | undefined): boolean {
  return (
    columnIndex !== undefined &&
    listSampleCells(table, columnIndex).some(cell => parseTimeCell(cell)?.hasSeconds)
  );
}

/** Returns the first rows, without summary rows and rows that are not filled in yet. */
function selectByteSample(table: Table, { date, offset }: ColumnMapping): Table {
  const rows = table.rows
    .slice(0, SAMPLE_SIZE)
    .filter(row => isDateCell(getCell(row, date)) && isFilled(getCell(row, offset)));
  return { ...table, rows };
}

/** With minutes in one column and seconds in the next, neither is the offset. */
function isSplitByUnit({ headers }: Table, offsetIndex: number): boolean {
  return [offsetIndex - 1, offsetIndex].some(
    index =>
      MINUTES_HEADER.test(foldHeader(headers[index] ?? '')) &&
      SECONDS_HEADER.test(foldHeader(headers[index + 1] ?? '')),
  );
}

/** Returns the column that sums the one at `gainIndex`, which then holds gains and not offsets. */
function findRunningTotal(table: Table, gainIndex: number): number | undefined {
  const gainsMs = listOffsetsMs(table, gainIndex).slice(1);
  // Constant gains prove nothing: a count of days is the running total of a column of ones.
  if (new Set(gainsMs).size < 2) {
    return undefined;
  }
  return [...table.headers.keys()].find(columnIndex => {
    const totalsMs = listOffsetsMs(table, columnIndex);
    return gainsMs.every(
      (gainMs, index) =>
        Math.abs(totalsMs[index] + gainMs - totalsMs[index + 1]) <= ROUNDING_TOLERANCE_MS,
    );
  });
}

/** Returns whether each watch time is a whole minute plus or minus the offset in its row. */
function haveSameSeconds(table: Table, watchTimeIndex: number, offsetIndex: number): boolean {
  return listOffsetsMs(table, offsetIndex).every((offsetMs, rowIndex) => {
    const time = parseTimeCell(getCell(table.rows[rowIndex], watchTimeIndex));
    return (
      time === null ||
      [offsetMs, -offsetMs].some(
        signedMs => Math.abs(time.sinceMidnightMs - signedMs) % MS_PER_MINUTE < MS_PER_SECOND,
      )
    );
  });
}

/** Returns a value for each row. As in a spreadsheet's sum, text counts as 0. */
function listOffsetsMs({ headers, rows }: Table, columnIndex: number): number[] {
  const cells = rows.map(row => getCell(row, columnIndex));
  const parseOffset = createOffsetParser(headers[columnIndex], cells);
  return cells.map(parseOffset).map(offsetMs => (typeof offsetMs === 'number' ? offsetMs : 0));
}
