import { listMeasurements, readContents } from '../../../test/support/importFiles';

function readLines(...lines: string[]) {
  const watchLine = 'WATCH: 1|Field|A123|1767000000000|Hand-wound';
  return readContents(['WatchCheck2', watchLine, ...lines].join('\n'));
}

test("keeps a watch's serial number, comment and creation time", async () => {
  const { histories } = await readLines();

  expect(histories[0].watch).toMatchObject({
    name: 'Field',
    notes: 'Serial number: A123\nHand-wound',
    createdAt: '2025-12-29T09:20:00.000Z',
  });
});

test('gives each measurement the position of the next row in its own run', async () => {
  const { histories } = await readLines(
    'LOG: 1|1|0|1767200000000|1767200000000|DU|-273|',
    'LOG: 2|1|0|1767300000000|1767300000000|6U|-273|',
    'LOG: 3|1|0|1767400000000|1767400000000|12U|-273|',
    'LOG: 4|1|1|1767500000000|1767500000000|WINDER|-273|',
  );

  expect(listMeasurements(histories).map(({ position }) => position)).toEqual([
    'crownLeft',
    'crownRight',
    'crownRight',
    'other',
  ]);
});

test('says that temperatures are not imported', async () => {
  const { unusedColumnNames } = await readLines('LOG: 1|1|0|1767200000000|1767200000000|DU|21|');

  expect(unusedColumnNames).toEqual(['Temperature']);
});

test('does not count the hour of a clock change', async () => {
  const { histories } = await readLines('LOG: 1|1|0|1767200000000|1767196404000|DU|-273|');

  expect(listMeasurements(histories)[0].offsetSec).toBe(4);
});

test.each([
  ['LOG: 1|1|0|1767200000000', 'lacks a value'],
  ['LOG: 1|9|0|1767200000000|1767200000000|DU|-273|', 'no watch number 9'],
  ['LOG: 1|1|0|1767200000000|1767207200000|DU|-273|', 'more than an hour'],
  ['WATCH: 1|Again|||', 'already has a watch number 1'],
  ['WATCH: 2|Cut', "isn't a complete"],
])('leaves out "%s", with its line and reason', async (line, expectedCause) => {
  const { notices } = await readLines(line);

  expect(notices).toEqual([
    { kind: 'skipped', lineNumber: 3, message: expect.stringContaining(expectedCause) },
  ]);
});
