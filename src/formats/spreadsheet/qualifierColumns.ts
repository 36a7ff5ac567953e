import type { ColumnMapping } from './columnMapping';
import { parseTimeCell } from '../cells/parseDateTime';
import { foldValue } from '../cells/textNormalization';
import type { Table } from '../table/parseTable';
import { getCell, isFilled } from '../table/tableColumns';

/** The indexes of the unmapped columns that hold a part of the value in a mapped one. */
export interface QualifierColumns {
  /** AM or PM of the time. */
  dayPeriod?: number;
  /** The sign of an unsigned offset, since Excel cannot show a negative duration. */
  sign?: number;
}

const DAY_PERIOD = /^[ap]\.? ?m\.?$/;
const NEGATIVE_SIGN = /^(-|slow|behind)$/;

/** A dash is missing here because it also stands for an empty cell. */
const SIGN_COLUMN_TEXT = /^(\+|fast|ahead|slow|behind|\+\/-|sign)$/;
const SIGNED_OFFSET = /^[-+(]|slow|behind/;

export function findQualifierColumns(table: Table, columns: ColumnMapping): QualifierColumns {
  const hasCell = (index: number | undefined, pattern: RegExp): boolean =>
    table.rows.some(row => pattern.test(foldValue(getCell(row, index))));

  function findAdjacentColumn(
    mappedIndex: number | undefined,
    pattern: RegExp,
  ): number | undefined {
    return (mappedIndex === undefined ? [] : [mappedIndex + 1, mappedIndex - 1])
      .filter(index => index in table.headers && !Object.values(columns).includes(index))
      .filter(index => !hasCell(index, /[1-9]/))
      .find(index => pattern.test(foldValue(table.headers[index])) || hasCell(index, pattern));
  }

  const signIndex = findAdjacentColumn(columns.offset, SIGN_COLUMN_TEXT);
  return {
    dayPeriod: findAdjacentColumn(columns.time, DAY_PERIOD),
    sign: signIndex === undefined || hasCell(columns.offset, SIGNED_OFFSET) ? undefined : signIndex,
  };
}

/** Returns `timeCell` unchanged if it cannot take the day period, as "19:00" cannot. */
export function appendDayPeriod(timeCell: string, dayPeriodCell: string): string {
  const text = `${timeCell} ${dayPeriodCell}`;
  return isFilled(dayPeriodCell) && parseTimeCell(text) !== null ? text : timeCell;
}

export function prependSign(offsetCell: string, signCell: string): string {
  return isFilled(offsetCell) && NEGATIVE_SIGN.test(foldValue(signCell))
    ? `-${offsetCell}`
    : offsetCell;
}
