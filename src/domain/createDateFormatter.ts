import { formatClockTime } from './formatClockTime';
import { MS_PER_DAY } from './timeUnits';
import { getLocalDayIndex, getUtcOffsetMinutes } from './timeZones';

export interface DateFormatterOptions {
  languageTag: string;
  timeZone: string;
  use24h: boolean;
  /** Today, as `getLocalDayIndex` returns it. */
  todayIndex: number;
}

export interface DateFormatter {
  timeZone: string;
  /** Returns "29 Dec", with the year if the date is not recent. */
  formatDate: (epochMs: number) => string;
  /** Returns "29 Dec 2026". */
  formatDateWithYear: (epochMs: number) => string;
  /** Returns "Thursday 7 January". */
  formatLongDate: (epochMs: number) => string;
  /** Returns "08:02". */
  formatTime: (epochMs: number) => string;
  /** Returns "Today 08:02", "Yesterday 17:38" or "5 Jan 08:02". */
  formatDateTime: (epochMs: number) => string;
}

/** Up to this age, a date is unambiguous without its year. */
const MAX_RECENT_AGE_DAYS = 180;

const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
} as const;

/** Constructing an Intl.DateTimeFormat costs far more than using one. */
const intlFormats = new Map<string, Intl.DateTimeFormat>();

export function createDateFormatter({
  languageTag,
  timeZone,
  use24h,
  todayIndex,
}: DateFormatterOptions): DateFormatter {
  function formatInStyle(epochMs: number, style: keyof typeof DATE_STYLES): string {
    const key = `${languageTag} ${timeZone} ${style}`;
    const intlFormat =
      intlFormats.get(key) ??
      new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone });
    intlFormats.set(key, intlFormat);
    return intlFormat.format(epochMs);
  }

  function formatDate(epochMs: number): string {
    const isRecent = Math.abs(todayIndex - epochMs / MS_PER_DAY) <= MAX_RECENT_AGE_DAYS;
    return formatInStyle(epochMs, isRecent ? 'short' : 'withYear');
  }

  function formatRelativeDate(epochMs: number): string {
    switch (todayIndex - getLocalDayIndex(epochMs, timeZone)) {
      case 0:
        return 'Today';
      case 1:
        return 'Yesterday';
      default:
        return formatDate(epochMs);
    }
  }

  function formatTime(epochMs: number): string {
    const utcOffsetMinutes = getUtcOffsetMinutes(epochMs, timeZone);
    return formatClockTime(epochMs, { utcOffsetMinutes, use24h, precision: 'minutes' });
  }

  return {
    timeZone,
    formatDate,
    formatDateWithYear: epochMs => formatInStyle(epochMs, 'withYear'),
    formatLongDate: epochMs => formatInStyle(epochMs, 'long'),
    formatTime,
    formatDateTime: epochMs => `${formatRelativeDate(epochMs)} ${formatTime(epochMs)}`,
  };
}
