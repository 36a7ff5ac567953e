import type { ComponentType } from 'react';

import type { BackButton } from './BackButton';
import type { ColorSchemeSource } from './ColorSchemeSource';
import type { Database } from './Database';
import type { Files } from './Files';
import type { Haptics } from './Haptics';
import type { KeepAwake } from './KeepAwake';
import type { Lifecycle } from './Lifecycle';
import type { Locale } from './Locale';
import type { Random } from './Random';
import type { Reminders } from './Reminders';
import type { ScreenReader } from './ScreenReader';
import type { TimePickerProps } from './TimePickerProps';
import type { NtpServer, TimeSource } from './TimeSource';

/** Every device capability that the app uses. An entry point builds it and passes it to `App`. */
export interface Services {
  backButton: BackButton;
  colorScheme: ColorSchemeSource;
  database: Database;
  files: Files;
  haptics: Haptics;
  keepAwake: KeepAwake;
  lifecycle: Lifecycle;
  locale: Locale;
  /** The servers that `timeSource` is to query, in order of preference. */
  ntpServers: readonly NtpServer[];
  random: Random;
  reminders: Reminders;
  screenReader: ScreenReader;
  /** The system's time picker. It is shown while it is mounted. */
  TimePicker: ComponentType<TimePickerProps>;
  timeSource: TimeSource;
}
