import { createChartScales } from './createChartScales';

function createScales(values: number[], timestamps = values.map((_, index) => index)) {
  const points = values.map((value, index) => ({
    timestamp: timestamps[index],
    value,
    segmentIndex: 0,
  }));
  return createChartScales(points, 100, 50);
}

test('x is proportional to time', () => {
  expect(createScales([1, 2, 3], [0, 1, 10]).scaleTime(1)).toBe(10);
});

test.each([[[30, 40]], [[-30, -40]]])('the value axis for %j has a zero line', values => {
  expect(createScales(values).valueTicks).toContain(0);
});

test('data that is all zero gets a value axis with a height', () => {
  expect(createScales([0, 0]).scaleValue.domain()).toEqual([0, 1]);
});
