import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { MINUTES_PER_HOUR } from '../domain/timeUnits';
import type { TimePickerProps } from '../services/TimePickerProps';

/** The pickers exchange a Date. In UTC, every time of day exists and Hermes' cached zone is unused. */
const PICKER_TIME_ZONE = 'UTC';

function createPickerDate(minuteOfDay: number): Date {
  // Any day but 1970-01-01: the iOS picker reads timestamp 0 as an unset date.
  return new Date(Date.UTC(2000, 0, 1, 0, minuteOfDay));
}

function getMinuteOfDay(pickerDate: Date): number {
  return pickerDate.getUTCHours() * MINUTES_PER_HOUR + pickerDate.getUTCMinutes();
}

/** Uses the imperative API: the library's component resets its dialog when a callback changes. */
function DialogTimePicker({ minuteOfDay, use24h, onChange, onClose }: TimePickerProps): null {
  const handleClose = useEffectEvent(onClose);
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: createPickerDate(minuteOfDay),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: use24h,
      onValueChange: (_event, date) => {
        handleClose();
        handleChange(getMinuteOfDay(date));
      },
      onDismiss: () => handleClose(),
      onError: () => handleClose(),
    });
    return () => void DateTimePickerAndroid.dismiss('time');
  }, [minuteOfDay, use24h]);

  return null;
}

function InlineTimePicker({ minuteOfDay, use24h, onChange }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={createPickerDate(minuteOfDay)}
      timeZoneName={PICKER_TIME_ZONE}
      // UIDatePicker has no 12/24 h property: its locale decides.
      locale={use24h ? 'en-GB' : 'en-US'}
      onValueChange={(_event, date) => onChange(getMinuteOfDay(date))}
      style={styles.inlinePicker}
    />
  );
}

export const TimePicker = Platform.OS === 'android' ? DialogTimePicker : InlineTimePicker;

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
