import { parseImportFile } from './parseImportFile';
import { createPickedFile, listMeasurements, readContents } from '../../test/support/importFiles';

const CLEAN_TEXT = 'Date,Offset,Note\n2026-03-13 08:00,1.5,"Café, cold"\n2026-03-14 08:00,-4,\n';

test.each([
  ['CRLF line ends', CLEAN_TEXT.replaceAll('\n', '\r\n')],
  ['CR line ends', CLEAN_TEXT.replaceAll('\n', '\r')],
  ['mixed line ends', CLEAN_TEXT.replace('\n', '\r\n')],
  ['a UTF-8 byte order mark', `\ufeff${CLEAN_TEXT}`],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN_TEXT}`, 'utf16le')],
  ['UTF-16 without a byte order mark', Buffer.from(CLEAN_TEXT, 'utf16le')],
  ['Windows-1252', Buffer.from(CLEAN_TEXT, 'latin1')],
  ['decomposed accents', CLEAN_TEXT.normalize('NFD')],
  ['a separator line', `sep=,\n${CLEAN_TEXT}`],
  ['a title that resembles a header', `Date log, with offset\n\n${CLEAN_TEXT}`],
  ['details above the table', `Exported,2026-04-01\n${CLEAN_TEXT}`],
  ['empty rows', CLEAN_TEXT.replaceAll('\n', '\n,,\n  \n')],
  ['tabs', 'Date\tOffset\tNote\n2026-03-13 08:00\t1,5\tCafé, cold\n2026-03-14 08:00\t-4'],
  ['semicolons', 'DATE;OFFSET;NOTE\n13.03.2026 08:00;+1,5 s;Café, cold\n14.03.2026 08:00;−4;'],
  ['padding', 'Date, Offset, Note\n2026-03-13 08:00, 1.5, "Café, cold"\n2026-03-14 08:00, -4, '],
  ['reversed order', 'Note,Offset,Date\n,-4,2026-03-14 08:00\n"Café, cold",1.5,2026-03-13 08:00'],
])('reads a file with %s like a clean one', async (_, content) => {
  const { histories } = await readContents(content);

  expect(listMeasurements(histories)).toMatchObject([
    { referenceAt: Date.parse('2026-03-13T08:00Z'), offsetSec: 1.5, note: 'Café, cold' },
    { referenceAt: Date.parse('2026-03-14T08:00Z'), offsetSec: -4, note: null },
  ]);
});

test.each([
  ['Windows-1252', Buffer.from(CLEAN_TEXT, 'latin1'), expect.stringContaining('If “Café” looks')],
  ['UTF-8', CLEAN_TEXT, null],
  ['ASCII', CLEAN_TEXT.replace('é', 'e'), null],
])('warns only of a guessed code page: %s', async (_, content, encodingWarning) => {
  expect(await parseImportFile(createPickedFile(content))).toMatchObject({ encodingWarning });
});

test('decodes UTF-8 with one accent among English words', async () => {
  const { histories } = await readContents(
    'Watch,Date,Offset,Note\nGlashütte,2026-03-13,2,the watch was in the drawer and it is losing time in the morning\n',
  );

  expect(histories[0].watch.name).toBe('Glashütte');
});

test('decodes UTF-8 with a character across the end of the first 4096 bytes', async () => {
  const { histories } = await readContents(
    `${'Date,Offset,Note\n2026-03-13,1,Café\n2026-03-14,2,'.padEnd(4095)}é`,
  );

  expect(listMeasurements(histories)[0].note).toBe('Café');
});

test('decodes UTF-8 whose first accent is far into the file', async () => {
  const { histories } = await readContents(
    `Date,Offset,Note\n${'\n'.repeat(100_000)}2026-03-13,1,Café`,
  );

  expect(listMeasurements(histories)[0].note).toBe('Café');
});

test.each([
  ['an empty file', ' \n', 'is empty'],
  ['an .xlsx workbook', Uint8Array.of(0x50, 0x4b, 3, 4, 20, 0), 'save the sheet as CSV'],
  ['an .xls workbook', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1), 'save the sheet as CSV'],
  ['a picture', Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10), 'No table'],
  ['JSON', '[{"date": "2026-03-13", "offset": 1}]', 'No table'],
  ['prose', 'Dear Sam,\nthe watch is fine.', 'No table'],
  ['a header alone', 'Date,Offset\n', 'no rows'],
  ['an unclosed quotation mark', 'Date,Offset,Note\n2026-03-13,1,"a\n2026-03-14,2,', 'Line 2'],
  ['200,001 rows', `Date,Offset\n${'2026-03-13,1\n'.repeat(200_001)}`, 'over 200,000 rows'],
])('refuses %s, and names the cause', async (_, content, expectedCause) => {
  expect(await parseImportFile(createPickedFile(content))).toEqual({
    status: 'refused',
    message: expect.stringContaining(expectedCause),
  });
});

test('refuses a file over 50 MB without reading it', async () => {
  const readBytes = () => Promise.reject(new Error('The file must not be read'));

  const result = await parseImportFile({ name: 'Log.csv', sizeBytes: 52_428_801, readBytes });

  expect(result).toEqual({ status: 'refused', message: expect.stringContaining('over 50 MB') });
});
