import Papa from 'papaparse';

import { formatExportCsv } from './formatExportCsv';
import { createHistory } from '../../../test/support/factories';
import type { WatchHistory } from '../../domain/types';

function exportRows(history: WatchHistory) {
  const text = formatExportCsv([history]);
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

test('starts with a byte order mark and ends lines with CRLF', () => {
  expect(formatExportCsv([])).toMatch(/^\ufeffwatchName,.*,measurementId\r\n$/);
});

test('writes a measurement with its watch and run, and a negative offset as a number', () => {
  const history = createHistory({ id: 'w', name: 'Pilot', maker: 'Stowa' }, [
    { id: 'r', label: 'New', measurements: [{ id: 'm', offsetSec: -2.5, note: 'a, "b"' }] },
  ]);

  expect(formatExportCsv([history]).split('\r\n')[1]).toBe(
    'Pilot,2027-01-07T10:13:42.000Z,2027-01-07T10:13:39.500Z,-2.5,onWrist,"a, ""b""",synced,0.02,' +
      '2027-01-07T10:13:42.000Z,New,2027-01-07T10:13:42.000Z,,0,0,Stowa,,,,,,0,' +
      '2026-01-01T00:00:00.000Z,2026-01-01T00:00:00.000Z,w,r,m',
  );
});

test('writes a row for a watch without measurements', () => {
  expect(exportRows(createHistory({ name: 'Pilot' }))).toMatchObject([
    { watchName: 'Pilot', runId: '', referenceAt: '' },
  ]);
});

test.each([
  '=1+1',
  '+5 fast',
  '-x',
  '@home',
  "'tis",
  '\t=1',
  '007',
  '2824-2',
  'March 2026',
  'TRUE',
])('keeps %j as text for a spreadsheet', notes => {
  expect(exportRows(createHistory({ notes }))[0].watchNotes).toBe(`'${notes}`);
});
