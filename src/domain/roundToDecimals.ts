/** Lets a decimal half that binary floating point stores slightly low, such as 1.005, round up. */
const REPRESENTATION_ERROR = 1e-9;

/** Rounds half away from zero, so that `value` and `-value` round alike. Never returns -0. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  const magnitude = Math.round(Math.abs(value) * factor + REPRESENTATION_ERROR) / factor;
  return magnitude === 0 ? 0 : Math.sign(value) * magnitude;
}
