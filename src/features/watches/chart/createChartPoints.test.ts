import { createChartPoints } from './createChartPoints';
import { createMeasurementPoints } from '../../../../test/support/factories';

const MEASUREMENTS = createMeasurementPoints(
  [0, 0, 'dialUp'],
  [1, 1, 'dialUp'],
  [2, 3, 'onWrist'],
  [3, 9, 'dialUp'],
  [4, 12],
);

test('a filtered offset chart starts a new segment after a removed interval', () => {
  expect(createChartPoints(MEASUREMENTS, 'offset', 'dialUp')).toMatchObject([
    { value: 0, segmentIndex: 0 },
    { value: 1, segmentIndex: 0 },
    { value: 3, segmentIndex: 0 },
    { value: 9, segmentIndex: 1 },
    { value: 12, segmentIndex: 1 },
  ]);
});

test('a filtered rate chart starts a new segment after a removed interval', () => {
  expect(createChartPoints(MEASUREMENTS, 'rate', 'dialUp')).toMatchObject([
    { value: 1, segmentIndex: 0 },
    { value: 2, segmentIndex: 0 },
    { value: 3, segmentIndex: 1 },
  ]);
});

test('the rate chart has no point for a short interval', () => {
  expect(
    createChartPoints(createMeasurementPoints([0, 0], [1, 2], [1.1, 9]), 'rate', 'all'),
  ).toMatchObject([{ value: 2 }]);
});
