import { range } from 'd3-array';

import { downsamplePoints } from './downsamplePoints';

function createPoints(pointCount: number) {
  return range(pointCount).map(index => ({
    timestamp: index,
    value: Math.sin(index),
    segmentIndex: 0,
  }));
}

test('keeps all of 200 points', () => {
  expect(downsamplePoints(createPoints(200))).toHaveLength(200);
});

test.each([201, 5000])('keeps at most 200 of %i points', pointCount => {
  expect(downsamplePoints(createPoints(pointCount)).length).toBeLessThanOrEqual(200);
});

test('keeps both extremes, even if they are adjacent', () => {
  const points = createPoints(5000);
  points[1234].value = 99;
  points[1235].value = -99;

  expect(downsamplePoints(points)).toEqual(expect.arrayContaining([points[1234], points[1235]]));
});

test('keeps the time range', () => {
  const keptPoints = downsamplePoints(createPoints(5000));

  expect([keptPoints.at(0), keptPoints.at(-1)]).toMatchObject([
    { timestamp: 0 },
    { timestamp: 4999 },
  ]);
});
