import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { useReminderStatus } from './ReminderScheduler';
import { formatMinuteOfDay } from '../../domain/formatClockTime';
import type { Settings } from '../../domain/types';
import { useSettings } from '../../queries/useSettings';
import { useServices } from '../../services/ServicesContext';
import { AlertText } from '../../ui/AlertText';
import { Card } from '../../ui/Card';
import { SwitchRow } from '../../ui/SwitchRow';
import { TextButton } from '../../ui/TextButton';
import { ValueRow } from '../../ui/ValueRow';

/** Edits the reminder's settings, which ReminderScheduler then applies. */
export function ReminderCard({
  onChange,
}: {
  onChange: (changes: Partial<Settings>) => void;
}): ReactNode {
  const { reminders, TimePicker } = useServices();
  const { isReminderEnabled, reminderMinuteOfDay, use24h } = useSettings();
  const reminderStatus = useReminderStatus();
  const [isPickingTime, setIsPickingTime] = useState(false);
  const permissionRequest = useMutation({
    mutationFn: () => reminders.requestPermission(),
    onSuccess: isGranted => onChange({ isReminderEnabled: isGranted }),
  });
  const isDenied = permissionRequest.data === false || reminderStatus === 'denied';

  function setReminderEnabled(isEnabled: boolean): void {
    if (isEnabled) {
      permissionRequest.mutate();
    } else {
      setIsPickingTime(false);
      onChange({ isReminderEnabled: false });
    }
  }

  return (
    <Card title="Reminder">
      <SwitchRow
        title="Daily reminder to measure"
        value={isReminderEnabled}
        onChange={setReminderEnabled}
      />
      {isReminderEnabled && (
        <ValueRow
          title="Reminder time"
          value={formatMinuteOfDay(reminderMinuteOfDay, use24h)}
          onPress={() => setIsPickingTime(!isPickingTime)}
        />
      )}
      {isPickingTime && (
        <TimePicker
          minuteOfDay={reminderMinuteOfDay}
          use24h={use24h}
          onChange={minuteOfDay => onChange({ reminderMinuteOfDay: minuteOfDay })}
          onClose={() => setIsPickingTime(false)}
        />
      )}
      {isDenied && (
        <>
          <AlertText color="warning">
            Notifications are turned off for Watch Accuracy, so it can't remind you. Allow them in
            your phone's settings first.
          </AlertText>
          <TextButton
            title="Open phone settings"
            onPress={() => void reminders.openSystemSettings()}
          />
        </>
      )}
      {(permissionRequest.isError || reminderStatus === 'failed') && (
        <AlertText>Couldn't update the reminder. Try the switch again.</AlertText>
      )}
    </Card>
  );
}
