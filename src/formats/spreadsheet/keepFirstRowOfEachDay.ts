import type { MeasuredRow } from './readSpreadsheetRows';
import { groupByKey } from '../../domain/groupByKey';
import { getLocalDayIndex } from '../../domain/timeZones';
import { createRowReporter } from '../createRowReporter';
import type { RowNotice } from '../importTypes';

/**
 * Of the rows of one run that share a date and have no time, leaves out and reports all but the
 * first: the time between them is unknown, so every interval next to them would have a wrong rate.
 */
export function keepFirstRowOfEachDay(
  sortedRows: readonly MeasuredRow[],
  timeZone: string,
  notices: RowNotice[],
): MeasuredRow[] {
  const rowGroups = groupByKey(sortedRows, row =>
    row.hasTime ? row : getLocalDayIndex(row.referenceAt, timeZone),
  );
  return [...rowGroups.values()].map(([firstRow, ...laterRows]) => {
    for (const { lineNumber } of laterRows) {
      createRowReporter(notices, lineNumber).reportSkipped(
        `Line ${firstRow.lineNumber} has the same date, and neither has a time. Add their times to import both.`,
      );
    }
    const hasOnePosition = laterRows.every(({ position }) => position === firstRow.position);
    return hasOnePosition ? firstRow : { ...firstRow, position: 'other' };
  });
}
