import type { Refusal } from './importTypes';

export const MAX_FILE_SIZE_BYTES = 50 * 1024 * 1024;
export const MAX_ROW_COUNT = 200_000;

export function createRefusal(message: string): Refusal {
  return { status: 'refused', message };
}

export const REFUSALS = {
  tooLarge: createRefusal(
    'This file is over 50 MB. Split it into smaller files and import them one at a time.',
  ),
  tooManyRows: createRefusal(
    'This file has over 200,000 rows. Split it into smaller files and import them one at a time.',
  ),
  workbook: createRefusal(
    'This is a workbook or an archive, such as an .xlsx file. Open it in your spreadsheet app, save the sheet as CSV, and import that.',
  ),
  empty: createRefusal('This file is empty. Save or export it again, then import the new file.'),
  unknownFormat: createRefusal(
    'No table of dates and offsets was found in this file. Choose a Watch Accuracy export, a spreadsheet saved as CSV or TSV, or a WatchCheck 2 export.',
  ),
  noRows: createRefusal(
    'This file has column names but no rows. Check that you saved the right sheet.',
  ),
};
