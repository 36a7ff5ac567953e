import { estimateRunRate } from '../src/domain/estimateRate';
import { formatOffset } from '../src/domain/numberFormats';
import { roundRate } from '../src/domain/roundRate';
import {
  type Measurement,
  type Position,
  type PositionFilter,
  POSITIONS,
} from '../src/domain/types';
import { createDefaultImportOptions } from '../src/formats/createDefaultImportOptions';
import type { FileContents, ImportContext } from '../src/formats/importTypes';
import { mergeHistories } from '../src/formats/merge/mergeHistories';
import { parseImportFile } from '../src/formats/parseImportFile';
import { readFileContents } from '../src/formats/readFileContents';
import type { PickedFile } from '../src/services/Files';

export interface RunReport {
  watchName: string;
  measurementCount: number;
  /** Rounded as the app shows it. Null if there is not enough data. */
  rateSecPerDay: number | null;
  ratesByPosition: Partial<Record<Position, number>>;
  notes: string[];
}

export interface Inspection {
  /** False if the app would ask a question or refuse the file. */
  isImportable: boolean;
  runs: RunReport[];
  /** What the preview would tell the user. */
  messages: string[];
}

/** Returns what importing `pickedFile` into an empty app, with the default options, would do. */
export async function inspectFile(
  pickedFile: PickedFile,
  context: ImportContext,
): Promise<Inspection> {
  const result = await parseImportFile(pickedFile);
  if (result.status === 'refused') {
    return { isImportable: false, runs: [], messages: [result.message] };
  }
  const options = createDefaultImportOptions(result.file, pickedFile.name);
  const contents = readFileContents(result.file, options, context);
  const messages = [result.encodingWarning ?? [], listMessages(contents)].flat();
  if (contents.histories.length === 0) {
    const cause = contents.pendingQuestion ?? 'No row of this file can be imported.';
    return { isImportable: false, runs: [], messages: [...messages, cause] };
  }
  const runs = mergeHistories([], contents.histories, context.createId).flatMap(({ after }) =>
    after.runs.map(({ measurements }) => createRunReport(after.watch.name, measurements)),
  );
  return { isImportable: true, runs, messages };
}

function listMessages({
  notices,
  suspectedResets = [],
  unusedColumnNames = [],
}: FileContents): string[] {
  return [
    ...notices.map(({ kind, lineNumber, message }) => `Line ${lineNumber} ${kind}: ${message}`),
    ...suspectedResets.map(
      ({ lineNumber, previousOffsetSec, offsetSec }) =>
        `Line ${lineNumber}: the offset jumps from ${formatOffset(previousOffsetSec, 1)} to ${formatOffset(offsetSec, 1)}. The preview offers to start a new run here.`,
    ),
    ...unusedColumnNames.map(name => `Column not imported: ${name}`),
  ];
}

function createRunReport(watchName: string, measurements: readonly Measurement[]): RunReport {
  const ratesByPosition: RunReport['ratesByPosition'] = {};
  for (const position of POSITIONS) {
    const rateSecPerDay = computeRoundedRate(measurements, position);
    if (rateSecPerDay !== null) {
      ratesByPosition[position] = rateSecPerDay;
    }
  }
  return {
    watchName,
    measurementCount: measurements.length,
    rateSecPerDay: computeRoundedRate(measurements, 'all'),
    ratesByPosition,
    notes: measurements.flatMap(({ note }) => note ?? []),
  };
}

function computeRoundedRate(
  measurements: readonly Measurement[],
  filter: PositionFilter,
): number | null {
  const estimate = estimateRunRate(measurements, filter);
  return estimate === null ? null : roundRate(estimate.rateSecPerDay);
}
