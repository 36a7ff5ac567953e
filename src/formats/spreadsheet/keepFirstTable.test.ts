import { listRunOffsets, readContents } from '../../../test/support/importFiles';

describe('a repeated header', () => {
  const TABLE = 'Date,Offset\n2026-03-13,0\n';

  test('ends the import if it has a title, which may name another watch', async () => {
    const { histories } = await readContents(`${TABLE}Omega\nDate,Offset\n2026-03-14,4`);

    expect(listRunOffsets(histories)).toEqual([[0]]);
  });

  test('is named as the reason for each row left out', async () => {
    const { notices } = await readContents(`${TABLE}Omega\nDate,Offset\n2026-03-14,4`);

    expect(notices.at(-1)).toEqual({
      kind: 'skipped',
      lineNumber: 5,
      message: expect.stringContaining('Line 4 starts another table'),
    });
  });

  test('continues the table if it has no title', async () => {
    const { histories } = await readContents(`${TABLE}Date,Offset\n2026-03-14,4`);

    expect(listRunOffsets(histories)).toEqual([[0, 4]]);
  });
});
