import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ClockDigits, type ClockDigitsProps } from './ClockDigits';
import { useDateFormatter } from './DateFormatterContext';
import { getUtcOffsetMinutes } from '../domain/timeZones';
import { useReferenceTick } from '../time/useReferenceTick';

const TICK_PERIODS_MS = { seconds: 1000, tenths: 100 };

interface ReferenceTimeProps extends Pick<ClockDigitsProps, 'fontSize' | 'fontWeight'> {
  precision: keyof typeof TICK_PERIODS_MS;
}

/** The ticking reference time in the phone's zone. A tick re-renders only this component. */
export function ReferenceTime(props: ReferenceTimeProps): ReactNode {
  const { timeZone } = useDateFormatter();
  const time = useReferenceTick(TICK_PERIODS_MS[props.precision], useIsFocused());
  return (
    <ClockDigits epochMs={time} utcOffsetMinutes={getUtcOffsetMinutes(time, timeZone)} {...props} />
  );
}
