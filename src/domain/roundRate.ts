import { roundToDecimals } from './roundToDecimals';

/** Returns the rate as it is displayed. Tags and verdicts judge this value. */
export function roundRate(rateSecPerDay: number): number {
  return roundToDecimals(rateSecPerDay, 1);
}
