import { range } from 'd3-array';

import { predictOffset } from './predictOffset';
import { endCurrentRun } from './runEdits';
import {
  createHistory,
  createMeasurementPoints,
  createSingleRunHistory,
  getDayTime,
} from '../../test/support/factories';

test("predicts nothing for a run's first measurement", () => {
  const history = endCurrentRun(createSingleRunHistory({}, [0, 0], [1, 2]), getDayTime(1));

  expect(predictOffset(history, getDayTime(2))).toBeNull();
});

describe('the expected offset', () => {
  test("extrapolates the latest offset at the run's rate", () => {
    const history = createSingleRunHistory({}, [0, 10], [1, 12]);

    expect(predictOffset(history, getDayTime(3))?.expectedOffsetSec).toBe(16);
  });

  test('uses only the last 10 intervals', () => {
    const recentReadings = range(1, 12).flatMap(day => createMeasurementPoints([day, 100 + day]));
    const history = createHistory({}, [
      { measurements: [...createMeasurementPoints([0, 0]), ...recentReadings] },
    ]);

    expect(predictOffset(history, getDayTime(12))?.expectedOffsetSec).toBe(112);
  });

  test("uses the previous run's rate while this run has no interval", () => {
    const history = createHistory({}, [
      { measurements: createMeasurementPoints([0, 0], [1, 5]) },
      { measurements: createMeasurementPoints([2, 1]) },
    ]);

    expect(predictOffset(history, getDayTime(4))?.expectedOffsetSec).toBe(11);
  });

  test('is 0 after a gap of over 30 days', () => {
    const history = createSingleRunHistory({}, [0, 0], [1, 5]);

    expect(predictOffset(history, getDayTime(31.1))?.expectedOffsetSec).toBe(0);
  });

  test('leaves out a measurement under 60 s old', () => {
    const history = createSingleRunHistory({}, [0, 0], [1, 2], [2, 64]);

    expect(predictOffset(history, getDayTime(2) + 59_000)?.expectedOffsetSec).toBeCloseTo(4);
  });
});

describe('the limit', () => {
  test('is 2 + 4 × √(25 / 2 × 1.5) s a day after two equal intervals', () => {
    const history = createSingleRunHistory({}, [0, 0], [1, 2], [2, 4]);

    expect(predictOffset(history, getDayTime(3))?.limitSec).toBeCloseTo(19.32);
  });

  test('is 3 s plus 45 s a day while no rate is known', () => {
    expect(predictOffset(createSingleRunHistory({}, [0, 0]), getDayTime(0.5))?.limitSec).toBe(25.5);
  });

  test('is at most 45 s', () => {
    expect(predictOffset(createSingleRunHistory({}, [0, 0]), getDayTime(2))?.limitSec).toBe(45);
  });
});
