import { greatest, max } from 'd3-array';
import Papa from 'papaparse';

import { isFilled } from './tableColumns';
import { isDateCell } from '../cells/parseDateTime';
import { countKnownHeaders } from '../spreadsheet/headerMatching';

/** The first one wins a tie. A comma is last because it also occurs inside numbers and dates. */
const DELIMITERS = ['\t', ';', '|', ','];

const SAMPLE_LENGTH = 65_536;
const SAMPLE_ROW_COUNT = 100;
const MIN_COLUMN_COUNT = 2;

interface HeaderLayout {
  /** Untrimmed. Each is '' if the table has no header row. */
  headers: string[];
  /** The number of rows up to and including the header row, empty ones too. */
  leadingRowCount: number;
}

export interface TableLayout extends HeaderLayout {
  delimiter: string;
  /** CRLF counts as LF, so that one file can mix the two. */
  newline: '\n' | '\r';
}

/**
 * Finds the delimiter and the header row together. Papa Parse's own guess compares the lengths of
 * the first ten rows, which a title or a decimal comma defeats.
 */
export function detectTableLayout(text: string): TableLayout | undefined {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const newline = /\r(?![\r\n])|\n/.exec(sample)?.[0] === '\r' ? '\r' : '\n';
  const candidates = DELIMITERS.flatMap(delimiter => {
    const rows = Papa.parse<string[]>(sample, {
      delimiter,
      newline,
      preview: SAMPLE_ROW_COUNT,
    }).data;
    const layout = findKnownHeader(rows) ?? findUnknownHeader(rows);
    return layout === undefined
      ? []
      : { ...layout, delimiter, hasData: rows.slice(layout.leadingRowCount).some(isDataRow) };
  });
  const candidatesWithData = candidates.filter(({ hasData }) => hasData);
  const best = greatest(
    candidatesWithData.length > 0 ? candidatesWithData : candidates,
    ({ headers }) => countKnownHeaders(headers),
  );
  return best && { ...best, newline };
}

/** Returns the row above the data with the most known column names, the lowest one in a tie. */
function findKnownHeader(rows: readonly string[][]): HeaderLayout | undefined {
  let layout;
  let bestCount = MIN_COLUMN_COUNT;
  for (const [rowIndex, cells] of rows.entries()) {
    if (isDataRow(cells)) {
      if (layout !== undefined) {
        break;
      }
    } else if (countKnownHeaders(cells) >= bestCount) {
      bestCount = countKnownHeaders(cells);
      layout = { headers: cells, leadingRowCount: rowIndex + 1 };
    }
  }
  return layout;
}

/** Takes the row above the first one with a date as the header, for the user to map. */
function findUnknownHeader(rows: readonly string[][]): HeaderLayout | undefined {
  const leadingRowCount = rows.findIndex(isDataRow);
  if (leadingRowCount === -1) {
    return undefined;
  }
  const headerCells = rows.slice(0, leadingRowCount).filter(hasSeveralValues).at(-1) ?? [];
  const length = max(rows, cells => cells.length) ?? 0;
  return {
    headers: Array.from({ length }, (_, index) => headerCells[index] ?? ''),
    leadingRowCount,
  };
}

function isDataRow(cells: readonly string[]): boolean {
  return hasSeveralValues(cells) && cells.some(isDateCell);
}

function hasSeveralValues(cells: readonly string[]): boolean {
  return cells.filter(isFilled).length >= MIN_COLUMN_COUNT;
}
