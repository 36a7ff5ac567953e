import { groups } from 'd3-array';

import { divideIntoRuns } from './divideIntoRuns';
import { keepFirstRowOfEachDay } from './keepFirstRowOfEachDay';
import { keepFirstTable } from './keepFirstTable';
import { findQualifierColumns } from './qualifierColumns';
import { readSpreadsheetRows, type SpreadsheetRow } from './readSpreadsheetRows';
import { resolveDateOrder } from '../cells/resolveDateOrder';
import { foldWatchName } from '../cells/textNormalization';
import { createRowReporter } from '../createRowReporter';
import { createForeignHistory, createForeignWatch } from '../foreignHistories';
import type { FileContents, ImportContext, ImportOptions, RowNotice } from '../importTypes';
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

  const usedTable = options.columns.watch === undefined ? keepFirstTable(table) : table;
  const qualifiers = findQualifierColumns(usedTable, options.columns);
  const notices = [...usedTable.notices];
  const rows = readSpreadsheetRows(
    usedTable,
    { ...options, dateOrder, qualifiers },
    context,
    notices,
  );
  reportMissingTimes(rows, notices);
  const confirmedLineNumbers = new Set(options.resetLineNumbers);
  const watches = groups(rows, row => foldWatchName(row.watchName)).map(([, watchRows]) => {
    const watch = createForeignWatch(watchRows[0].watchName, context);
    const sortedRows = sortForeignRows(watchRows, notices);
    const { runs, suspectedResets } = divideIntoRuns(
      watch,
      sortedRows,
      confirmedLineNumbers,
      context,
    );
    const keptRuns = runs.map(runRows => keepFirstRowOfEachDay(runRows, context.timeZone, notices));
    return { history: createForeignHistory(watch, keptRuns, context), suspectedResets };
  });
  return {
    histories: watches.map(({ history }) => history).filter(({ runs }) => runs.length > 0),
    notices,
    dateOrderQuestion,
    suspectedResets: watches.flatMap(({ suspectedResets }) => suspectedResets),
    unusedColumnNames: listUnusedColumnNames(
      table,
      Object.values({ ...options.columns, ...qualifiers }),
    ),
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
