import { groups, intersection } from 'd3-array';

import { findUnmarkedResets } from './findUnmarkedResets';
import { readSpreadsheetRows, type SpreadsheetRow } from './readSpreadsheetRows';
import type { Watch, WatchHistory } from '../../domain/types';
import { resolveDateOrder } from '../cells/resolveDateOrder';
import { foldWatchName } from '../cells/textNormalization';
import { createRowReporter } from '../createRowReporter';
import { createForeignHistory, createForeignWatch, type ForeignRow } from '../foreignHistories';
import type {
  FileContents,
  ImportContext,
  ImportOptions,
  RowNotice,
  SuspectedReset,
} from '../importTypes';
import { sortForeignRows } from '../sortForeignRows';
import type { Table } from '../table/parseTable';
import { getCell, listUnusedColumnNames } from '../table/tableColumns';

export function readSpreadsheet(
  table: Table,
  options: ImportOptions,
  context: ImportContext,
): FileContents {
  const dateCells = table.rows.map(row => getCell(row, options.columns.date));
  const { dateOrder, question: dateOrderQuestion } = resolveDateOrder(dateCells, options.dateOrder);
  const mappingQuestion = findMappingQuestion(options);
  if (mappingQuestion !== undefined || dateOrder === null) {
    const pendingQuestion = mappingQuestion ?? dateOrderQuestion?.text;
    return { histories: [], notices: [], pendingQuestion, dateOrderQuestion };
  }

  const notices = [...table.notices];
  const rows = readSpreadsheetRows(table, { ...options, dateOrder }, context, notices);
  reportMissingTimes(rows, notices);
  const confirmedLineNumbers = new Set(options.resetLineNumbers);
  const watches = groups(rows, row => foldWatchName(row.watchName)).map(([, watchRows]) => {
    const watch = createForeignWatch(watchRows[0].watchName, context);
    return divideIntoRuns(
      watch,
      sortForeignRows(watchRows, notices),
      confirmedLineNumbers,
      context,
    );
  });
  return {
    histories: watches.map(({ history }) => history).filter(({ runs }) => runs.length > 0),
    notices,
    dateOrderQuestion,
    suspectedResets: watches.flatMap(({ suspectedResets }) => suspectedResets),
    unusedColumnNames: listUnusedColumnNames(table, Object.values(options.columns)),
  };
}

function findMappingQuestion({ columns, watchName }: ImportOptions): string | undefined {
  if (columns.date === undefined) {
    return 'Which column has the date?';
  }
  if (columns.offset === undefined && columns.watchTime === undefined) {
    return "Which column has the offset, or the watch's time?";
  }
  if (columns.watch === undefined && watchName.trim() === '') {
    return 'What is this watch called?';
  }
  return undefined;
}

/** In a log of dates only, the assumed time affects no rate, so it needs no notice. */
function reportMissingTimes(rows: readonly SpreadsheetRow[], notices: RowNotice[]): void {
  if (rows.some(row => row.hasTime)) {
    for (const { lineNumber } of rows.filter(row => !row.hasTime)) {
      createRowReporter(notices, lineNumber).reportChanged('The time is missing, so noon is used.');
    }
  }
}

/** Starts a run at each reset mark, and at each confirmed line that is still a suspected reset. */
function divideIntoRuns(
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
