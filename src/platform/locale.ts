import { getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';

import type { Locale } from '../services/Locale';

export const locale: Locale = {
  getLanguageTag: () => getLocales()[0].languageTag,
  getTimeZone,
  is24HourClock: uses24HourClock,
};
