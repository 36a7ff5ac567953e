import { getStudentT975 } from './getStudentT975';

test.each([
  [2, 4.303],
  [10, 2.228],
  [11, 2.201],
  [30, 2.042],
  [120, 1.98],
])('matches the published quantile for %i degrees of freedom', (degreesOfFreedom, expected) => {
  expect(getStudentT975(degreesOfFreedom)).toBeCloseTo(expected, 2);
});
