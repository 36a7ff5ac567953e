import { MINUTES_PER_HOUR, MS_PER_MINUTE } from './timeUnits';

export interface ClockTimeFormat {
  utcOffsetMinutes: number;
  use24h: boolean;
  precision: 'minutes' | 'seconds' | 'tenths';
}

export interface ClockTimeParts {
  digits: string;
  /** Null on a 24-hour clock. */
  dayPeriod: 'AM' | 'PM' | null;
}

/** Truncates `epochMs` to `precision`, as a clock does. */
export function formatClockTimeParts(
  epochMs: number,
  { utcOffsetMinutes, use24h, precision }: ClockTimeFormat,
): ClockTimeParts {
  const localTime = new Date(epochMs + utcOffsetMinutes * MS_PER_MINUTE);
  const hour = localTime.getUTCHours();
  let digits = `${use24h ? padDigits(hour) : hour % 12 || 12}:${padDigits(localTime.getUTCMinutes())}`;
  if (precision !== 'minutes') {
    digits += `:${padDigits(localTime.getUTCSeconds())}`;
  }
  if (precision === 'tenths') {
    digits += `.${Math.floor(localTime.getUTCMilliseconds() / 100)}`;
  }
  const dayPeriod = hour < 12 ? 'AM' : 'PM';
  return { digits, dayPeriod: use24h ? null : dayPeriod };
}

export function formatClockTime(epochMs: number, format: ClockTimeFormat): string {
  const { digits, dayPeriod } = formatClockTimeParts(epochMs, format);
  return dayPeriod === null ? digits : `${digits} ${dayPeriod}`;
}

export function formatMinuteOfDay(minuteOfDay: number, use24h: boolean): string {
  return formatClockTime(minuteOfDay * MS_PER_MINUTE, {
    utcOffsetMinutes: 0,
    use24h,
    precision: 'minutes',
  });
}

/** Returns "UTC+5:45" or "UTC−8". */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  const hours = Math.floor(Math.abs(utcOffsetMinutes) / MINUTES_PER_HOUR);
  const minutes = Math.abs(utcOffsetMinutes) % MINUTES_PER_HOUR;
  return `UTC${utcOffsetMinutes < 0 ? '−' : '+'}${hours}${minutes === 0 ? '' : `:${padDigits(minutes)}`}`;
}

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}
