import { foldValue } from './textNormalization';
import {
  MINUTES_PER_HOUR,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from '../../domain/timeUnits';

export interface TimeOfDay {
  sinceMidnightMs: number;
  hasSeconds: boolean;
  /** Null if the cell states no zone. */
  utcOffsetMinutes: number | null;
}

const CLOCK = /(\d{1,2})(?:[:.h]([0-5]\d)(?:[:.]([0-5]\d(?:[.,]\d+)?))?)?/;
const DAY_PERIOD = / ?(?:([ap])\.? ?m\.?|uhr|h)?/;

/** Captures the hour, minute, second, day period and zone. */
const TIME = new RegExp(`^${CLOCK.source}${DAY_PERIOD.source} ?(.*)$`);

const ZONE = /^(?:z|utc|gmt)?(?:([+-])(0?\d|1[0-4])(?::?([0-5]\d))?)?$/;

/** A time as a spreadsheet stores it. With two decimals it could also be hours and minutes. */
const DAY_FRACTION = /^0[.,](\d+)$/;

/** Reads "20:00", "8:00:05.5 PM", "8 pm", "20.00", "20h00" and "20:00:00+01:00". */
export function parseTimeOfDay(cell: string): TimeOfDay | null {
  const text = foldValue(cell);
  const decimals = DAY_FRACTION.exec(text)?.[1];
  if (decimals !== undefined) {
    return decimals.length === 2 ? null : convertDayFraction(Number(`0.${decimals}`));
  }
  const match = TIME.exec(text);
  if (match === null) {
    return null;
  }
  const [, hourText, minuteText = '', secondText = '', dayPeriod = '', zoneText] = match;
  const hour = convertTo24Hours(Number(hourText), dayPeriod);
  const utcOffsetMinutes = zoneText === '' ? null : parseUtcOffset(zoneText);
  const isBareNumber = minuteText === '' && dayPeriod === '';
  if (hour === null || isBareNumber || (zoneText !== '' && utcOffsetMinutes === null)) {
    return null;
  }
  const secondMs = Math.round(Number(secondText.replace(',', '.')) * MS_PER_SECOND);
  return {
    sinceMidnightMs: hour * MS_PER_HOUR + Number(minuteText) * MS_PER_MINUTE + secondMs,
    hasSeconds: secondText !== '',
    utcOffsetMinutes,
  };
}

/** Reads "z", "utc", "+01:00" and "gmt-5" as minutes east of UTC. */
export function parseUtcOffset(text: string): number | null {
  const match = ZONE.exec(text);
  if (match === null) {
    return null;
  }
  const [, sign, hours = '0', minutes = '0'] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * MINUTES_PER_HOUR + Number(minutes));
}

/** Rounds to the second, because a spreadsheet writes a fraction with few digits. */
export function convertDayFraction(dayFraction: number): TimeOfDay {
  const sinceMidnightMs = Math.round((dayFraction * MS_PER_DAY) / MS_PER_SECOND) * MS_PER_SECOND;
  return { sinceMidnightMs, hasSeconds: true, utcOffsetMinutes: null };
}

function convertTo24Hours(hour: number, dayPeriod: string): number | null {
  if (dayPeriod === '') {
    return hour < 24 ? hour : null;
  }
  return hour <= 12 ? (hour % 12) + (dayPeriod === 'p' ? 12 : 0) : null;
}
