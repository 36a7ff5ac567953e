import { roundToDecimals } from './roundToDecimals';
import { MS_PER_SECOND } from './timeUnits';

/** Returns the offset to 2 decimals. It is positive if the watch is fast. */
export function computeOffsetSec(watchTime: number, referenceAt: number): number {
  return roundToDecimals((watchTime - referenceAt) / MS_PER_SECOND, 2);
}
