import {
  type ExportRow,
  getText,
  isExactTime,
  parseNumberInRange,
  parseTime,
  readLimitedText,
  readOptionalTime,
  readOptionalValue,
} from './exportCells';
import { computeOffsetSec } from '../../domain/computeOffsetSec';
import { formatIsoDateTime } from '../../domain/formatIsoDateTime';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { formatOffset } from '../../domain/numberFormats';
import { MS_PER_SECOND } from '../../domain/timeUnits';
import type { Measurement, SyncState } from '../../domain/types';
import { describeUnreadableCell, quoteCell } from '../cells/cellMessages';
import { readPosition } from '../cells/readPosition';
import { foldKeyword } from '../cells/textNormalization';
import { findOffsetProblem } from '../rangeChecks';

/**
 * No sync is this uncertain. A larger value comes from a spreadsheet that read the decimal point
 * of 0.021 as a thousands separator.
 */
const MAX_SYNC_UNCERTAINTY_SEC = 2;

export function readExportMeasurement(row: ExportRow, createId: () => string): Measurement | null {
  const { reportSkipped } = row.reporter;
  const referenceText = getText(row, 'referenceAt');
  const referenceAt = parseTime(referenceText, row.dateOrder);
  if (referenceAt === null) {
    return reportSkipped(
      describeUnreadableCell('referenceAt', referenceText, '2026-03-13 08:00:00'),
    );
  }
  const watchTime = readWatchTime(row, referenceAt);
  if (watchTime === null) {
    return reportSkipped(describeUnreadableCell('offsetSec', getText(row, 'offsetSec'), '1.5'));
  }
  const offsetSec = computeOffsetSec(watchTime, referenceAt);
  const runId = getText(row, 'runId');
  const problem = runId === '' ? 'The runId is missing.' : findOffsetProblem(offsetSec);
  if (problem !== null) {
    return reportSkipped(problem);
  }
  return {
    id: getText(row, 'measurementId') || createId(),
    runId,
    watchId: getText(row, 'watchId'),
    referenceAt,
    watchTime,
    offsetSec,
    position: readPosition(getText(row, 'position'), row.reporter),
    note: readLimitedText(row, 'note', MAX_NOTE_LENGTH),
    syncState: readOptionalValue(row, 'syncState', parseSyncState) ?? 'synced',
    syncUncertaintySec: readOptionalValue(row, 'syncUncertaintySec', parseUncertainty),
    createdAt: readOptionalTime(row, 'measurementCreatedAt') ?? formatIsoDateTime(referenceAt),
  };
}

/**
 * The export states each offset twice. A spreadsheet leaves the two times alone as text, but may
 * round `offsetSec` or turn 1.5 into 1 May, so that cell counts only if the times were reformatted.
 */
function readWatchTime(row: ExportRow, referenceAt: number): number | null {
  const offsetText = getText(row, 'offsetSec');
  const statedOffsetSec = parseNumberInRange(offsetText, -Infinity, Infinity);
  const watchTimeText = getText(row, 'watchTime');
  const areTimesExact = isExactTime(watchTimeText) && isExactTime(getText(row, 'referenceAt'));
  const watchTime = areTimesExact ? parseTime(watchTimeText, row.dateOrder) : null;
  if (watchTime === null) {
    return statedOffsetSec === null
      ? null
      : referenceAt + Math.round(statedOffsetSec * MS_PER_SECOND);
  }
  const offsetSec = computeOffsetSec(watchTime, referenceAt);
  if (statedOffsetSec !== null && statedOffsetSec !== offsetSec) {
    row.reporter.reportChanged(
      `The offsetSec ${quoteCell(offsetText)} doesn't match the row's two times, so their difference, ${formatOffset(offsetSec, 2)}, is used.`,
    );
  }
  return watchTime;
}

function parseSyncState(text: string): SyncState | null {
  const keyword = foldKeyword(text);
  return keyword === 'synced' || keyword === 'unsynced' ? keyword : null;
}

function parseUncertainty(text: string): number | null {
  return parseNumberInRange(text, 0, MAX_SYNC_UNCERTAINTY_SEC);
}
