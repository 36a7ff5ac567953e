import { MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/timeUnits';
import { convertFromLocalTime } from '../../domain/timeZones';
import { describeUnreadableCell, quoteCell } from '../cells/cellMessages';
import { type DateOrder, isDateCell, parseDateTime, parseTimeCell } from '../cells/parseDateTime';
import { parseUtcOffset, type TimeOfDay } from '../cells/parseTimeOfDay';
import { foldText } from '../cells/textNormalization';
import type { RowReporter } from '../createRowReporter';
import type { ImportContext } from '../importTypes';
import { findDateProblem } from '../rangeChecks';
import { isFilled } from '../table/tableColumns';

/** The time of a row that has only a date. It keeps that date in most other time zones. */
const NOON_MS = 12 * MS_PER_HOUR;

export interface RowDateTime {
  referenceAt: number;
  /** Null if the row has only a date. */
  time: TimeOfDay | null;
}

export interface DateFormat {
  dateOrder: DateOrder;
  /** The zone that the headers state. */
  headerUtcOffsetMinutes: number | null;
}

/** Reads the zone in a header such as "Time (UTC)" or "Date, GMT+1". */
export function findHeaderUtcOffset(header: string): number | null {
  const zoneText = /(?:^|[^a-z])((?:utc|gmt)(?:[+-][\d:]+)?)/.exec(foldText(header))?.[1];
  return zoneText === undefined ? null : parseUtcOffset(zoneText);
}

export function readDateTimeCells(
  cells: { date: string; time: string },
  { dateOrder, headerUtcOffsetMinutes }: DateFormat,
  { timeZone, now }: ImportContext,
  { reportSkipped }: RowReporter,
): RowDateTime | null {
  const date = parseDateTime(cells.date, dateOrder);
  if (date === null) {
    return reportSkipped(describeUnreadableDate(cells.date));
  }
  const time = isFilled(cells.time) ? parseTimeCell(cells.time) : date.time;
  if (time === null && isFilled(cells.time)) {
    return reportSkipped(describeUnreadableCell('time', cells.time, '08:00:00'));
  }
  const localTimeMs = date.dateMs + (time?.sinceMidnightMs ?? NOON_MS);
  const utcOffsetMinutes = time?.utcOffsetMinutes ?? headerUtcOffsetMinutes;
  const referenceAt =
    utcOffsetMinutes === null
      ? Math.round(convertFromLocalTime(localTimeMs, timeZone))
      : localTimeMs - utcOffsetMinutes * MS_PER_MINUTE;
  const problem = findDateProblem(referenceAt, now);
  return problem === null ? { referenceAt, time } : reportSkipped(problem);
}

function describeUnreadableDate(cell: string): string {
  const isYearMissing = isDateCell(`${cell} 2000`);
  return isYearMissing
    ? `The date ${quoteCell(cell)} has no year. Show years in your spreadsheet, then save it again.`
    : describeUnreadableCell('date', cell, '2026-03-13 08:00');
}
