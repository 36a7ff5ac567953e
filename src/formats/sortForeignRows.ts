import { createRowReporter } from './createRowReporter';
import type { ForeignRow } from './foreignHistories';
import type { RowNotice } from './importTypes';

type DatedRow = Pick<ForeignRow, 'lineNumber' | 'referenceAt'>;

/**
 * Sorts one watch's `rows` oldest first, and leaves out and reports a row that repeats another.
 * Different rows with the same time, as in a log of dates only, keep the file's order, 1 ms apart.
 */
export function sortForeignRows<Row extends DatedRow>(
  rows: readonly Row[],
  notices: RowNotice[],
): Row[] {
  const isNewestFirst = rows.length > 0 && rows[0].referenceAt > rows[rows.length - 1].referenceAt;
  const lineDirection = isNewestFirst ? -1 : 1;
  const sortedRows = [...rows].sort(
    (left, right) =>
      left.referenceAt - right.referenceAt || lineDirection * (left.lineNumber - right.lineNumber),
  );
  const keptRows: Row[] = [];
  for (const [index, row] of sortedRows.entries()) {
    const minReferenceAt = (keptRows.at(-1)?.referenceAt ?? -Infinity) + 1;
    if (row.referenceAt >= minReferenceAt) {
      keptRows.push(row);
    } else if (haveSameValues(row, sortedRows[index - 1])) {
      createRowReporter(notices, row.lineNumber).reportSkipped(
        `This row repeats line ${sortedRows[index - 1].lineNumber}.`,
      );
    } else {
      keptRows.push({ ...row, referenceAt: minReferenceAt });
    }
  }
  return keptRows;
}

function haveSameValues<Row extends DatedRow>(left: Row, right: Row): boolean {
  const keys = Object.keys(left) as (keyof Row)[];
  return keys.every(key => key === 'lineNumber' || left[key] === right[key]);
}
