import { getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';

import type { Locale } from '../services/Locale';

export const locale: Locale = {
  getLanguageTag: () => getLocales()[0].languageTag,
  getTimeZone() {
    // Hermes on iOS has rejected zone names such as Asia/Kolkata (facebook/hermes#1100), except the
    // device's own once a default format has registered it. Remove this when a device passes without.
    new Intl.DateTimeFormat();
    return getTimeZone();
  },
  is24HourClock: uses24HourClock,
};
