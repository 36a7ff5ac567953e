import { parseDateTime } from './parseDateTime';

function formatParsed(cell: string) {
  const value = parseDateTime(cell, 'dayFirst');
  return value && new Date(value.dateMs + (value.time?.sinceMidnightMs ?? 0)).toISOString();
}

test.each([
  '2026-03-13',
  '2026/3/13',
  '2026. 03. 13.',
  '20260313',
  '2026年3月13日',
  '13.03.2026',
  '13/3/26',
  '13-Mar-26',
  '13MAR2026',
  '13. März 2026',
  '13 de marzo de 2026',
  'March 13, 2026',
  'Fri, 13 Mar 2026',
  'Friday, 13th of March 2026',
  '２０２６－０３－１３',
  '46094',
])('reads the date %s', cell => {
  expect(formatParsed(cell)).toBe('2026-03-13T00:00:00.000Z');
});

test.each([
  ['2026-03-13T20:05:09.250', '20:05:09.250'],
  ['13.03.2026 20:05:09,25', '20:05:09.250'],
  ['13.03.2026, 20.05 Uhr', '20:05:00.000'],
  ['13/03/2026 20h05', '20:05:00.000'],
  ['Mar 13, 2026 at 8:05\u202fPM', '20:05:00.000'],
  ['2026-03-13 8 p.m.', '20:00:00.000'],
  ['2026-03-13 12:05 AM', '00:05:00.000'],
  ['2026-03-13 12:05 PM', '12:05:00.000'],
  ['46094.33333', '08:00:00.000'],
  ['1773388800', '08:00:00.000'],
  ['1773388800250', '08:00:00.250'],
])('reads the time in %s', (cell, expectedTime) => {
  expect(formatParsed(cell)).toBe(`2026-03-13T${expectedTime}Z`);
});

test.each([
  ['2026-03-13 08:00', null],
  ['2026-03-13T08:00:00Z', 0],
  ['2026-03-13T08:00:00+05:45', 345],
  ['2026-03-13 08:00 GMT-5', -300],
])('reads the UTC offset of %s', (cell, expectedMinutes) => {
  expect(parseDateTime(cell, 'dayFirst')?.time?.utcOffsetMinutes).toBe(expectedMinutes);
});

test.each([
  '',
  '12',
  '2026-02-30',
  '2026-13-01',
  '13-Mar',
  '13 Mar 08:00',
  '13.03.0226',
  '2026-03-13 25:00',
  '2026-03-13 13:00 PM',
  '2026-03-13 08:00 CST',
  '########',
])('rejects "%s"', cell => {
  expect(formatParsed(cell)).toBeNull();
});
