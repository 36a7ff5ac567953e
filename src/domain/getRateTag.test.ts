import { getRateTag } from './getRateTag';

const THRESHOLDS = { goodThreshold: 6, fairThreshold: 15, serviceThreshold: 30 };
const SEIKO_4R = { minSecPerDay: -35, maxSecPerDay: 45 };

test.each([
  [6.04, 'Within ±6 s/d', 'success'],
  [-6.05, 'Within ±15 s/d', 'warning'],
  [30.04, 'Within ±30 s/d', 'warning'],
  [-30.05, 'Consider service', 'error'],
])('tags %d s/d, by its rounded value, "%s"', (rateSecPerDay, text, severity) => {
  expect(getRateTag(rateSecPerDay, THRESHOLDS, null)).toEqual({ text, severity });
});

test('a service threshold below the fair one takes precedence', () => {
  expect(getRateTag(12, { ...THRESHOLDS, serviceThreshold: 10 }, null).text).toBe(
    'Consider service',
  );
});

test('names the service threshold if it is the lowest that holds', () => {
  expect(getRateTag(8, { ...THRESHOLDS, serviceThreshold: 10 }, null).text).toBe('Within ±10 s/d');
});

test.each([
  [4, 'Within ±6 s/d'],
  [45, 'Within −35 to +45 s/d'],
  [-36, 'Consider service'],
])('with a tolerance of −35 to +45, tags %d s/d "%s"', (rateSecPerDay, expected) => {
  expect(getRateTag(rateSecPerDay, THRESHOLDS, SEIKO_4R).text).toBe(expected);
});
