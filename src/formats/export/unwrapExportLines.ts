import Papa from 'papaparse';

const EXPORT_HEADER = /^"?watchName,referenceAt,/;

/** A header that is quoted as a whole, or has gained empty cells. */
const WRAPPED_HEADER = /^(?:"|.*;\r?\n)/;

/** A line whose first quoted cell holds the name and both times. */
const WRAPPED_ROW = /\n"[^",\n]+(?:,[\dT:.-]{23}Z){2},/;

/**
 * Where the list separator is a semicolon, Excel opens each line of the export as one cell, and
 * saves it as such. Returns the original lines of such a file, and any other `text` unchanged.
 */
export function unwrapExportLines(text: string): string {
  const isWrapped =
    EXPORT_HEADER.test(text) && (WRAPPED_HEADER.test(text) || WRAPPED_ROW.test(text));
  if (!isWrapped) {
    return text;
  }
  return Papa.parse<string[]>(text, { delimiter: ';' })
    .data.map(cells => cells.join(';').replace(/;+$/, ''))
    .join('\n');
}
