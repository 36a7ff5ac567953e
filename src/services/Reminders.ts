export interface DailyReminder {
  /** In epoch ms on the device's wall clock. It repeats daily at the same local time. */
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
