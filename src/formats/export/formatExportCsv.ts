import Papa from 'papaparse';

import { EXPORT_COLUMNS, type ExportColumn } from './exportColumns';
import { escapeText } from './textEscaping';
import { formatIsoDateTime } from '../../domain/formatIsoDateTime';
import type { Measurement, Run, Watch, WatchHistory } from '../../domain/types';

type ExportCell = string | number | null | undefined;
type ExportCells = Partial<Record<ExportColumn, ExportCell>>;

const LINE_END = '\r\n';

/** Returns RFC 4180 text. Without the byte order mark, Excel would not read it as UTF-8. */
export function formatExportCsv(histories: readonly WatchHistory[]): string {
  const rows = [[...EXPORT_COLUMNS], ...histories.flatMap(listRows)];
  return Papa.BYTE_ORDER_MARK + Papa.unparse(rows, { newline: LINE_END }) + LINE_END;
}

function listRows({ watch, runs }: WatchHistory): ExportCell[][] {
  const watchCells = encodeWatch(watch);
  if (runs.length === 0) {
    return [EXPORT_COLUMNS.map(column => watchCells[column])];
  }
  return runs.flatMap(({ run, measurements }) => {
    const sharedCells = { ...watchCells, ...encodeRun(run) };
    return measurements
      .map(encodeMeasurement)
      .map(cells => EXPORT_COLUMNS.map(column => cells[column] ?? sharedCells[column]));
  });
}

function encodeWatch(watch: Watch): ExportCells {
  return {
    watchId: escapeText(watch.id),
    watchName: escapeText(watch.name),
    maker: escapeText(watch.maker),
    model: escapeText(watch.model),
    movement: escapeText(watch.movement),
    watchNotes: escapeText(watch.notes),
    toleranceMinSecPerDay: watch.tolerance?.minSecPerDay,
    toleranceMaxSecPerDay: watch.tolerance?.maxSecPerDay,
    // A spreadsheet would translate true and false into its user's language.
    archived: Number(watch.archived),
    watchCreatedAt: watch.createdAt,
    watchUpdatedAt: watch.updatedAt,
  };
}

function encodeRun(run: Run): ExportCells {
  return {
    runId: escapeText(run.id),
    runLabel: escapeText(run.label),
    runStartedAt: run.startedAt,
    runEndedAt: run.endedAt,
    watchUtcOffsetMinutes: run.watchUtcOffsetMinutes,
    deviceUtcOffsetMinutes: run.deviceUtcOffsetMinutes,
  };
}

function encodeMeasurement(measurement: Measurement): ExportCells {
  return {
    measurementId: escapeText(measurement.id),
    referenceAt: formatIsoDateTime(measurement.referenceAt),
    watchTime: formatIsoDateTime(measurement.watchTime),
    offsetSec: measurement.offsetSec,
    position: measurement.position,
    note: escapeText(measurement.note),
    syncState: measurement.syncState,
    syncUncertaintySec: measurement.syncUncertaintySec,
    measurementCreatedAt: measurement.createdAt,
  };
}
