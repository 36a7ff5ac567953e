import type { ReactNode } from 'react';

import { formatClockTime } from '../src/domain/formatClockTime';
import { MS_PER_MINUTE } from '../src/domain/timeUnits';
import type { TimePickerProps } from '../src/services/TimePickerProps';

export function PreviewTimePicker({ minuteOfDay, onChange }: TimePickerProps): ReactNode {
  return (
    <input
      type="time"
      aria-label="Time"
      defaultValue={formatClockTime(minuteOfDay * MS_PER_MINUTE, {
        utcOffsetMinutes: 0,
        use24h: true,
        precision: 'minutes',
      })}
      onChange={({ target }) => {
        if (target.value !== '') {
          onChange(target.valueAsNumber / MS_PER_MINUTE);
        }
      }}
    />
  );
}
