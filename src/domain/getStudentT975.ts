const NORMAL_QUANTILE = 1.959964;

/** Indexed by degrees of freedom minus 1. */
const TABULATED_QUANTILES = [12.706, 4.303, 3.182, 2.776, 2.571, 2.447, 2.365, 2.306, 2.262, 2.228];

/** Returns the 97.5% quantile of Student's t distribution, to within 0.003. */
export function getStudentT975(degreesOfFreedom: number): number {
  if (degreesOfFreedom <= TABULATED_QUANTILES.length) {
    return TABULATED_QUANTILES[degreesOfFreedom - 1];
  }
  // The Cornish-Fisher expansion about the normal quantile, to second order.
  const z = NORMAL_QUANTILE;
  return (
    z +
    (z ** 3 + z) / (4 * degreesOfFreedom) +
    (5 * z ** 5 + 16 * z ** 3 + 3 * z) / (96 * degreesOfFreedom ** 2)
  );
}
