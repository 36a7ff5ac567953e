import { adviseOvernightPosition } from './adviseOvernightPosition';
import type { PositionRate } from './computeInsights';
import type { Position } from './types';

function createPositionRate(position: Position, rateSecPerDay: number, intervalCount = 3) {
  return { position, estimate: { rateSecPerDay, intervalCount } } as PositionRate;
}

const WRIST = createPositionRate('onWrist', 6);
const CROWN_UP = createPositionRate('crownUp', -9);

test('names the position that best cancels the rate on the wrist', () => {
  expect(adviseOvernightPosition([WRIST, createPositionRate('dialUp', 1), CROWN_UP])).toEqual({
    status: 'ready',
    choices: [{ position: 'crownUp', netRateSecPerDay: 1 }],
  });
});

test('names the second best too if it is within 0.5 s/d', () => {
  expect(
    adviseOvernightPosition([WRIST, createPositionRate('dialUp', -7.5), CROWN_UP]),
  ).toMatchObject({
    choices: [{ position: 'crownUp' }, { position: 'dialUp', netRateSecPerDay: 1.5 }],
  });
});

test('needs three intervals on the wrist', () => {
  expect(
    adviseOvernightPosition([
      createPositionRate('onWrist', 6, 2),
      createPositionRate('dialUp', 1),
      CROWN_UP,
    ]),
  ).toEqual({
    status: 'needsData',
    missingIntervals: [{ position: 'onWrist', intervalCount: 1 }],
  });
});

test('asks for the resting position that lacks the fewest intervals', () => {
  expect(
    adviseOvernightPosition([WRIST, CROWN_UP, createPositionRate('crownLeft', 0, 1)]),
  ).toMatchObject({
    missingIntervals: [{ position: 'crownLeft', intervalCount: 2 }],
  });
});

test('does not count "other" as a resting position', () => {
  expect(adviseOvernightPosition([WRIST, CROWN_UP, createPositionRate('other', -12)]).status).toBe(
    'needsData',
  );
});
