import { groups, sort } from 'd3-array';

import { readExport } from './export/readExport';
import type {
  FileContents,
  ImportContext,
  ImportOptions,
  ParsedFile,
  RowNotice,
} from './importTypes';
import { readSpreadsheet } from './spreadsheet/readSpreadsheet';
import { readWatchCheck } from './watchCheck/readWatchCheck';

/** Returns the histories in `file`, and what the user must be told or asked about it. */
export function readFileContents(
  file: ParsedFile,
  options: ImportOptions,
  context: ImportContext,
): FileContents {
  const contents = readFormat(file, options, context);
  return { ...contents, notices: arrangeNotices(contents.notices) };
}

function readFormat(
  file: ParsedFile,
  options: ImportOptions,
  context: ImportContext,
): FileContents {
  switch (file.format) {
    case 'export':
      return readExport(file.table, options, context);
    case 'spreadsheet':
      return readSpreadsheet(file.table, options, context);
    case 'watchCheck':
      return readWatchCheck(file.records, context);
  }
}

/** Sorts by line. A row that is left out keeps only the first reason for that. */
function arrangeNotices(notices: readonly RowNotice[]): RowNotice[] {
  const sortedNotices = sort(notices, ({ lineNumber }) => lineNumber);
  return groups(sortedNotices, ({ lineNumber }) => lineNumber).flatMap(
    ([, rowNotices]) => rowNotices.find(({ kind }) => kind === 'skipped') ?? rowNotices,
  );
}
