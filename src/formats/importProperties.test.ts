import fc from 'fast-check';

import { createDefaultImportOptions } from './createDefaultImportOptions';
import { formatExportCsv } from './export/formatExportCsv';
import { mergeHistories } from './merge/mergeHistories';
import { parseImportFile } from './parseImportFile';
import { readFileContents } from './readFileContents';
import { createSeededDatabase } from '../../test/support/createTestDatabase';
import { createHistory, getDayTime, START_TIME } from '../../test/support/factories';
import {
  createPickedFile,
  IMPORT_CONTEXT,
  listMeasurements,
  loadFixture,
} from '../../test/support/importFiles';
import { replaceRuns } from '../domain/replaceRuns';
import { POSITIONS } from '../domain/types';
import type { Database } from '../services/Database';
import { deleteAllData } from '../storage/deleteAllData';
import { readAllHistories } from '../storage/historyReads';
import { writeHistoryChanges } from '../storage/historyWrites';

const PARAMETERS = { seed: 20270107, numRuns: 100 };

const FRAGMENTS = [...'=+-@\'",;| \t\n\ra7.é😀', '\r\n', '""', 'e\u0301', '👩‍🔧', 'null'];

const fragment = fc.constantFrom(...FRAGMENTS);
const text = fc.string({ unit: fragment, minLength: 1, maxLength: 8 });
const optionalText = fc.option(text);
const epochMs = fc.integer({ min: getDayTime(-400), max: START_TIME });
const isoDateTime = epochMs.map(value => new Date(value).toISOString());
const utcOffsetMinutes = fc.integer({ min: -720, max: 840 });

const measurement = fc.record({
  referenceAt: epochMs,
  offsetSec: fc.integer({ min: -360_000, max: 360_000 }).map(value => value / 100),
  position: fc.constantFrom(...POSITIONS),
  note: optionalText,
  syncState: fc.constantFrom('synced', 'unsynced'),
  syncUncertaintySec: fc.option(fc.nat(1546).map(value => value / 1000)),
  createdAt: isoDateTime,
});

const run = fc.record({
  label: optionalText,
  watchUtcOffsetMinutes: utcOffsetMinutes,
  deviceUtcOffsetMinutes: utcOffsetMinutes,
  measurements: fc.array(measurement, { minLength: 1, maxLength: 4 }),
});

const watch = fc.record({
  name: fc.oneof(text, fc.constant('Pilot')),
  maker: optionalText,
  model: optionalText,
  movement: optionalText,
  notes: optionalText,
  tolerance: fc.option(fc.constant({ minSecPerDay: -4.5, maxSecPerDay: 6 })),
  archived: fc.boolean(),
  createdAt: isoDateTime,
  updatedAt: isoDateTime,
});

const history = fc.tuple(watch, fc.array(run, { maxLength: 3 })).map(([fields, runs]) => {
  const unsorted = createHistory(fields, runs);
  return replaceRuns(unsorted, unsorted.runs, unsorted.runs);
});

const histories = fc.array(history, { minLength: 1, maxLength: 3 });

/** Each edit replaces one character, at a relative position, with a fragment or with nothing. */
const edits = fc.array(fc.tuple(fc.noBias(fc.nat(999)), fc.oneof(fragment, fc.constant(''))));

function applyEdits(original: string, replacements: [number, string][]) {
  return replacements.reduce((edited, [permille, replacement]) => {
    const index = Math.floor((edited.length * permille) / 1000);
    return edited.slice(0, index) + replacement + edited.slice(index + 1);
  }, original);
}

async function importText(database: Database, fileText: string) {
  const result = await parseImportFile(createPickedFile(fileText));
  if (result.status === 'parsed') {
    const options = createDefaultImportOptions(result.file, 'Log.csv');
    const contents = readFileContents(result.file, options, IMPORT_CONTEXT);
    const stored = await readAllHistories(database);
    const changes = mergeHistories(stored, contents.histories, IMPORT_CONTEXT.createId);
    await writeHistoryChanges(database, changes);
  }
  return readAllHistories(database);
}

test('export, delete all, import restores identical data', async () => {
  const property = fc.asyncProperty(histories, async original => {
    const database = await createSeededDatabase(original);
    const csv = formatExportCsv(await readAllHistories(database));
    await deleteAllData(database);

    expect(await importText(database, csv)).toEqual(original);
  });

  await fc.assert(property, PARAMETERS);
});

test('an import leaves every stored measurement as it was', async () => {
  const property = fc.asyncProperty(histories, histories, async (stored, imported) => {
    const result = await importText(await createSeededDatabase(stored), formatExportCsv(imported));

    expect(listMeasurements(result)).toEqual(expect.arrayContaining(listMeasurements(stored)));
  });

  await fc.assert(property, PARAMETERS);
});

test('the same export twice adds nothing, even if it is damaged', async () => {
  const property = fc.asyncProperty(
    histories,
    histories,
    edits,
    async (stored, imported, damage) => {
      const database = await createSeededDatabase(stored);
      const csv = applyEdits(formatExportCsv(imported), damage);
      const firstResult = await importText(database, csv);

      expect(await importText(database, csv)).toEqual(firstResult);
    },
  );

  await fc.assert(property, PARAMETERS);
});

test.each(['semicolon_decimal_comma.csv', 'clock_times.csv', 'watchcheck2.data'])(
  '%s twice adds nothing, even if it is damaged',
  async name => {
    const original = Buffer.from(await loadFixture(name).readBytes()).toString();
    const property = fc.asyncProperty(edits, async damage => {
      const database = await createSeededDatabase();
      const firstResult = await importText(database, applyEdits(original, damage));

      expect(await importText(database, applyEdits(original, damage))).toEqual(firstResult);
    });

    await fc.assert(property, PARAMETERS);
  },
);
