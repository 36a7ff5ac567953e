import { estimateRunRate } from './estimateRate';
import { createMeasurementPoints } from '../../test/support/factories';

describe("a run's average", () => {
  test('goes from the first to the last measurement', () => {
    expect(estimateRunRate(createMeasurementPoints([0, 2], [1, 30], [4, 14]))?.rateSecPerDay).toBe(
      3,
    );
  });

  test.each([
    ['no measurement', createMeasurementPoints()],
    ['one measurement', createMeasurementPoints([0, 2])],
    ['two measurements 3 h apart', createMeasurementPoints([0, 2], [0.125, 3])],
  ])('is null with %s', (_, measurements) => {
    expect(estimateRunRate(measurements)).toBeNull();
  });

  test('leaves out a last measurement that does not qualify', () => {
    expect(estimateRunRate(createMeasurementPoints([0, 0], [1, 2], [1.1, 50]))?.rateSecPerDay).toBe(
      2,
    );
  });

  test('keeps the time of a day that was measured every 4 h', () => {
    const measurements = createMeasurementPoints(
      [0, 0],
      [4 / 24, 1.5],
      [8 / 24, 3],
      [12 / 24, 4.5],
      [16 / 24, 6],
      [1, 4],
    );

    expect(estimateRunRate(measurements)?.rateSecPerDay).toBeCloseTo(4);
  });
});

describe("a position's average", () => {
  const measurements = createMeasurementPoints(
    [0, 0, 'dialUp'],
    [1, 1, 'onWrist'],
    [2, 11, 'dialUp'],
    [5, 26, 'crownUp'],
  );

  test('weights each interval by its duration', () => {
    expect(estimateRunRate(measurements, 'dialUp')?.rateSecPerDay).toBe(4);
  });

  test('is null if no interval has started in that position', () => {
    expect(estimateRunRate(measurements, 'crownUp')).toBeNull();
  });
});

describe('the ±', () => {
  test('is null with two intervals', () => {
    expect(
      estimateRunRate(createMeasurementPoints([0, 0], [1, 1], [2, 3]))?.halfWidthSecPerDay,
    ).toBeNull();
  });

  test('is 4.303 / √3 for daily gains of 1, 2 and 3 s', () => {
    const estimate = estimateRunRate(createMeasurementPoints([0, 0], [1, 1], [2, 3], [3, 6]));

    expect(estimate?.halfWidthSecPerDay).toBeCloseTo(2.484, 3);
  });

  test('divides each squared residual by its duration', () => {
    // At 2 s/d the residuals are 1, 1 and −2 s, over 1, 1 and 4 days: 4.303 × √(3 / 12).
    const estimate = estimateRunRate(createMeasurementPoints([0, 0], [1, 3], [2, 6], [6, 12]));

    expect(estimate?.halfWidthSecPerDay).toBeCloseTo(2.1515, 3);
  });
});

test.each([
  { unsyncedIndex: 0, expected: true },
  { unsyncedIndex: 1, expected: false },
  { unsyncedIndex: 2, expected: true },
])(
  'isApproximate is $expected if measurement $unsyncedIndex of 0 to 2 is unsynced',
  ({ unsyncedIndex, expected }) => {
    const measurements = createMeasurementPoints([0, 0], [1, 2], [2, 4]);
    measurements[unsyncedIndex].syncState = 'unsynced';

    expect(estimateRunRate(measurements)?.isApproximate).toBe(expected);
  },
);
