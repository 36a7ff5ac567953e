import { MINUTES_PER_HOUR } from './timeUnits';
import type { Settings } from './types';

export function createDefaultSettings(use24h: boolean): Settings {
  return {
    appearance: 'system',
    use24h,
    goodThreshold: 6,
    fairThreshold: 15,
    serviceThreshold: 30,
    autoSync: true,
    lastPosition: 'onWrist',
    isMinutePulseEnabled: false,
    isReminderEnabled: false,
    reminderMinuteOfDay: 8 * MINUTES_PER_HOUR,
  };
}
