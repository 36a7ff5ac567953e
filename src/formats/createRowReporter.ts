import type { RowNotice } from './importTypes';

const MAX_QUOTED_LENGTH = 40;

/** Records what the user must be told about one row. */
export interface RowReporter {
  /** Returns null, which a row reader returns in turn for a row that it leaves out. */
  reportSkipped: (message: string) => null;
  reportChanged: (message: string) => void;
}

/** Returns a reporter that appends to `notices`. */
export function createRowReporter(notices: RowNotice[], lineNumber: number): RowReporter {
  return {
    reportSkipped: message => {
      notices.push({ kind: 'skipped', lineNumber, message });
      return null;
    },
    reportChanged: message => {
      notices.push({ kind: 'changed', lineNumber, message });
    },
  };
}

export function quoteCell(cell: string): string {
  const text = cell.trim();
  return `“${text.slice(0, MAX_QUOTED_LENGTH)}${text.length > MAX_QUOTED_LENGTH ? '…' : ''}”`;
}

/** Returns "The date is missing." or "The date “soon” can't be read. Write it like 2026-03-13." */
export function describeUnreadableCell(fieldName: string, cell: string, example: string): string {
  return cell.trim() === ''
    ? `The ${fieldName} is missing.`
    : `The ${fieldName} ${quoteCell(cell)} can't be read. Write it like ${example}.`;
}
