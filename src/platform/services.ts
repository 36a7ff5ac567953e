import { backButton } from './backButton';
import { colorScheme } from './colorScheme';
import { database } from './database';
import { files } from './files';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { lifecycle } from './lifecycle';
import { locale } from './locale';
import { NTP_SERVERS } from './ntpServers';
import { random } from './random';
import { reminders } from './reminders';
import { screenReader } from './screenReader';
import { TimePicker } from './TimePicker';
import { timeSource } from './timeSource';
import type { Services } from '../services/Services';

export const services: Services = {
  backButton,
  colorScheme,
  database,
  files,
  haptics,
  keepAwake,
  lifecycle,
  locale,
  ntpServers: NTP_SERVERS,
  random,
  reminders,
  screenReader,
  TimePicker,
  timeSource,
};
