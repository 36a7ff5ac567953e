import { roundToDecimals } from './roundToDecimals';

test.each([
  [2.25, 2.3],
  [-2.25, -2.3],
])('rounds the half %d away from zero', (value, expected) => {
  expect(roundToDecimals(value, 1)).toBe(expected);
});

test('rounds up a half that floating point stores slightly low', () => {
  expect(roundToDecimals(1.005, 2)).toBe(1.01);
});

test('returns 0, not -0, for a small negative value', () => {
  expect(roundToDecimals(-0.04, 1)).toBe(0);
});
