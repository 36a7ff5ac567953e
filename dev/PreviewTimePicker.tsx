import type { ReactNode } from 'react';

import { formatMinuteOfDay } from '../src/domain/formatClockTime';
import { MS_PER_MINUTE } from '../src/domain/timeUnits';
import type { TimePickerProps } from '../src/services/TimePickerProps';

export function PreviewTimePicker({ minuteOfDay, onChange }: TimePickerProps): ReactNode {
  return (
    <input
      type="time"
      aria-label="Time"
      defaultValue={formatMinuteOfDay(minuteOfDay, true)}
      onChange={({ target }) => {
        if (target.value !== '') {
          onChange(target.valueAsNumber / MS_PER_MINUTE);
        }
      }}
    />
  );
}
