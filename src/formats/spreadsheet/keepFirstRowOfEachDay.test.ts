import { listMeasurements, listRunOffsets, readContents } from '../../../test/support/importFiles';

describe('two rows of one run with the same date and no time', () => {
  const TEXT = 'Date,Offset,Position\n2026-03-13,0,worn\n2026-03-13,3,DU\n2026-03-14,4,worn';

  test('keeps the first', async () => {
    expect(listRunOffsets((await readContents(TEXT)).histories)).toEqual([[0, 4]]);
  });

  test('reports the second', async () => {
    expect((await readContents(TEXT)).notices).toEqual([
      {
        kind: 'skipped',
        lineNumber: 3,
        message: expect.stringContaining('Line 2 has the same date'),
      },
    ]);
  });

  test('does not attribute the whole day to the position of the first', async () => {
    const { histories } = await readContents(TEXT);

    expect(listMeasurements(histories)[0].position).toBe('other');
  });
});
