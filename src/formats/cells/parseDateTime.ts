import { parseMonthName } from './parseMonthName';
import { convertDayFraction, parseTimeOfDay, type TimeOfDay } from './parseTimeOfDay';
import { foldValue } from './textNormalization';
import { MS_PER_DAY, MS_PER_SECOND } from '../../domain/timeUnits';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export interface DateTimeValue {
  /** The calendar date, as the epoch ms of its midnight in UTC. */
  dateMs: number;
  time: TimeOfDay | null;
}

/** A date whose spelling does not show the order of its fields, such as 01/02/2026. */
export const UNORDERED_DATE = /^(\d{1,2})[-/. ] ?(\d{1,2})[-/. ] ?(\d{4}|\d{2})(?![\d:])/;

/** Each pattern captures three fields, in the given order. */
const ORDERED_DATES: [RegExp, DateOrder][] = [
  [/^(\d{4})[-/. 年] ?(\d{1,2}|[a-z]{3,})[-/. 月] ?(\d{1,2})(?![\d:])日?/, 'yearFirst'],
  [/^(\d{4})(\d{2})(\d{2})(?!\d)/, 'yearFirst'],
  [/^(\d{1,2})[-/. ]*([a-z]{3,})[-/., ]*(\d{4}|\d{2})(?![\d:])/, 'dayFirst'],
  [/^([a-z]{3,})[-/. ]*(\d{1,2})[-/., ]+(\d{4}|\d{2})(?![\d:])/, 'monthFirst'],
];

const CAPTURE_INDEXES: Record<DateOrder, { year: number; month: number; day: number }> = {
  dayFirst: { day: 1, month: 2, year: 3 },
  monthFirst: { month: 1, day: 2, year: 3 },
  yearFirst: { year: 1, month: 2, day: 3 },
};

const WEEKDAY = /^(?:mo|tu|we|th|fr|sa|su|di|mi|do|so)[a-z]*\.?,? /;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th|er)\b/;
const PREPOSITION = / (?:of|de|at|um) /g;
const TIME_SEPARATOR = /^(?:t|[-.,_@ ]+)/;

const MIN_YEAR = 1700;

/** As in POSIX strptime, 69 is 1969 and 68 is 2068. */
const TWO_DIGIT_YEAR_PIVOT = 69;

/** Days since SERIAL_EPOCH_MS, which is what a spreadsheet writes for an unformatted date. */
const SERIAL_DATE = /^([3-6]\d{4})(?:[.,](\d+))?$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

/** Seconds or milliseconds since 1970. */
const UNIX_TIME = /^(\d{10})\.?(\d{3})?$/;

/**
 * Reads a date with an optional time. `dateOrder` applies only to an UNORDERED_DATE. Luxon's
 * `fromFormat` would need a format for each combination of spellings, tried on every row.
 */
export function parseDateTime(cell: string, dateOrder: DateOrder): DateTimeValue | null {
  const text = foldDateText(cell);
  const unorderedMatch = UNORDERED_DATE.exec(text);
  if (unorderedMatch !== null) {
    return convertMatch(unorderedMatch, dateOrder);
  }
  for (const [pattern, order] of ORDERED_DATES) {
    const match = pattern.exec(text);
    if (match !== null) {
      return convertMatch(match, order);
    }
  }
  return parseSerialDate(text) ?? parseUnixTime(text);
}

export function isDateCell(cell: string): boolean {
  return parseInAnyOrder(cell) !== null;
}

/** Reads a cell that holds a time, with or without a date before it. */
export function parseTimeCell(cell: string): TimeOfDay | null {
  return parseTimeOfDay(cell) ?? parseInAnyOrder(cell)?.time ?? null;
}

/** Returns "13 march 2026 8:00" for "Friday, 13th of March 2026 at 8:00". */
export function foldDateText(cell: string): string {
  return foldValue(cell)
    .replace(WEEKDAY, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(PREPOSITION, ' ');
}

function parseInAnyOrder(cell: string): DateTimeValue | null {
  return parseDateTime(cell, 'dayFirst') ?? parseDateTime(cell, 'monthFirst');
}

function convertMatch(match: RegExpExecArray, order: DateOrder): DateTimeValue | null {
  const { year, month, day } = CAPTURE_INDEXES[order];
  const dateMs = convertFields(match[year], match[month], match[day]);
  const timeText = match.input.slice(match[0].length).replace(TIME_SEPARATOR, '');
  const time = parseTimeOfDay(timeText);
  return dateMs === null || (time === null && timeText !== '') ? null : { dateMs, time };
}

function convertFields(yearText: string, monthText: string, dayText: string): number | null {
  let year = Number(yearText);
  if (yearText.length === 2) {
    year += year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900;
  }
  const month = Number(monthText) || parseMonthName(monthText);
  if (year < MIN_YEAR || month === null || month > 12) {
    return null;
  }
  const day = Number(dayText);
  const dateMs = Date.UTC(year, month - 1, day);
  // Date.UTC turns 30 February into a day in March.
  return new Date(dateMs).getUTCDate() === day ? dateMs : null;
}

function parseSerialDate(text: string): DateTimeValue | null {
  const match = SERIAL_DATE.exec(text);
  if (match === null) {
    return null;
  }
  const [, dayCount, decimals = ''] = match;
  return {
    dateMs: SERIAL_EPOCH_MS + Number(dayCount) * MS_PER_DAY,
    time: decimals === '' ? null : convertDayFraction(Number(`0.${decimals}`)),
  };
}

function parseUnixTime(text: string): DateTimeValue | null {
  const match = UNIX_TIME.exec(text);
  if (match === null) {
    return null;
  }
  const [, seconds, milliseconds = '0'] = match;
  const epochMs = Number(seconds) * MS_PER_SECOND + Number(milliseconds);
  const sinceMidnightMs = epochMs % MS_PER_DAY;
  return {
    dateMs: epochMs - sinceMidnightMs,
    time: { sinceMidnightMs, hasSeconds: true, utcOffsetMinutes: 0 },
  };
}
