import { groups } from 'd3-array';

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
  /** The maker, if the watch's name alone does not tell two watches apart. */
  maker?: number;
}

const MAKER_HEADER = /^(brand|make|maker|manufacturer|marke|marque|marca)$/;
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
    maker: findMakerColumn(table, columns.watch),
  };
}

function findMakerColumn(
  { headers, rows }: Table,
  watchIndex: number | undefined,
): number | undefined {
  const makerIndex = headers.findIndex(header => MAKER_HEADER.test(foldValue(header)));
  const namedRows = rows.filter(
    row => isFilled(getCell(row, makerIndex)) && isFilled(getCell(row, watchIndex)),
  );
  const hasSharedName = groups(namedRows, row => foldValue(getCell(row, watchIndex))).some(
    ([, sameNameRows]) =>
      new Set(sameNameRows.map(row => foldValue(getCell(row, makerIndex)))).size > 1,
  );
  return hasSharedName ? makerIndex : undefined;
}

export function prependMaker(watchCell: string, makerCell: string): string {
  return isFilled(watchCell) && isFilled(makerCell)
    ? `${makerCell.trim()} ${watchCell.trim()}`
    : watchCell;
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
