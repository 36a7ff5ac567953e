import Papa from 'papaparse';

import { detectTableLayout, type TableLayout } from './detectTableLayout';
import { isFilled } from './tableColumns';
import { createRowReporter } from '../createRowReporter';
import type { Refusal, RowNotice } from '../importTypes';
import { createRefusal, MAX_ROW_COUNT, REFUSALS } from '../refusals';

export interface TableRow {
  /** The line of the file on which the row starts, from 1. */
  lineNumber: number;
  /** Untrimmed. */
  cells: readonly string[];
}

export interface Table {
  headers: readonly string[];
  /** The rows below the header, without the empty ones. */
  rows: readonly TableRow[];
  /** The rows that do not fit the header, and so are not among `rows`. */
  notices: readonly RowNotice[];
}

/** Splits CSV or TSV text into its header and rows. */
export function parseTable(text: string): { status: 'parsed'; table: Table } | Refusal {
  const layout = detectTableLayout(text);
  if (layout === undefined) {
    return REFUSALS.unknownFormat;
  }
  const result = splitRows(removePadding(text, layout), layout);
  if (result.status === 'refused') {
    return result;
  }
  // A padded header keeps its quotation marks, because it was split before `removePadding`.
  const headers = layout.headers.map(header => header.trim().replace(/^"(.*)"$/, '$1'));
  const rows: TableRow[] = [];
  const notices: RowNotice[] = [];
  for (const row of result.rows) {
    if (row.cells.slice(headers.length).some(isFilled)) {
      createRowReporter(notices, row.lineNumber).reportSkipped(
        'This row has more values than there are columns. Put quotation marks around a value that contains the separator.',
      );
    } else {
      rows.push(row);
    }
  }
  return { status: 'parsed', table: { headers, rows, notices } };
}

/** Papa Parse takes a quotation mark as text unless it directly follows the delimiter. */
function removePadding(text: string, { delimiter, headers }: TableLayout): string {
  const isPadded = headers.slice(1).some(header => header.startsWith(' '));
  const quotedCellOrPaddedDelimiter = new RegExp(`("[^"]*")|([${delimiter}]) +`, 'g');
  return isPadded ? text.replace(quotedCellOrPaddedDelimiter, '$1$2') : text;
}

function splitRows(
  text: string,
  { delimiter, newline, leadingRowCount }: TableLayout,
): { status: 'split'; rows: TableRow[] } | Refusal {
  const rows: TableRow[] = [];
  let refusal: Refusal | undefined;
  let rowCount = 0;
  let lineNumber = 1;
  let newlineIndex = text.indexOf(newline);
  Papa.parse<string[]>(text, {
    delimiter,
    newline,
    step: ({ data: cells, errors, meta }, parser) => {
      rowCount += 1;
      if (rowCount > leadingRowCount && cells.some(isFilled)) {
        cells[cells.length - 1] = cells[cells.length - 1].replace(/\r$/, '');
        rows.push({ lineNumber, cells: shareRepeatedCells(cells, rows.at(-1)?.cells ?? []) });
      }
      if (errors.length > 0 || rows.length > MAX_ROW_COUNT) {
        refusal = errors.length > 0 ? createQuoteRefusal(lineNumber) : REFUSALS.tooManyRows;
        parser.abort();
      }
      // A quoted cell can span several lines.
      while (newlineIndex !== -1 && newlineIndex < meta.cursor) {
        lineNumber += 1;
        newlineIndex = text.indexOf(newline, newlineIndex + 1);
      }
    },
  });
  return refusal ?? (rows.length === 0 ? REFUSALS.noRows : { status: 'split', rows });
}

/** Saves memory by reusing the string of an equal cell above, as most of an export's cells have. */
function shareRepeatedCells(cells: readonly string[], previousCells: readonly string[]): string[] {
  return cells.map((cell, index) => (cell === previousCells[index] ? previousCells[index] : cell));
}

/** After a stray quotation mark, it is unknown where any later row starts. */
function createQuoteRefusal(lineNumber: number): Refusal {
  return createRefusal(
    `Line ${lineNumber} has a quotation mark that isn't closed at the end of its value. Correct it, or save the file again from your spreadsheet app.`,
  );
}
