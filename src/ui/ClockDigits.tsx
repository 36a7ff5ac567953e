import type { ReactNode } from 'react';

import { Text } from './Text';
import { type ClockTimeFormat, formatClockTimeParts } from '../domain/formatClockTime';
import { useSettings } from '../queries/useSettings';

/** On a 12-hour clock the digits shrink, so that they take the same width with "AM" or "PM". */
const TWELVE_HOUR_SCALE = 0.86;
const DAY_PERIOD_SCALE = 0.36;

export interface ClockDigitsProps extends Omit<ClockTimeFormat, 'use24h'> {
  epochMs: number;
  /** Chosen to fit the available width, so the system's text size does not apply. */
  fontSize: number;
  fontWeight?: '500' | '600' | '700';
}

export function ClockDigits({
  epochMs,
  fontSize,
  fontWeight = '600',
  ...format
}: ClockDigitsProps): ReactNode {
  const { use24h } = useSettings();
  const { digits, dayPeriod } = formatClockTimeParts(epochMs, { ...format, use24h });
  return (
    <Text
      align="center"
      allowFontScaling={false}
      style={{ fontSize: use24h ? fontSize : fontSize * TWELVE_HOUR_SCALE, fontWeight }}
    >
      {digits}
      {dayPeriod !== null && (
        <Text
          allowFontScaling={false}
          style={{ fontSize: fontSize * DAY_PERIOD_SCALE, fontWeight }}
        >
          {` ${dayPeriod}`}
        </Text>
      )}
    </Text>
  );
}
