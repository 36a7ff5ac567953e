import { sort } from 'd3-array';

import type { PositionRate } from './computeInsights';
import { roundRate } from './roundRate';
import { HOURS_PER_DAY } from './timeUnits';
import type { Position } from './types';

const WORN_HOURS = 16;
const RESTING_HOURS = HOURS_PER_DAY - WORN_HOURS;
const MIN_INTERVAL_COUNT = 3;
const MIN_RESTING_POSITION_COUNT = 2;
const MAX_TIE_SEC_PER_DAY = 0.5;

/** In the order to try them: a flat and an upright position differ most. */
const RESTING_POSITIONS: readonly Position[] = [
  'dialUp',
  'crownUp',
  'crownDown',
  'dialDown',
  'crownLeft',
  'crownRight',
];

export interface OvernightChoice {
  position: Position;
  /** The rate over a day of wear and a night in `position`, rounded for display. */
  netRateSecPerDay: number;
}

export interface MissingIntervals {
  position: Position;
  intervalCount: number;
}

export type OvernightAdvice =
  /** `choices` has the best position, and the second best if it is about as good. */
  | { status: 'ready'; choices: OvernightChoice[] }
  | { status: 'needsData'; missingIntervals: MissingIntervals[] };

export function adviseOvernightPosition(positionRates: readonly PositionRate[]): OvernightAdvice {
  const usableRates = positionRates.filter(
    ({ estimate }) => estimate.intervalCount >= MIN_INTERVAL_COUNT,
  );
  const wristRateSecPerDay = usableRates.find(({ position }) => position === 'onWrist')?.estimate
    .rateSecPerDay;
  const restingRates = usableRates.filter(({ position }) => RESTING_POSITIONS.includes(position));
  if (wristRateSecPerDay === undefined || restingRates.length < MIN_RESTING_POSITION_COUNT) {
    return { status: 'needsData', missingIntervals: listMissingIntervals(positionRates) };
  }
  const choices = restingRates.map(({ position, estimate }) => ({
    position,
    netRateSecPerDay: roundRate(
      (WORN_HOURS * wristRateSecPerDay + RESTING_HOURS * estimate.rateSecPerDay) / HOURS_PER_DAY,
    ),
  }));
  const [best, secondBest] = sort(choices, choice => Math.abs(choice.netRateSecPerDay));
  const marginSecPerDay = roundRate(
    Math.abs(secondBest.netRateSecPerDay) - Math.abs(best.netRateSecPerDay),
  );
  return {
    status: 'ready',
    choices: marginSecPerDay <= MAX_TIE_SEC_PER_DAY ? [best, secondBest] : [best],
  };
}

/** Returns the shortfall on the wrist and in the two resting positions that have the most data. */
function listMissingIntervals(positionRates: readonly PositionRate[]): MissingIntervals[] {
  function countIntervals(position: Position): number {
    return positionRates.find(rate => rate.position === position)?.estimate.intervalCount ?? 0;
  }
  const restingPositions = sort(RESTING_POSITIONS, position => -countIntervals(position)).slice(
    0,
    MIN_RESTING_POSITION_COUNT,
  );
  return ['onWrist' as const, ...restingPositions]
    .map(position => ({ position, intervalCount: MIN_INTERVAL_COUNT - countIntervals(position) }))
    .filter(({ intervalCount }) => intervalCount > 0);
}
