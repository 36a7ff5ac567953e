import type { RowNotice } from './importTypes';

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
