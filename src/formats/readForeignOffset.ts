import type { RowReporter } from './createRowReporter';
import { findOffsetProblem } from './rangeChecks';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../domain/timeUnits';

/** An offset this close to an hour is that of a watch that was not set at a clock change. */
const CLOCK_CHANGE_TOLERANCE_MS = 10 * MS_PER_MINUTE;

/** Returns `offsetMs` without the hour of a clock change, or null if it is out of range. */
export function readForeignOffset(offsetMs: number, reporter: RowReporter): number | null {
  if (Math.abs(Math.abs(offsetMs) - MS_PER_HOUR) <= CLOCK_CHANGE_TOLERANCE_MS) {
    reporter.reportChanged(
      "The watch is about an hour off, as after a clock change. That hour isn't counted.",
    );
    return offsetMs - Math.sign(offsetMs) * MS_PER_HOUR;
  }
  const problem = findOffsetProblem(offsetMs / MS_PER_SECOND);
  return problem === null ? offsetMs : reporter.reportSkipped(problem);
}
