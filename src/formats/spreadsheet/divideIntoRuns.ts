import { intersection } from 'd3-array';

import { findUnmarkedResets } from './findUnmarkedResets';
import type { SpreadsheetRow } from './readSpreadsheetRows';
import type { Watch, WatchHistory } from '../../domain/types';
import { createForeignHistory, type ForeignRow } from '../foreignHistories';
import type { ImportContext, SuspectedReset } from '../importTypes';

/** Starts a run at each reset mark, and at each confirmed line that is still a suspected reset. */
export function divideIntoRuns(
  watch: Watch,
  sortedRows: readonly SpreadsheetRow[],
  confirmedLineNumbers: ReadonlySet<number>,
  context: ImportContext,
): { history: WatchHistory; suspectedResets: SuspectedReset[] } {
  const markedRuns = splitBefore(sortedRows, row => row.isReset)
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
  return { history: createForeignHistory(watch, runs, context), suspectedResets };
}

function hasOffset(row: SpreadsheetRow): row is SpreadsheetRow & ForeignRow {
  return row.offsetMs !== null;
}

function splitBefore<Row>(rows: readonly Row[], isRunStart: (row: Row) => boolean): Row[][] {
  const runs: Row[][] = [];
  for (const row of rows) {
    if (runs.length === 0 || isRunStart(row)) {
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
