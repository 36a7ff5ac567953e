import { isDateCell } from '../cells/parseDateTime';
import { createRowReporter } from '../createRowReporter';
import type { Table, TableRow } from '../table/parseTable';
import { getCell } from '../table/tableColumns';

/**
 * A sheet can stack a table for each watch, under a title and a copy of the header. Leaves out and
 * reports all but the first, whose rows would otherwise be mixed into one watch.
 */
export function keepFirstTable(table: Table): Table {
  const { headers, rows } = table;
  const isHeader = (row: TableRow): boolean =>
    headers.every((header, index) => getCell(row, index).trim() === header);
  const headerIndex = rows.findIndex(
    (row, index) => index > 0 && isHeader(row) && !rows[index - 1].cells.some(isDateCell),
  );
  if (headerIndex === -1) {
    return table;
  }
  const notices = [...table.notices];
  for (const { lineNumber } of rows.slice(headerIndex + 1)) {
    createRowReporter(notices, lineNumber).reportSkipped(
      `Line ${rows[headerIndex].lineNumber} starts another table. Save each watch as its own file, or delete that line if it is the same watch.`,
    );
  }
  return { headers, rows: rows.slice(0, headerIndex), notices };
}
