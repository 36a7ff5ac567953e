/** The device's regional settings. Each call returns the current value, which travel can change. */
export interface Locale {
  /** Returns a BCP 47 tag such as `en-GB`. */
  getLanguageTag(): string;
  /** Returns an IANA time zone such as `Europe/Berlin`. */
  getTimeZone(): string;
  is24HourClock(): boolean;
}
