export interface DailyReminder {
  /** The local time of each notification, in minutes after midnight. */
  minuteOfDay: number;
  /** The next occurrence of `minuteOfDay`, in epoch ms on the device's wall clock. */
  firstTriggerAt: number;
  title: string;
  body: string;
}

/** The app's one local notification. */
export interface Reminders {
  /** Shows the system's prompt if it can. Returns whether notifications are permitted. */
  requestPermission(): Promise<boolean>;
  /** Returns whether notifications are permitted, without a prompt. */
  hasPermission(): Promise<boolean>;
  /** Replaces any scheduled reminder. */
  scheduleReminder(reminder: DailyReminder): Promise<void>;
  cancelReminder(): Promise<void>;
  openSystemSettings(): Promise<void>;
}
