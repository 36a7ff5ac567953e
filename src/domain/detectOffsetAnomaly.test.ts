import { detectOffsetAnomaly } from './detectOffsetAnomaly';
import { createMeasurement } from '../../test/support/factories';

const PREDICTION = {
  expectedOffsetSec: 10,
  limitSec: 8,
  elapsedDays: 3,
  previous: createMeasurement(),
};

test('accepts an offset at the limit', () => {
  expect(detectOffsetAnomaly(18, PREDICTION)).toBeNull();
});

test('questions an offset past the limit', () => {
  expect(detectOffsetAnomaly(1.9, PREDICTION)?.cause).toBe('unexpectedOffset');
});

test('questions an expected offset after a gap of over 3 days', () => {
  expect(detectOffsetAnomaly(10, { ...PREDICTION, elapsedDays: 3.1 })?.cause).toBe('longGap');
});

test.each([
  [85, -60_000],
  [-35, 60_000],
  [86, null],
  [54, null],
])('with 10 s expected, an offset of %i s has the target correction %p', (offsetSec, expected) => {
  expect(detectOffsetAnomaly(offsetSec, PREDICTION)?.targetCorrectionMs).toBe(expected);
});
