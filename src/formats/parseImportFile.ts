import { decodeText } from './decodeText';
import {
  EXPORT_COLUMNS,
  indexExportColumns,
  REQUIRED_EXPORT_COLUMNS,
} from './export/exportColumns';
import { unwrapExportLines } from './export/unwrapExportLines';
import type { ParsedFile, Refusal } from './importTypes';
import { createRefusal, MAX_FILE_SIZE_BYTES, MAX_ROW_COUNT, REFUSALS } from './refusals';
import { parseTable, type Table } from './table/parseTable';
import { isWatchCheckText, parseWatchCheckRecords } from './watchCheck/parseWatchCheckRecords';
import type { PickedFile } from '../services/Files';

interface ParsedText {
  status: 'parsed';
  file: ParsedFile;
}

export type ParseResult = (ParsedText & { encodingWarning: string | null }) | Refusal;

/** The first bytes of a ZIP archive (.xlsx, .ods, .numbers) and of a compound file (.xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

/** These can have commas and dates in them, and so pass for a table. */
const JSON_OR_MARKUP = /^\s*(?:[<{]|\[\s*[[{])/;

/** Recognizes the format by content, whatever the file's name, and splits the file into rows. */
export async function parseImportFile(pickedFile: PickedFile): Promise<ParseResult> {
  if (pickedFile.sizeBytes > MAX_FILE_SIZE_BYTES) {
    return REFUSALS.tooLarge;
  }
  const bytes = await pickedFile.readBytes();
  if (
    WORKBOOK_SIGNATURES.some(signature => signature.every((byte, index) => bytes[index] === byte))
  ) {
    return REFUSALS.workbook;
  }
  const { text, encodingWarning } = decodeText(bytes);
  const result = parseText(text);
  return result.status === 'refused' ? result : { ...result, encodingWarning };
}

function parseText(text: string): ParsedText | Refusal {
  if (text.trim() === '') {
    return REFUSALS.empty;
  }
  if (JSON_OR_MARKUP.test(text)) {
    return REFUSALS.unknownFormat;
  }
  if (isWatchCheckText(text)) {
    const records = parseWatchCheckRecords(text);
    return records.length > MAX_ROW_COUNT
      ? REFUSALS.tooManyRows
      : { status: 'parsed', file: { format: 'watchCheck', records } };
  }
  const result = parseTable(unwrapExportLines(text));
  return result.status === 'refused' ? result : classifyTable(result.table);
}

function classifyTable(table: Table): ParsedText | Refusal {
  const columnIndexes = indexExportColumns(table.headers);
  if (columnIndexes.size <= EXPORT_COLUMNS.length / 2) {
    return { status: 'parsed', file: { format: 'spreadsheet', table } };
  }
  const missingColumn = REQUIRED_EXPORT_COLUMNS.find(column => !columnIndexes.has(column));
  return missingColumn === undefined
    ? { status: 'parsed', file: { format: 'export', table } }
    : createRefusal(
        `This export has lost its ${missingColumn} column. Import the file as the app exported it.`,
      );
}
