import { listMeasurements, listRunOffsets, readContents } from '../../../test/support/importFiles';

describe('times', () => {
  test.each([
    ['Date', '2026-07-01 08:00', '2026-07-01T06:00Z'],
    ['Date', '2026-01-01 08:00', '2026-01-01T07:00Z'],
    ['Date', '2026-07-01', '2026-07-01T10:00Z'],
    ['Date', '2026-07-01T08:00-04:00', '2026-07-01T12:00Z'],
    ['Date (UTC)', '2026-07-01 08:00', '2026-07-01T08:00Z'],
  ])('in Berlin, reads %s %s as %s', async (header, cell, expectedTime) => {
    const text = `${header},Offset\n${cell},1`;

    const { histories } = await readContents(text, { timeZone: 'Europe/Berlin' });

    expect(listMeasurements(histories)[0].referenceAt).toBe(Date.parse(expectedTime));
  });

  test('reads a watch time from a 12-hour dial', async () => {
    const { histories } = await readContents('Date,Watch time\n2026-03-13 20:00:00,7:59:53');

    expect(listRunOffsets(histories)).toEqual([[-7]]);
  });

  test.each([
    ['2026-03-29 09:00:00,08:00:04', 4],
    ['2026-03-29 09:00:00,07:59:56', -4],
    ['2026-10-25 07:00:00,08:03:00', 180],
  ])('does not count the hour of a clock change in %s', async (row, expectedOffsetSec) => {
    const { histories } = await readContents(`Date,Watch time\n${row}`);

    expect(listRunOffsets(histories)).toEqual([[expectedOffsetSec]]);
  });

  test('takes the date from the row above if a row has only a time', async () => {
    const { histories } = await readContents('Date,Time,Offset\n2026-03-13,07:00,0\n,19:00,3');

    expect(listMeasurements(histories)[1].referenceAt).toBe(Date.parse('2026-03-13T19:00Z'));
  });

  test('leaves out times whose seconds a spreadsheet has dropped', async () => {
    const { notices } = await readContents('Date,Watch time\n3/13/26 20:00,3/13/26 20:00');

    expect(notices).toMatchObject([{ kind: 'skipped', message: expect.stringMatching(/seconds/) }]);
  });
});

describe('runs', () => {
  const UNMARKED_RESET_TEXT = 'Date,Offset\n2026-03-13,0\n2026-03-14,20\n2026-03-15,0';

  test('only suggests a run at an unmarked reset', async () => {
    const { histories, suspectedResets } = await readContents(UNMARKED_RESET_TEXT);

    expect(suspectedResets).toMatchObject([{ lineNumber: 4, previousOffsetSec: 20, offsetSec: 0 }]);
    expect(listRunOffsets(histories)).toEqual([[0, 20, 0]]);
  });

  test('starts a run at a confirmed reset', async () => {
    const { histories } = await readContents(UNMARKED_RESET_TEXT, { resetLineNumbers: [4] });

    expect(listRunOffsets(histories)).toEqual([[0, 20], [0]]);
  });

  test('ignores a confirmation of a line that is no longer suspected', async () => {
    const { histories } = await readContents(UNMARKED_RESET_TEXT, { resetLineNumbers: [3] });

    expect(listRunOffsets(histories)).toEqual([[0, 20, 0]]);
  });

  test.each([
    ['Run', '1', '2'],
    ['Date set', '2026-03-12', '2026-03-15'],
  ])('starts a run where the value under "%s" changes', async (header, first, second) => {
    const text = `${header},Date,Offset
      ${first},2026-03-13,0
      ${first},2026-03-14,4
      ${second},2026-03-15,3
      ${second},2026-03-16,5`;

    expect(listRunOffsets((await readContents(text)).histories)).toEqual([
      [0, 4],
      [3, 5],
    ]);
  });

  test('honours a reset mark on a row without an offset', async () => {
    const text = 'Date,Offset,Reset\n2026-03-13,9,\n2026-03-14,,x\n2026-03-15,2,';

    expect(listRunOffsets((await readContents(text)).histories)).toEqual([[9], [2]]);
  });

  test.each([
    ['oldest', '2026-03-13,0,\n2026-03-20,35,\n2026-03-20,0,x\n2026-03-21,5,'],
    ['newest', '2026-03-21,5,\n2026-03-20,0,x\n2026-03-20,35,\n2026-03-13,0,'],
  ])('orders two rows of one day as in a file that is %s first', async (_, rows) => {
    const { histories } = await readContents(`Date,Offset,Reset\n${rows}`);

    expect(listRunOffsets(histories)).toEqual([
      [0, 35],
      [0, 5],
    ]);
  });

  test.each([
    ['2026-12-08 10:13:42', null],
    ['2026-12-08 10:13:41', '2026-12-08T10:13:41.000Z'],
  ])('ends a run only if its newest row, %s, is over 30 days old', async (date, endedAt) => {
    const { histories } = await readContents(`Date,Offset\n${date},1`);

    expect(histories[0].runs[0].run.endedAt).toBe(endedAt);
  });
});

describe('notices', () => {
  const FIRST_LINES = 'Watch,Date,Offset,Position,Note\nPilot,2026-03-13 08:00,1,,"two\nlines"\n';

  test.each([
    ['Pilot,soon,2', "The date “soon” can't be read. Write it like 2026-03-13 08:00."],
    ['Pilot,14-Mar,2', expect.stringContaining('The date “14-Mar” has no year.')],
    ['Pilot,14.03.,2', expect.stringContaining('The date “14.03.” has no year.')],
    ['Pilot,2062-03-14 08:00,2', 'The date is in the future.'],
    ['Pilot,2026-03-14 08:00,,sofa', 'The offset is missing.'],
    ['Pilot,2026-03-14 08:00,4201', 'The offset, +4201 s, is more than an hour.'],
    ['Pilot,2026-03-13 08:00,1,,"two\nlines"', 'This row repeats line 2.'],
    ['Pilot,2026-03-14 08:00,2,5,DU,cold', expect.stringContaining('more values than')],
  ])('leaves out %j, with its line and reason', async (row, message) => {
    const { notices } = await readContents(FIRST_LINES + row);

    expect(notices).toEqual([{ kind: 'skipped', lineNumber: 4, message }]);
  });

  test.each([
    ['The position “sofa” is imported as Other.', 'Pilot,2026-03-14 08:00,2,sofa'],
    [
      "The watch is about an hour off, as after a clock change. That hour isn't counted.",
      'Pilot,2026-03-14 08:00,3601',
    ],
    ['The time is missing, so noon is used.', 'Pilot,2026-03-14,2'],
    ['The watch is missing, so this row goes to “Pilot”.', ',2026-03-14 08:00,2'],
    ['The watch name is shortened to 60 characters.', `${'x'.repeat(61)},2026-03-14 08:00,2`],
    ['The note is shortened to 500 characters.', `Pilot,2026-03-14 08:00,2,,${'😀'.repeat(501)}`],
  ])('reports: %s', async (message, row) => {
    const { notices } = await readContents(FIRST_LINES + row);

    expect(notices).toEqual([{ kind: 'changed', lineNumber: 4, message }]);
  });

  test('names the columns whose values are not imported', async () => {
    const { unusedColumnNames } = await readContents('Date,Offset,Strap,Spare\n2026-03-13,1,NATO,');

    expect(unusedColumnNames).toEqual(['Strap']);
  });
});

test('reverses the sign on request', async () => {
  const { histories } = await readContents('Date,Offset\n2026-03-13,4', { isSignReversed: true });

  expect(listRunOffsets(histories)).toEqual([[-4]]);
});

test('counts a bare row as synced, in position "other"', async () => {
  const { histories } = await readContents('Date,Offset\n2026-03-13,4');

  expect(listMeasurements(histories)).toMatchObject([
    { syncState: 'synced', syncUncertaintySec: null, position: 'other' },
  ]);
});

test('treats names that differ in case and spacing as one watch', async () => {
  const text = 'Watch,Date,Offset\nBig Pilot,2026-03-13,1\n BIG  PILOT,2026-03-14,2';

  expect(listRunOffsets((await readContents(text)).histories)).toEqual([[1, 2]]);
});

test('asks for the offset column if no header names it', async () => {
  const { pendingQuestion } = await readContents('Päivä;Poikkeama\n2026-03-13;4');

  expect(pendingQuestion).toBe("Which column has the offset, or the watch's time?");
});

test('keeps the first row of a file without a header', async () => {
  const columns = { date: 0, offset: 1 };

  const { histories } = await readContents('2026-03-13,4\n2026-03-14,6', { columns });

  expect(listRunOffsets(histories)).toEqual([[4, 6]]);
});

test('reads a ditto mark as the watch above', async () => {
  const text = 'Watch,Date,Offset\nPilot,2026-03-13,1\n"""",2026-03-14,2';

  expect(listRunOffsets((await readContents(text)).histories)).toEqual([[1, 2]]);
});
