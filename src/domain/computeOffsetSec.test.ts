import { computeOffsetSec } from './computeOffsetSec';

test('is positive for a watch that is fast', () => {
  expect(computeOffsetSec(60_000, 57_500)).toBe(2.5);
});

test('is negative for a watch that is slow', () => {
  expect(computeOffsetSec(60_000, 61_250)).toBe(-1.25);
});

test('has 2 decimals', () => {
  expect(computeOffsetSec(60_000, 58_766)).toBe(1.23);
});
