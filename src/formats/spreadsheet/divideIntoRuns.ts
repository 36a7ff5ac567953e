import { intersection } from 'd3-array';

import { findUnmarkedResets } from './findUnmarkedResets';
import type { MeasuredRow, SpreadsheetRow } from './readSpreadsheetRows';
import type { Watch } from '../../domain/types';
import { createForeignHistory, type ForeignRow } from '../foreignHistories';
import type { ImportContext, SuspectedReset } from '../importTypes';

/** Starts a run at each reset mark, and at each confirmed line that is still a suspected reset. */
export function divideIntoRuns(
  watch: Watch,
  sortedRows: readonly SpreadsheetRow[],
  confirmedLineNumbers: ReadonlySet<number>,
  context: ImportContext,
): { runs: MeasuredRow[][]; suspectedResets: SuspectedReset[] } {
  const markedRuns = splitBefore(sortedRows, isMarkedRunStart)
    .map(rows => rows.filter(hasOffset))
    .filter(rows => rows.length > 0);
  const suspectedResets = markedRuns.flatMap(rows => listSuspectedResets(watch, rows, context));
  const resetLineNumbers = intersection(
    suspectedResets.map(({ lineNumber }) => lineNumber),
    confirmedLineNumbers,
  );
  const runs = markedRuns.flatMap(rows =>
    splitBefore(rows, row => resetLineNumbers.has(row.lineNumber)),
  );
  return { runs, suspectedResets };
}

function isMarkedRunStart(
  { isReset, runLabel }: SpreadsheetRow,
  previous: SpreadsheetRow,
): boolean {
  return isReset || (runLabel !== '' && runLabel !== previous.runLabel);
}

function hasOffset(row: SpreadsheetRow): row is MeasuredRow {
  return row.offsetMs !== null;
}

function splitBefore<Row>(
  rows: readonly Row[],
  isRunStart: (row: Row, previous: Row) => boolean,
): Row[][] {
  const runs: Row[][] = [];
  for (const [index, row] of rows.entries()) {
    if (index === 0 || isRunStart(row, rows[index - 1])) {
      runs.push([]);
    }
    runs[runs.length - 1].push(row);
  }
  return runs;
}

function listSuspectedResets(
  watch: Watch,
  rows: readonly ForeignRow[],
  context: ImportContext,
): SuspectedReset[] {
  const [runHistory] = createForeignHistory(watch, [rows], context).runs;
  const { measurements } = runHistory;
  return findUnmarkedResets(watch, runHistory).map(index => ({
    lineNumber: rows[index].lineNumber,
    watchName: watch.name,
    referenceAt: measurements[index].referenceAt,
    previousOffsetSec: measurements[index - 1].offsetSec,
    offsetSec: measurements[index].offsetSec,
  }));
}
