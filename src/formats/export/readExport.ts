import { type ExportRow, getText, isExactTime } from './exportCells';
import { type ExportColumn, indexExportColumns } from './exportColumns';
import { readExportRun } from './readExportRun';
import { readExportWatch } from './readExportWatch';
import { groupByKey } from '../../domain/groupByKey';
import { replaceRuns } from '../../domain/replaceRuns';
import type { WatchHistory } from '../../domain/types';
import { resolveDateOrder } from '../cells/resolveDateOrder';
import { createRowReporter } from '../createRowReporter';
import type { FileContents, ImportContext, ImportOptions } from '../importTypes';
import type { Table } from '../table/parseTable';
import { getCell, listUnusedColumnNames } from '../table/tableColumns';

/** A row that has none of these stands for a watch without measurements. */
const MEASUREMENT_COLUMNS: ExportColumn[] = ['referenceAt', 'offsetSec', 'runId', 'measurementId'];

/** Reads the app's own export, untouched or saved again by a spreadsheet. */
export function readExport(
  table: Table,
  options: ImportOptions,
  context: ImportContext,
): FileContents {
  const columnIndexes = indexExportColumns(table.headers);
  const reformattedTimes = table.rows
    .map(row => getCell(row, columnIndexes.get('referenceAt')))
    .filter(cell => !isExactTime(cell));
  const { dateOrder, question } = resolveDateOrder(reformattedTimes, options.dateOrder);
  if (dateOrder === null) {
    return {
      histories: [],
      notices: [],
      pendingQuestion: question.text,
      dateOrderQuestion: question,
    };
  }
  const notices = [...table.notices];
  const rows = table.rows.map(({ cells, lineNumber }) => ({
    cells,
    columnIndexes,
    dateOrder,
    reporter: createRowReporter(notices, lineNumber),
  }));
  const rowsByWatchId = groupByKey(selectIdentifiedRows(rows), row => getText(row, 'watchId'));
  const histories = [...rowsByWatchId.values()].map(watchRows =>
    readExportHistory(watchRows, context),
  );
  return {
    histories,
    notices,
    dateOrderQuestion: question,
    unusedColumnNames: listUnusedColumnNames(table, [...columnIndexes.values()]),
  };
}

/** Leaves out, and reports, a row without its watch and one with a repeated `measurementId`. */
function selectIdentifiedRows(rows: readonly ExportRow[]): ExportRow[] {
  const identifiedRows = [];
  const measurementIds = new Set<string>();
  for (const row of rows) {
    const measurementId = getText(row, 'measurementId');
    if (getText(row, 'watchId') === '' || getText(row, 'watchName') === '') {
      row.reporter.reportSkipped('The watchId or the watchName is missing.');
    } else if (measurementId !== '' && measurementIds.has(measurementId)) {
      row.reporter.reportSkipped('An earlier row has the same measurementId.');
    } else {
      measurementIds.add(measurementId);
      identifiedRows.push(row);
    }
  }
  return identifiedRows;
}

/** The fields of a watch, and of a run, come from its first row. */
function readExportHistory(rows: readonly ExportRow[], context: ImportContext): WatchHistory {
  const measurementRows = rows.filter(row =>
    MEASUREMENT_COLUMNS.some(column => getText(row, column) !== ''),
  );
  const rowsByRunId = groupByKey(measurementRows, row => getText(row, 'runId'));
  const runs = [...rowsByRunId.values()].flatMap(runRows => readExportRun(runRows, context) ?? []);
  return replaceRuns({ watch: readExportWatch(rows[0], context.now), runs: [] }, [], runs);
}
