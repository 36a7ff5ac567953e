import { checkTolerance } from './checkTolerance';

const COSC = { minSecPerDay: -4, maxSecPerDay: 6 };

test.each([
  [5, 1, 'inside'],
  [6.04, null, 'inside'],
  [5, 1.1, 'inconclusive'],
  [-4.5, 0.5, 'inconclusive'],
  [0, 20, 'inconclusive'],
  [7, 0.9, 'outside'],
  [-4.1, null, 'outside'],
])('%d ± %p s/d against −4 to +6 is %s', (rateSecPerDay, halfWidthSecPerDay, expected) => {
  expect(checkTolerance({ rateSecPerDay, halfWidthSecPerDay }, COSC)).toBe(expected);
});
