/** One watch's turn in "Measure all". */
export interface BatchStep {
  watchIndex: number;
  watchCount: number;
  onSkip: () => void;
}
