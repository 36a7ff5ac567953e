import { estimateRate, type RateEstimate } from './estimateRate';
import { findCurrentRun, findLastEndedRun } from './historyLookups';
import { listQualifyingIntervals } from './intervals';
import { TAP_ALLOWANCE_SEC, RETAKE_WINDOW_MS, MAX_RUN_GAP_DAYS } from './limits';
import { MS_PER_DAY } from './timeUnits';
import type { Measurement, WatchHistory } from './types';

const RECENT_INTERVAL_COUNT = 10;

/** Stays under 60 s, so that a misread minute exceeds every limit. */
const MAX_LIMIT_SEC = 45;

const STANDARD_DEVIATION_COUNT = 4;

/** Keeps the limit wide while a few intervals happen to agree closely. In s²/d. */
const PRIOR_SUM_OF_SQUARES = 25;

const UNKNOWN_RATE_ALLOWANCE_SEC = 3;
const MAX_UNKNOWN_RATE_SEC_PER_DAY = 45;

export interface OffsetPrediction {
  expectedOffsetSec: number;
  /** An offset further than this from `expectedOffsetSec` is unexpected. */
  limitSec: number;
  /** The measurement that the prediction extrapolates from. */
  previous: Measurement;
  elapsedDays: number;
}

/** Predicts the offset at `referenceAt`. Returns null for a run's first measurement. */
export function predictOffset(history: WatchHistory, referenceAt: number): OffsetPrediction | null {
  // A measurement that is being retaken may be wrong.
  const measurements = (findCurrentRun(history)?.measurements ?? []).filter(
    measurement => referenceAt - measurement.referenceAt >= RETAKE_WINDOW_MS,
  );
  const previous = measurements.at(-1);
  if (previous === undefined) {
    return null;
  }
  const recentRate =
    estimateRecentRate(measurements) ??
    estimateRecentRate(findLastEndedRun(history)?.measurements ?? []);
  const elapsedDays = (referenceAt - previous.referenceAt) / MS_PER_DAY;
  const expectedOffsetSec =
    elapsedDays > MAX_RUN_GAP_DAYS
      ? 0
      : previous.offsetSec + (recentRate?.rateSecPerDay ?? 0) * elapsedDays;
  const limitSec = Math.min(MAX_LIMIT_SEC, computeLimitSec(recentRate, elapsedDays));
  return { expectedOffsetSec, limitSec, previous, elapsedDays };
}

function estimateRecentRate(measurements: readonly Measurement[]): RateEstimate | null {
  return estimateRate(listQualifyingIntervals(measurements).slice(-RECENT_INTERVAL_COUNT));
}

function computeLimitSec(recentRate: RateEstimate | null, elapsedDays: number): number {
  if (recentRate === null) {
    return UNKNOWN_RATE_ALLOWANCE_SEC + MAX_UNKNOWN_RATE_SEC_PER_DAY * elapsedDays;
  }
  const { residualSumOfSquares, intervalCount, totalDays } = recentRate;
  const dailyVariance = (residualSumOfSquares + PRIOR_SUM_OF_SQUARES) / intervalCount;
  // The watch's own noise over the gap, plus the error of the estimated rate.
  const variance = dailyVariance * elapsedDays * (1 + elapsedDays / totalDays);
  return TAP_ALLOWANCE_SEC + STANDARD_DEVIATION_COUNT * Math.sqrt(variance);
}
