import { DateTime, IANAZone } from 'luxon';

import { MS_PER_DAY, MS_PER_MINUTE } from './timeUnits';

// Every function takes its zone as a parameter, because Hermes caches the device's zone and Date's
// local methods are stale after travel. A "local time" is a wall-clock date and time, encoded as
// the epoch ms at which a clock in UTC would show it.

/** Keyed by zone and UTC day. A lookup goes through Intl, which is slow in Hermes. */
const midnightUtcOffsets = new Map<string, number>();

/** Returns the UTC offset of the IANA zone `timeZone` at `epochMs`. East of UTC is positive. */
export function getUtcOffsetMinutes(epochMs: number, timeZone: string): number {
  const dayIndex = Math.floor(epochMs / MS_PER_DAY);
  const utcOffsetMinutes = getMidnightUtcOffset(dayIndex, timeZone);
  const hasTransition = utcOffsetMinutes !== getMidnightUtcOffset(dayIndex + 1, timeZone);
  return hasTransition ? IANAZone.create(timeZone).offset(epochMs) : utcOffsetMinutes;
}

export function convertToLocalTime(epochMs: number, timeZone: string): number {
  return epochMs + getUtcOffsetMinutes(epochMs, timeZone) * MS_PER_MINUTE;
}

/** A time that a clock change skips moves forward, and a repeated one is its first occurrence. */
export function convertFromLocalTime(localTimeMs: number, timeZone: string): number {
  const utcOffsetMinutes = getUtcOffsetMinutes(localTimeMs - MS_PER_DAY, timeZone);
  if (utcOffsetMinutes === getUtcOffsetMinutes(localTimeMs + MS_PER_DAY, timeZone)) {
    return localTimeMs - utcOffsetMinutes * MS_PER_MINUTE;
  }
  const occurrences = DateTime.fromMillis(localTimeMs, { zone: 'utc' })
    .setZone(timeZone, { keepLocalTime: true })
    .getPossibleOffsets();
  return Math.min(...occurrences.map(occurrence => occurrence.toMillis()));
}

/** Returns the calendar day of `epochMs` in `timeZone`, in days since 1 January 1970. */
export function getLocalDayIndex(epochMs: number, timeZone: string): number {
  return Math.floor(convertToLocalTime(epochMs, timeZone) / MS_PER_DAY);
}

/** Returns the first instant after `epochMs` at which the time in `timeZone` is `minuteOfDay`. */
export function findNextTimeOfDay(epochMs: number, minuteOfDay: number, timeZone: string): number {
  const localTimeMs =
    getLocalDayIndex(epochMs, timeZone) * MS_PER_DAY + minuteOfDay * MS_PER_MINUTE;
  const todayAt = convertFromLocalTime(localTimeMs, timeZone);
  return todayAt > epochMs ? todayAt : convertFromLocalTime(localTimeMs + MS_PER_DAY, timeZone);
}

function getMidnightUtcOffset(dayIndex: number, timeZone: string): number {
  const key = `${timeZone} ${dayIndex}`;
  let utcOffsetMinutes = midnightUtcOffsets.get(key);
  if (utcOffsetMinutes === undefined) {
    utcOffsetMinutes = IANAZone.create(timeZone).offset(dayIndex * MS_PER_DAY);
    midnightUtcOffsets.set(key, utcOffsetMinutes);
  }
  return utcOffsetMinutes;
}
