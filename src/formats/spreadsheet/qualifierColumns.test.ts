import { listMeasurements, listRunOffsets, readContents } from '../../../test/support/importFiles';

test.each([
  ['fast', 'slow'],
  ['+', '−'],
])('takes the sign from a column of %s and %s', async (plus, minus) => {
  const text = `Date,Seconds,Direction\n2026-03-13,2,${plus}\n2026-03-14,1,${minus}`;

  expect(listRunOffsets((await readContents(text)).histories)).toEqual([[2, -1]]);
});

test('takes no sign from a column of dashes that stand for empty cells', async () => {
  const { histories } = await readContents('Date,Offset,Strap\n2026-03-13,2,-');

  expect(listRunOffsets(histories)).toEqual([[2]]);
});

test('takes no sign from a column of daily gains', async () => {
  const { histories } = await readContents('Date,Offset,+/-\n2026-03-13,2,-\n2026-03-14,5,+3');

  expect(listRunOffsets(histories)).toEqual([[2, 5]]);
});

test('takes no sign from another column if the offsets have their own', async () => {
  const text = 'Date,Offset,Trend\n2026-03-13,2,slow\n2026-03-14,-1,slow';

  expect(listRunOffsets((await readContents(text)).histories)).toEqual([[2, -1]]);
});

test('takes AM or PM from a column of its own', async () => {
  const { histories } = await readContents('Date,Time,AM/PM,Offset\n2026-03-13,7:00,PM,0');

  expect(listMeasurements(histories)[0].referenceAt).toBe(Date.parse('2026-03-13T19:00Z'));
});

test.each([
  { secondModel: 'Diver', expected: ['Seiko Diver', 'Orient Diver'] },
  { secondModel: 'Mako', expected: ['Diver', 'Mako'] },
])(
  'names a Seiko Diver and an Orient $secondModel $expected',
  async ({ secondModel, expected }) => {
    const text = `Brand,Model,Date,Offset\nSeiko,Diver,2026-03-13,2\nOrient,${secondModel},2026-03-14,9`;

    const { histories } = await readContents(text);

    expect(histories.map(({ watch }) => watch.name)).toEqual(expected);
  },
);
