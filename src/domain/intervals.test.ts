import {
  createInterval,
  filterByPosition,
  listIntervals,
  listQualifyingIntervals,
} from './intervals';
import { MS_PER_HOUR } from './timeUnits';
import { createMeasurement, createMeasurementPoints } from '../../test/support/factories';

describe('createInterval', () => {
  const start = createMeasurement({ referenceAt: 0, offsetSec: 2 });

  test('divides the gain by the elapsed days', () => {
    const end = createMeasurement({ referenceAt: 48 * MS_PER_HOUR, offsetSec: 6 });

    expect(createInterval(start, end)?.rateSecPerDay).toBe(2);
  });

  test('accepts exactly 6 hours', () => {
    const end = createMeasurement({ referenceAt: 6 * MS_PER_HOUR, offsetSec: 1 });

    expect(createInterval(start, end)?.rateSecPerDay).toBe(-4);
  });

  test('returns null for under 6 hours', () => {
    const end = createMeasurement({ referenceAt: 6 * MS_PER_HOUR - 1 });

    expect(createInterval(start, end)).toBeNull();
  });
});

test('listIntervals omits a short interval', () => {
  const intervals = listIntervals(createMeasurementPoints([0, 0], [0.125, 1], [1.125, 4]));

  expect(intervals).toMatchObject([{ gainSec: 3, durationDays: 1 }]);
});

test('listQualifyingIntervals counts a short interval as part of a longer one', () => {
  const intervals = listQualifyingIntervals(
    createMeasurementPoints([0, 0], [0.125, 1], [1.125, 4]),
  );

  expect(intervals).toMatchObject([{ gainSec: 4, durationDays: 1.125 }]);
});

test("filterByPosition goes by the position at an interval's start", () => {
  const intervals = listIntervals(
    createMeasurementPoints([0, 0, 'dialUp'], [1, 1, 'crownDown'], [2, 6, 'dialUp']),
  );

  expect(filterByPosition(intervals, 'dialUp')).toMatchObject([{ gainSec: 1 }]);
});
