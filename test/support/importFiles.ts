import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { START_TIME } from './factories';
import { listOffsets } from './listOffsets';
import { estimateRunRate } from '../../src/domain/estimateRate';
import { roundRate } from '../../src/domain/roundRate';
import type { WatchHistory } from '../../src/domain/types';
import { createDefaultImportOptions } from '../../src/formats/createDefaultImportOptions';
import type { ImportContext, ImportOptions } from '../../src/formats/importTypes';
import { parseImportFile } from '../../src/formats/parseImportFile';
import { readFileContents } from '../../src/formats/readFileContents';
import type { PickedFile } from '../../src/services/Files';

export const IMPORT_CONTEXT: ImportContext = {
  timeZone: 'UTC',
  now: START_TIME,
  createId: () => randomUUID(),
};

/** Text is encoded as UTF-8. */
export function createPickedFile(content: string | Uint8Array, name = 'Log.csv'): PickedFile {
  const bytes = Uint8Array.from(Buffer.from(content));
  return { name, sizeBytes: bytes.length, readBytes: () => Promise.resolve(bytes) };
}

export function loadFixture(name: string) {
  return createPickedFile(readFileSync(path.join(__dirname, '../fixtures', name)), name);
}

/** Reads `content` as the import does, with the default options apart from `overrides`. */
export async function readContents(
  content: string | Uint8Array,
  { timeZone = 'UTC', ...overrides }: Partial<ImportOptions> & { timeZone?: string } = {},
) {
  const pickedFile = createPickedFile(content);
  const result = await parseImportFile(pickedFile);
  if (result.status === 'refused') {
    throw new Error(`Expected a readable file, received the refusal: ${result.message}`);
  }
  const options = { ...createDefaultImportOptions(result.file, pickedFile.name), ...overrides };
  return readFileContents(result.file, options, { ...IMPORT_CONTEXT, timeZone });
}

export function listMeasurements(histories: readonly WatchHistory[]) {
  return histories.flatMap(({ runs }) => runs).flatMap(({ measurements }) => measurements);
}

/** Returns the offsets of each run. */
export function listRunOffsets(histories: readonly WatchHistory[]) {
  return histories.flatMap(listOffsets);
}

/** Returns the displayed rate of each run. */
export function listRunRates(histories: readonly WatchHistory[]) {
  return histories
    .flatMap(({ runs }) => runs)
    .map(({ measurements }) => estimateRunRate(measurements))
    .map(estimate => estimate && roundRate(estimate.rateSecPerDay));
}
