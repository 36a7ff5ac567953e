import type { Table, TableRow } from './parseTable';

/** The number of rows or cells from which the meaning of a column is guessed. */
export const SAMPLE_SIZE = 10;

/** Returns '' for an unmapped column, and for a cell that a short row lacks. */
export function getCell(
  { cells }: Pick<TableRow, 'cells'>,
  columnIndex: number | undefined,
): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

export function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}

export function getColumnName({ headers }: Table, columnIndex: number): string {
  return headers[columnIndex] || `Column ${columnIndex + 1}`;
}

/** Returns the first few cells of a column that are not empty. */
export function listSampleCells({ rows }: Table, columnIndex: number): string[] {
  const cells = [];
  for (let rowIndex = 0; rowIndex < rows.length && cells.length < SAMPLE_SIZE; rowIndex += 1) {
    const cell = getCell(rows[rowIndex], columnIndex);
    if (isFilled(cell)) {
      cells.push(cell.trim());
    }
  }
  return cells;
}

/** Returns the names of the columns that have values but are not among `usedIndexes`. */
export function listUnusedColumnNames(
  table: Table,
  usedIndexes: readonly (number | undefined)[],
): string[] {
  return [...table.headers.keys()]
    .filter(index => !usedIndexes.includes(index) && listSampleCells(table, index).length > 0)
    .map(index => getColumnName(table, index));
}
