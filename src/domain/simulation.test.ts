import { mean, range } from 'd3-array';
import { randomLcg, randomNormal, randomUniform } from 'd3-random';

import { detectOffsetAnomaly } from './detectOffsetAnomaly';
import { estimateRunRate } from './estimateRate';
import { predictOffset } from './predictOffset';
import { createHistory, createMeasurementPoints } from '../../test/support/factories';

const TRIAL_COUNT = 2000;
const EARLIER_INTERVAL_COUNT = 10;

let randomSource: () => number;

beforeEach(() => {
  randomSource = randomLcg(1);
});

const drawUniform = (min: number, max: number) => randomUniform.source(randomSource)(min, max)();
const drawNoise = (deviation: number) => randomNormal.source(randomSource)(0, deviation)();

/** Simulates a watch with independent rate noise that is measured daily, within a 14 h window. */
function simulateRun(intervalCount: number) {
  const trueRateSecPerDay = drawUniform(-20, 20);
  const rateDeviationSecPerDay = drawUniform(0.5, 2);
  const tapDeviationSec = drawUniform(0.05, 0.3);
  const days = range(intervalCount + 1).map(day => day + drawUniform(0, 14 / 24));
  let trueOffsetSec = 0;
  const measurements = days.flatMap((day, index) => {
    const elapsedDays = index === 0 ? 0 : day - days[index - 1];
    trueOffsetSec +=
      trueRateSecPerDay * elapsedDays + drawNoise(rateDeviationSecPerDay * Math.sqrt(elapsedDays));
    return createMeasurementPoints([day, trueOffsetSec + drawNoise(tapDeviationSec)]);
  });
  return { trueRateSecPerDay, measurements };
}

function isQuestioned(errorSec: number) {
  const { measurements } = simulateRun(EARLIER_INTERVAL_COUNT + 1);
  const { referenceAt, offsetSec } = measurements.pop()!;
  const prediction = predictOffset(createHistory({}, [{ measurements }]), referenceAt)!;
  return detectOffsetAnomaly(offsetSec + errorSec, prediction) !== null;
}

function isTrueRateCovered(intervalCount: number) {
  const { trueRateSecPerDay, measurements } = simulateRun(intervalCount);
  const { rateSecPerDay, halfWidthSecPerDay } = estimateRunRate(measurements)!;
  return Math.abs(rateSecPerDay - trueRateSecPerDay) <= halfWidthSecPerDay!;
}

function measureFrequency(runTrial: () => boolean) {
  return mean(range(TRIAL_COUNT), () => Number(runTrial()));
}

test('under 1% of good measurements are questioned', () => {
  expect(measureFrequency(() => isQuestioned(0))).toBeLessThan(0.01);
});

test.each([60, -60])('99%% or more of minutes misread by %i s are questioned', errorSec => {
  expect(measureFrequency(() => isQuestioned(errorSec))).toBeGreaterThanOrEqual(0.99);
});

test.each([2, 20])('99%% or more of stops of %i minutes are questioned', stopMinutes => {
  expect(measureFrequency(() => isQuestioned(-60 * stopMinutes))).toBeGreaterThanOrEqual(0.99);
});

test.each([3, 4, 5, 10, 30, 60])(
  'the ± covers the true rate in 93%% or more of runs of %i intervals',
  intervalCount => {
    expect(measureFrequency(() => isTrueRateCovered(intervalCount))).toBeGreaterThanOrEqual(0.93);
  },
);
