import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
} from 'react-native-notify-kit';

import type { Reminders } from '../services/Reminders';

const NOTIFICATION_ID = 'daily-reminder';
const ANDROID_CHANNEL = { id: 'daily-reminder', name: 'Daily reminder', sound: 'default' };

/**
 * Must run when the bundle loads: Android delivers a reminder's events to a headless task, without
 * rendering the app. A press opens the app natively, so the handler has nothing to do.
 */
export function registerReminderEventHandler(): void {
  notifee.onBackgroundEvent(() => Promise.resolve());
}

async function hasPermission(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isChannelBlocked = await notifee.isChannelBlocked(ANDROID_CHANNEL.id);
  return authorizationStatus === AuthorizationStatus.AUTHORIZED && !isChannelBlocked;
}

export const reminders: Reminders = {
  hasPermission,

  async requestPermission() {
    await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
    return hasPermission();
  },

  /**
   * The library repeats the trigger by calendar days, which keeps its local time across a change of
   * UTC offset. On iOS it schedules only the next 32 occurrences; each call renews them.
   */
  async scheduleReminder({ firstTriggerAt, title, body }) {
    await notifee.createChannel(ANDROID_CHANNEL);
    await notifee.createTriggerNotification(
      {
        id: NOTIFICATION_ID,
        title,
        body,
        android: { channelId: ANDROID_CHANNEL.id, smallIcon: 'ic_notification' },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: firstTriggerAt,
        repeatFrequency: RepeatFrequency.DAILY,
        // An inexact alarm, which needs no permission. Android can delay it by up to an hour.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  cancelReminder() {
    return notifee.cancelNotification(NOTIFICATION_ID);
  },

  openSystemSettings() {
    // openNotificationSettings does nothing on iOS.
    return Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();
  },
};
