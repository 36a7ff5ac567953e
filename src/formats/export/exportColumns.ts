import { foldKeyword } from '../cells/textNormalization';

/** The header of the export. What a person reads in a spreadsheet comes first. */
export const EXPORT_COLUMNS = [
  'watchName',
  'referenceAt',
  'watchTime',
  'offsetSec',
  'position',
  'note',
  'syncState',
  'syncUncertaintySec',
  'measurementCreatedAt',
  'runLabel',
  'runStartedAt',
  'runEndedAt',
  'watchUtcOffsetMinutes',
  'deviceUtcOffsetMinutes',
  'maker',
  'model',
  'movement',
  'watchNotes',
  'toleranceMinSecPerDay',
  'toleranceMaxSecPerDay',
  'archived',
  'watchCreatedAt',
  'watchUpdatedAt',
  'watchId',
  'runId',
  'measurementId',
] as const;

export type ExportColumn = (typeof EXPORT_COLUMNS)[number];

/** Without these, rows cannot be assigned to their watches and runs. */
export const REQUIRED_EXPORT_COLUMNS = ['watchName', 'watchId', 'runId', 'referenceAt'] as const;

/** Returns the index of each export column among `headers`, in whatever order and letter case. */
export function indexExportColumns(headers: readonly string[]): Map<ExportColumn, number> {
  const keywords = headers.map(foldKeyword);
  return new Map(
    EXPORT_COLUMNS.map(column => [column, keywords.indexOf(foldKeyword(column))] as const).filter(
      ([, index]) => index !== -1,
    ),
  );
}
