import { convertFromLocalTime, findNextTimeOfDay, getUtcOffsetMinutes } from './timeZones';

test.each([
  ['2027-03-28T00:59:59Z', 'Europe/Berlin', 60],
  ['2027-03-28T01:00:00Z', 'Europe/Berlin', 120],
  ['2027-01-07T10:00:00Z', 'Asia/Kathmandu', 345],
  ['2027-01-07T10:00:00Z', 'America/St_Johns', -210],
])('the UTC offset at %s in %s is %i minutes', (time, timeZone, expected) => {
  expect(getUtcOffsetMinutes(Date.parse(time), timeZone)).toBe(expected);
});

test.each([
  ['an ordinary', '2027-01-07T08:00Z', '2027-01-07T07:00Z'],
  ['a skipped', '2027-03-28T02:30Z', '2027-03-28T01:30Z'],
  ['a repeated', '2027-10-31T02:30Z', '2027-10-31T00:30Z'],
])('convertFromLocalTime resolves %s time', (_, localTime, expected) => {
  expect(convertFromLocalTime(Date.parse(localTime), 'Europe/Berlin')).toBe(Date.parse(expected));
});

test.each([
  ['later today', '2027-01-07T06:59Z', '2027-01-07T07:00Z'],
  ['tomorrow once it has come', '2027-01-07T07:00Z', '2027-01-08T07:00Z'],
  ['23 h later across a clock change', '2027-03-27T07:00Z', '2027-03-28T06:00Z'],
])('findNextTimeOfDay finds 08:00 %s', (_, time, expected) => {
  expect(findNextTimeOfDay(Date.parse(time), 480, 'Europe/Berlin')).toBe(Date.parse(expected));
});
