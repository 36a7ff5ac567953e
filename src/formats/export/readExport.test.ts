import { DateTime } from 'luxon';
import Papa from 'papaparse';

import { formatExportCsv } from './formatExportCsv';
import { createHistory, getDayTime } from '../../../test/support/factories';
import { listRunOffsets, listRunRates, readContents } from '../../../test/support/importFiles';

const HISTORY = createHistory({ name: 'Glashütte' }, [
  {
    measurements: [
      { referenceAt: getDayTime(-5), offsetSec: 1.5, syncUncertaintySec: 0.021 },
      { referenceAt: getDayTime(-3), offsetSec: 11.5 },
    ],
  },
  {
    measurements: [
      { referenceAt: getDayTime(-2), offsetSec: 0 },
      { referenceAt: getDayTime(0), offsetSec: -6.2 },
    ],
  },
]);

/** Returns the export of HISTORY with `convertCell` applied to each cell below the header. */
function resaveExport(convertCell: (cell: string, column: string) => string, delimiter = ',') {
  const [header, ...rows] = Papa.parse<string[]>(formatExportCsv([HISTORY]).trim()).data;
  const newRows = rows.map(cells => cells.map((cell, index) => convertCell(cell, header[index])));
  return Papa.unparse([header, ...newRows], { delimiter });
}

function replaceCells(cellsByColumn: Record<string, string>) {
  return resaveExport((cell, column) => cellsByColumn[column] ?? cell);
}

function reformatTimes(format: string) {
  return resaveExport(cell =>
    cell.endsWith('Z') ? DateTime.fromISO(cell, { zone: 'utc' }).toFormat(format) : cell,
  );
}

/** German Excel reads 1.5 as 1 May, and the point in 0.021 as a thousands separator. */
function convertAsGermanExcel(cell: string) {
  return { '1.5': '01. Mai', '11.5': '11. Mai', '0.021': '21' }[cell] ?? cell;
}

test.each([
  ['German Excel', Buffer.from(resaveExport(convertAsGermanExcel, ';'), 'latin1')],
  ['decimal commas', resaveExport(cell => cell.replace(/^(-?\d+)\.(\d+)$/, '$1,$2'), ';')],
  ['rounded numbers', resaveExport(cell => cell.replace(/^(-?\d+)\.\d+$/, '$1'))],
  ['times without a zone', reformatTimes('yyyy-MM-dd HH:mm')],
])('has the same runs and rates after a save with %s', async (_, content) => {
  const { histories } = await readContents(content);

  expect(listRunRates(histories)).toEqual([5, -3.1]);
});

test.each(['a, "b"', 'cold; dry', 'two\nlines'])(
  'restores the note %j after Excel has opened and saved the export with semicolons',
  async note => {
    const history = createHistory({}, [{ measurements: [{ note }] }]);
    const lines = formatExportCsv([history]).trim().split(/\r?\n/);
    const rows = lines.map(line => line.split(';'));
    const length = Math.max(...rows.map(cells => cells.length));
    const paddedRows = rows.map(cells => Array.from({ length }, (_, index) => cells[index]));

    const { histories } = await readContents(Papa.unparse(paddedRows, { delimiter: ';' }));

    expect(histories).toEqual([history]);
  },
);

test('keeps times in UTC after a spreadsheet has dropped their zone', async () => {
  const text = reformatTimes('yyyy-MM-dd HH:mm:ss');

  const { histories } = await readContents(text, { timeZone: 'Asia/Tokyo' });

  expect(histories).toEqual([HISTORY]);
});

test('asks for the date order if a spreadsheet has made it ambiguous', async () => {
  const { pendingQuestion } = await readContents(reformatTimes('M/d/yyyy H:mm'));

  expect(pendingQuestion).toContain('“1/2/2027”');
});

test('restores runs from rows that were sorted differently', async () => {
  const [header, ...lines] = formatExportCsv([HISTORY]).trim().split('\r\n');

  const { histories } = await readContents([header, ...lines.reverse()].join('\n'));

  expect(histories).toEqual([HISTORY]);
});

test('leaves out a repeated row', async () => {
  const text = formatExportCsv([HISTORY]);

  const { histories } = await readContents(text + text.split('\r\n')[1]);

  expect(listRunOffsets(histories)[0]).toEqual([1.5, 11.5]);
});

test.each([
  [{ offsetSec: '9' }, 'changed', "doesn't match the row's two times"],
  [{ syncUncertaintySec: '21' }, 'changed', 'syncUncertaintySec “21”'],
  [{ watchUtcOffsetMinutes: '1440' }, 'changed', 'watchUtcOffsetMinutes “1440”'],
  [{ toleranceMinSecPerDay: '6', toleranceMaxSecPerDay: '-4' }, 'changed', 'minimum below'],
  [{ watchTime: '2020-01-01T00:00:00.000Z' }, 'skipped', 'more than an hour'],
  [{ referenceAt: '13:42.0' }, 'skipped', 'referenceAt “13:42.0”'],
  [{ runId: '' }, 'skipped', 'runId is missing'],
  [{ watchName: '' }, 'skipped', 'watchName is missing'],
])('reports the edited cells %j', async (cells, kind, expectedCause) => {
  const { notices } = await readContents(replaceCells(cells));

  expect(notices[0]).toEqual({
    kind,
    lineNumber: 2,
    message: expect.stringContaining(expectedCause),
  });
});

test('refuses an export without its runId column', async () => {
  const text = formatExportCsv([HISTORY]).replace('runId', 'other');

  await expect(readContents(text)).rejects.toThrow('lost its runId column');
});
