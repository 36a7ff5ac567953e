import { inspectFile } from './inspectFile';
import { createPickedFile, IMPORT_CONTEXT, loadFixture } from '../test/support/importFiles';

async function listRuns(fixtureName: string) {
  return (await inspectFile(loadFixture(fixtureName), IMPORT_CONTEXT)).runs;
}

test('reads a spreadsheet with a title, semicolons and decimal commas', async () => {
  expect(await listRuns('semicolon_decimal_comma.csv')).toEqual([
    {
      watchName: 'Pilot',
      measurementCount: 3,
      rateSecPerDay: 3.5,
      ratesByPosition: { dialUp: 2.5, crownDown: 4 },
      notes: ['After winding', 'Café; cold room'],
    },
  ]);
});

test('reads watch times that cross midnight, newest first', async () => {
  expect(await listRuns('clock_times.csv')).toMatchObject([
    { watchName: 'clock_times', rateSecPerDay: 5 },
    { watchName: 'clock_times', rateSecPerDay: -3 },
  ]);
});

test('reads a WatchCheck 2 export', async () => {
  expect(await listRuns('watchcheck2.data')).toEqual([
    {
      watchName: 'Taucher Glashütte',
      measurementCount: 3,
      rateSecPerDay: 5,
      ratesByPosition: { dialUp: 2, onWrist: 8 },
      notes: ['wound | set'],
    },
    {
      watchName: 'Taucher Glashütte',
      measurementCount: 2,
      rateSecPerDay: -1.5,
      ratesByPosition: { crownDown: -1.5 },
      notes: [],
    },
    {
      watchName: 'Field',
      measurementCount: 2,
      rateSecPerDay: -7,
      ratesByPosition: { onWrist: -7 },
      notes: ['first line\nsecond line'],
    },
  ]);
});

test.each(['export_libreoffice_us.csv', 'export_libreoffice_de.csv'])(
  'reads the runs and rates of %s, which LibreOffice saved',
  async name => {
    expect(await listRuns(name)).toMatchObject([
      { watchName: 'Taucher Glashütte', rateSecPerDay: -1.5, notes: ['a, "b"\nc; d', '+5 fast'] },
      { watchName: 'Taucher Glashütte', rateSecPerDay: -4.2, notes: ['After winding'] },
    ]);
  },
);

test('gives the reasons if no row is readable', async () => {
  expect(await inspectFile(createPickedFile('Date,Offset\n2026-03-13,'), IMPORT_CONTEXT)).toEqual({
    isImportable: false,
    runs: [],
    messages: ['Line 2 skipped: The offset is missing.', 'No row of this file can be imported.'],
  });
});
