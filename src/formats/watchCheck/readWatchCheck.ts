import { group, groups } from 'd3-array';

import type { WatchCheckRecord } from './parseWatchCheckRecords';
import { formatIsoDateTime } from '../../domain/formatIsoDateTime';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/limits';
import type { Watch } from '../../domain/types';
import { limitText } from '../cells/limitText';
import { readPosition } from '../cells/readPosition';
import { cleanText } from '../cells/textNormalization';
import { createRowReporter, type RowReporter } from '../createRowReporter';
import { createForeignHistory, createForeignWatch, type ForeignRow } from '../foreignHistories';
import type { FileContents, ImportContext, RowNotice } from '../importTypes';
import { findDateProblem } from '../rangeChecks';
import { readForeignOffset } from '../readForeignOffset';
import { sortForeignRows } from '../sortForeignRows';

/** id|name|serial|createdAtEpochMs|comment */
const WATCH_FIELDS = /^(\d+)\|(.*?)\|([^|]*)\|(\d{0,13})\|([^]*)$/;

/** id|watchId|period|referenceEpochMs|watchEpochMs|position|temperature|comment */
const LOG_FIELDS = /^\d+\|(\d+)\|(-?\d+)\|(\d{1,13})\|(\d{1,13})\|([^|]*)\|([^|]*)\|([^]*)$/;

const UNSET_TEMPERATURE = -273;

interface LogRow extends ForeignRow {
  watchNumber: string;
  period: string;
  hasTemperature: boolean;
}

export function readWatchCheck(
  records: readonly WatchCheckRecord[],
  context: ImportContext,
): FileContents {
  const notices: RowNotice[] = [];
  const watchesByNumber = new Map<string, Watch>();
  for (const record of records.filter(({ kind }) => kind !== 'LOG')) {
    const reporter = createRowReporter(notices, record.lineNumber);
    const fields = record.kind === 'WATCH' ? WATCH_FIELDS.exec(record.text) : null;
    if (fields === null) {
      reporter.reportSkipped("This isn't a complete WATCH or LOG line.");
    } else if (watchesByNumber.has(fields[1])) {
      reporter.reportSkipped(`The file already has a watch number ${fields[1]}.`);
    } else {
      watchesByNumber.set(fields[1], readWatch(fields, context, reporter));
    }
  }
  const rows = records
    .filter(({ kind }) => kind === 'LOG')
    .flatMap(record => readLogRow(record, watchesByNumber, context, notices) ?? []);
  const rowsByWatchNumber = group(rows, row => row.watchNumber);
  const histories = [...watchesByNumber].map(([watchNumber, watch]) => {
    const watchRows = sortForeignRows(rowsByWatchNumber.get(watchNumber) ?? [], notices);
    const runs = groups(watchRows, row => row.period).map(([, runRows]) => shiftPositions(runRows));
    return createForeignHistory(watch, runs, context);
  });
  const unusedColumnNames = rows.some(row => row.hasTemperature) ? ['Temperature'] : [];
  return { histories, notices, unusedColumnNames };
}

function readWatch(
  [, watchNumber, name, serial, createdAtMs, comment]: readonly string[],
  context: ImportContext,
  reporter: RowReporter,
): Watch {
  const limitedName = limitText(cleanText(name), MAX_NAME_LENGTH, 'watch name', reporter);
  const watch = createForeignWatch(limitedName ?? `Watch ${watchNumber}`, context);
  const serialLine = cleanField(serial) === '' ? '' : `Serial number: ${cleanField(serial)}`;
  const notes = `${serialLine}\n${cleanField(comment)}`.trim();
  return {
    ...watch,
    notes: limitText(notes, MAX_NOTE_LENGTH, 'comment', reporter),
    createdAt: createdAtMs === '' ? watch.createdAt : formatIsoDateTime(Number(createdAtMs)),
  };
}

function readLogRow(
  { text, lineNumber }: WatchCheckRecord,
  watchesByNumber: ReadonlyMap<string, Watch>,
  { now }: ImportContext,
  notices: RowNotice[],
): LogRow | null {
  const reporter = createRowReporter(notices, lineNumber);
  const fields = LOG_FIELDS.exec(text);
  if (fields === null) {
    return reporter.reportSkipped('This LOG line lacks a value, or has text in place of a number.');
  }
  const [, watchNumber, period, referenceMs, watchMs, position, temperature, comment] = fields;
  if (!watchesByNumber.has(watchNumber)) {
    return reporter.reportSkipped(`The file has no watch number ${watchNumber}.`);
  }
  const referenceAt = Number(referenceMs);
  const problem = findDateProblem(referenceAt, now);
  if (problem !== null) {
    return reporter.reportSkipped(problem);
  }
  const offsetMs = readForeignOffset(Number(watchMs) - referenceAt, reporter);
  if (offsetMs === null) {
    return null;
  }
  return {
    lineNumber,
    watchNumber,
    period,
    referenceAt,
    offsetMs,
    position: cleanField(position) === '' ? 'onWrist' : readPosition(position, reporter),
    note: limitText(cleanField(comment), MAX_NOTE_LENGTH, 'comment', reporter),
    hasTemperature: cleanField(temperature) !== '' && Number(temperature) !== UNSET_TEMPERATURE,
  };
}

/** WatchCheck writes a missing value as "null". */
function cleanField(field: string): string {
  const text = cleanText(field);
  return text === 'null' ? '' : text;
}

/** WatchCheck's position is that of the interval that ends at a row. Ours starts there. */
function shiftPositions(rows: readonly ForeignRow[]): ForeignRow[] {
  return rows.map((row, index) => ({ ...row, position: (rows.at(index + 1) ?? row).position }));
}
