import fc from 'fast-check';

import { computeDefaultTarget, computeMarkTarget } from './targets';
import { START_TIME } from '../../test/support/factories';

describe('the default target at 10:13:42', () => {
  test.each([
    [0, '10:15:00'],
    [59, '10:15:00'],
    [-59, '10:15:00'],
    [190, '10:18:00'],
    [-190, '10:12:00'],
  ])('with an expected offset of %i s is %s', (expectedOffsetSec, expected) => {
    expect(computeDefaultTarget(START_TIME, expectedOffsetSec)).toBe(
      Date.parse(`2027-01-07T${expected}Z`),
    );
  });
});

describe('a 5-second mark', () => {
  const referenceTimes = fc
    .integer({ min: 0, max: 86_400_000 })
    .map(elapsedMs => START_TIME + elapsedMs);
  const offsets = fc.integer({ min: -3600, max: 3600 });

  test('is 5 to 10 s ahead of the watch', () => {
    const property = fc.property(referenceTimes, offsets, (referenceAt, offsetSec) => {
      const waitMs =
        computeMarkTarget(referenceAt, offsetSec, null) - referenceAt - offsetSec * 1000;

      expect(waitMs).toBeGreaterThanOrEqual(5000);
      expect(waitMs).toBeLessThan(10_000);
    });
    fc.assert(property, { seed: 1 });
  });

  test('is 10:13:50 at 10:13:42', () => {
    expect(computeMarkTarget(START_TIME, 0, null)).toBe(Date.parse('2027-01-07T10:13:50Z'));
  });

  test('is at least 5 s past a missed target', () => {
    const missedTarget = Date.parse('2027-01-07T10:13:51Z');

    expect(computeMarkTarget(START_TIME, 0, missedTarget)).toBe(Date.parse('2027-01-07T10:14:00Z'));
  });
});
