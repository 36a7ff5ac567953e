import { isRunLabelHeader } from './headerMatching';
import { quoteCell } from '../cells/cellMessages';
import { parseBoolean } from '../cells/parseBoolean';
import { foldKeyword } from '../cells/textNormalization';
import type { RowReporter } from '../createRowReporter';

const RESET_KEYWORDS = ['reset', 'set', 'new', 'newrun', 'start'];

/** A column either marks the first row of each run, or labels each row with its run. */
export interface ResetMark {
  isReset: boolean;
  /** Such as the run's number, or the date on which the watch was set. Empty if there is none. */
  runLabel: string;
}

export function createResetMarkReader(
  header: string,
): (cell: string, reporter: RowReporter) => ResetMark {
  return isRunLabelHeader(header)
    ? cell => ({ isReset: false, runLabel: cell.trim() })
    : (cell, reporter) => ({ isReset: readResetFlag(cell, reporter), runLabel: '' });
}

function readResetFlag(cell: string, { reportChanged }: RowReporter): boolean {
  const isReset = parseBoolean(cell);
  if (isReset === null && !RESET_KEYWORDS.includes(foldKeyword(cell))) {
    reportChanged(`${quoteCell(cell)} is taken as a reset, so a new run starts here.`);
  }
  return isReset ?? true;
}
