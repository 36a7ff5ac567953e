import { createDateFormatter } from './createDateFormatter';
import { MS_PER_DAY } from './timeUnits';

const OPTIONS = {
  languageTag: 'en-GB',
  timeZone: 'Asia/Tokyo',
  use24h: true,
  todayIndex: Date.parse('2027-01-07') / MS_PER_DAY,
};

test.each([
  ['2027-01-06T15:00Z', 'Today 00:00'],
  ['2027-01-06T14:59Z', 'Yesterday 23:59'],
  ['2026-12-28T23:02Z', '29 Dec 08:02'],
  ['2026-01-06T23:02Z', '7 Jan 2026 08:02'],
])('shows %s in Tokyo as "%s"', (time, expected) => {
  expect(createDateFormatter(OPTIONS).formatDateTime(Date.parse(time))).toBe(expected);
});

test("writes dates as the phone's language does", () => {
  const { formatLongDate } = createDateFormatter({ ...OPTIONS, languageTag: 'de-DE' });

  expect(formatLongDate(Date.parse('2027-01-07T10:00Z'))).toBe('Donnerstag, 7. Januar');
});
