import { MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/timeUnits';
import { describeUnreadableCell, quoteCell } from '../cells/cellMessages';
import type { OffsetParser } from '../cells/createOffsetParser';
import { parseTimeCell } from '../cells/parseDateTime';
import type { TimeOfDay } from '../cells/parseTimeOfDay';
import type { RowReporter } from '../createRowReporter';
import { readForeignOffset } from '../readForeignOffset';

// Each reader returns the offset in ms, or reports why it cannot and returns null.

const DIAL_PERIOD_MS = 12 * MS_PER_HOUR;

export function readOffsetCell(
  cell: string,
  parseOffset: OffsetParser,
  reporter: RowReporter,
): number | null {
  const offsetMs = parseOffset(cell);
  if (offsetMs === null) {
    return reporter.reportSkipped(describeUnreadableCell('offset', cell, '+1.5'));
  }
  if (offsetMs === 'ambiguous') {
    return reporter.reportSkipped(
      `The separator in the offset ${quoteCell(cell)} could mark decimals or thousands. Write it with two decimals.`,
    );
  }
  return readForeignOffset(offsetMs, reporter);
}

/** A dial shows neither the date nor AM and PM, so the offset is the smallest one that fits. */
export function readWatchTimeCell(
  cell: string,
  referenceTime: TimeOfDay | null,
  reporter: RowReporter,
): number | null {
  const watchTime = parseTimeCell(cell);
  if (watchTime === null) {
    return reporter.reportSkipped(describeUnreadableCell('watch time', cell, '08:00:05'));
  }
  if (referenceTime === null) {
    return reporter.reportSkipped('There is no time of day to compare the watch time with.');
  }
  if (!watchTime.hasSeconds && !referenceTime.hasSeconds) {
    return reporter.reportSkipped(
      'Neither time has seconds. Show them in your spreadsheet, then save it again.',
    );
  }
  const zoneDifferenceMinutes =
    watchTime.utcOffsetMinutes === null || referenceTime.utcOffsetMinutes === null
      ? 0
      : watchTime.utcOffsetMinutes - referenceTime.utcOffsetMinutes;
  const differenceMs =
    watchTime.sinceMidnightMs -
    referenceTime.sinceMidnightMs -
    zoneDifferenceMinutes * MS_PER_MINUTE;
  const offsetMs = differenceMs - Math.round(differenceMs / DIAL_PERIOD_MS) * DIAL_PERIOD_MS;
  return readForeignOffset(offsetMs, reporter);
}
