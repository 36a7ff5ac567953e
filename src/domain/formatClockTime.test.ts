import { formatClockTime, formatUtcOffset } from './formatClockTime';

test.each([
  ['2027-01-07T00:05:09Z', '12:05:09 AM'],
  ['2027-01-07T12:05:09Z', '12:05:09 PM'],
  ['2027-01-07T13:05:09Z', '1:05:09 PM'],
])('a 12-hour clock shows %s as %s', (time, expected) => {
  const format = { utcOffsetMinutes: 0, use24h: false, precision: 'seconds' } as const;

  expect(formatClockTime(Date.parse(time), format)).toBe(expected);
});

test('truncates to the tenth', () => {
  const format = { utcOffsetMinutes: 0, use24h: true, precision: 'tenths' } as const;

  expect(formatClockTime(Date.parse('2027-01-07T09:59:59.999Z'), format)).toBe('09:59:59.9');
});

test('applies the UTC offset across midnight', () => {
  const format = { utcOffsetMinutes: 345, use24h: true, precision: 'minutes' } as const;

  expect(formatClockTime(Date.parse('2027-01-07T20:00Z'), format)).toBe('01:45');
});

test.each([
  [345, 'UTC+5:45'],
  [-210, 'UTC−3:30'],
  [60, 'UTC+1'],
])('formatUtcOffset(%i) is %s', (utcOffsetMinutes, expected) => {
  expect(formatUtcOffset(utcOffsetMinutes)).toBe(expected);
});
