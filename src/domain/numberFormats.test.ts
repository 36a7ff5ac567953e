import { formatDuration, formatRate, formatTolerance } from './numberFormats';

test.each([
  [4.24, '+4.2 s/d'],
  [-9.55, '−9.6 s/d'],
  [-0.04, '0.0 s/d'],
])('formatRate(%d) is %s', (rateSecPerDay, expected) => {
  expect(formatRate(rateSecPerDay)).toBe(expected);
});

test.each([
  [1 / 3, '8 h'],
  [0.99, '1 day'],
  [9.2, '9 days'],
])('formatDuration(%d) is %s', (durationDays, expected) => {
  expect(formatDuration(durationDays)).toBe(expected);
});

test('formatTolerance keeps the decimals that the user entered', () => {
  expect(formatTolerance({ minSecPerDay: -2.5, maxSecPerDay: 0 })).toBe('−2.5 to 0 s/d');
});
