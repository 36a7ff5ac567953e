import { formatCount } from '../../domain/numberFormats';
import type { ParsedFile } from '../../formats/importTypes';
import type { ImportSummary } from '../../formats/merge/summarizeImport';
import type { ColumnField } from '../../formats/spreadsheet/columnMapping';

export const FORMAT_NAMES: Record<ParsedFile['format'], string> = {
  export: 'Watch Accuracy export',
  spreadsheet: 'Spreadsheet',
  watchCheck: 'WatchCheck 2 export',
};

export const COLUMN_TEXTS: Record<ColumnField, { title: string; question: string }> = {
  date: { title: 'Date', question: 'Which column has the date of each reading?' },
  time: { title: 'Time', question: 'Which column has the true time, if it is not with the date?' },
  offset: { title: 'Offset', question: 'Which column says how many seconds the watch was ahead?' },
  watchTime: {
    title: "Watch's time",
    question: 'Which column has the time that the watch showed? It is used instead of an offset.',
  },
  watch: { title: 'Watch', question: 'Which column names the watch?' },
  position: {
    title: 'Position',
    question: 'Which column says where the watch was until the next reading?',
  },
  note: { title: 'Note', question: 'Which column has your notes?' },
  reset: {
    title: 'Reset mark',
    question: 'Which column marks the first reading after the watch was set?',
  },
};

/** Returns "2 watches and 40 measurements", without a part that is zero. */
export function describeAdditions({ watches, addedCount }: ImportSummary): string {
  const newWatchCount = watches.filter(({ isNew }) => isNew).length;
  const parts = [];
  if (newWatchCount > 0) {
    parts.push(formatCount(newWatchCount, 'watch', 'watches'));
  }
  if (addedCount > 0) {
    parts.push(formatCount(addedCount, 'measurement'));
  }
  return parts.join(' and ');
}

export function formatRowCount(file: ParsedFile): string {
  return formatCount((file.format === 'watchCheck' ? file.records : file.table.rows).length, 'row');
}
