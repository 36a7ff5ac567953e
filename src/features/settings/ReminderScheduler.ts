import { useMutation, useMutationState } from '@tanstack/react-query';
import { useEffect } from 'react';

import { findNextTimeOfDay } from '../../domain/timeZones';
import { useSettings } from '../../queries/useSettings';
import type { Services } from '../../services/Services';
import { useServices } from '../../services/ServicesContext';
import { useIsForeground } from '../../services/useIsForeground';
import { useDateFormatter } from '../../ui/DateFormatterContext';

type ReminderStatus = 'off' | 'scheduled' | 'denied' | 'failed';

const MUTATION_KEY = ['reminder'];

/**
 * Makes the scheduled notification match the settings. It does so again on each return to the
 * foreground, since the permission and the time zone can change while the app is away.
 */
export function ReminderScheduler(): null {
  const services = useServices();
  const { isReminderEnabled, reminderMinuteOfDay } = useSettings();
  const { timeZone } = useDateFormatter();
  const isForeground = useIsForeground();
  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    scope: { id: 'reminder' },
    mutationFn: (minuteOfDay: number | null) => applyReminder(minuteOfDay, services),
  });

  useEffect(() => {
    if (isForeground) {
      mutate(isReminderEnabled ? reminderMinuteOfDay : null);
    }
  }, [mutate, isReminderEnabled, reminderMinuteOfDay, isForeground, timeZone]);

  return null;
}

/** Returns the outcome of ReminderScheduler's latest attempt, or undefined while it runs. */
export function useReminderStatus(): ReminderStatus | undefined {
  return useMutationState({
    filters: { mutationKey: MUTATION_KEY },
    select: ({ state }) =>
      state.status === 'error' ? 'failed' : (state.data as ReminderStatus | undefined),
  }).at(-1);
}

/** Cancels the reminder if `minuteOfDay` is null. */
async function applyReminder(
  minuteOfDay: number | null,
  { locale, reminders, timeSource }: Services,
): Promise<ReminderStatus> {
  if (minuteOfDay === null) {
    await reminders.cancelReminder();
    return 'off';
  }
  if (!(await reminders.hasPermission())) {
    return 'denied';
  }
  await reminders.scheduleReminder({
    firstTriggerAt: findNextTimeOfDay(
      timeSource.readClocks().wallClockMs,
      minuteOfDay,
      locale.getTimeZone(),
    ),
    title: 'Time to measure',
    body: 'Check your watches against the reference time.',
  });
  return 'scheduled';
}
