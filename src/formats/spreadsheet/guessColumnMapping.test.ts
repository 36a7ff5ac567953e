import { guessColumnMapping } from './guessColumnMapping';

function guessColumns(header: string, ...lines: string[]) {
  const rows = lines.map((line, index) => ({ lineNumber: index + 2, cells: line.split(';') }));
  return guessColumnMapping({ headers: header.split(';'), rows, notices: [] });
}

test.each([
  ['Date;Time;Offset', '2026-03-13;08:00;1', { date: 0, time: 1, offset: 2 }],
  ['Time;Error (s)', '2026-03-13 08:00;1', { date: 0, offset: 1 }],
  ['Day;Date;Offset', '1;2026-03-13;1', { date: 1, offset: 2 }],
  ['Purchase date;Date;Offset', '2020-01-01;2026-03-13;1', { date: 1, offset: 2 }],
  ['Date;Atomic;Watch', '2026-03-13;08:00:00;08:00:05', { date: 0, time: 1, watchTime: 2 }],
  ['Date;Watch;Offset', '2026-03-13;Pilot;1', { date: 0, watch: 1, offset: 2 }],
  ['Date;Deviation (s/d);Deviation', '2026-03-13;2;1', { date: 0, offset: 2 }],
  ['Date;Drift;Total drift', '2026-03-13;2;4', { date: 0, offset: 2 }],
  ['Date;Ref;Watch', '2026-03-13 00:00;8:00:00;8:00:05', { date: 0, time: 1, watchTime: 2 }],
  ['Date;Daily error', '2026-03-13;2', { date: 0 }],
  ['Date;Time worn;Offset', '2026-03-13 08:00;12:30;1', { date: 0, offset: 2 }],
  ['Date;Watch time;Offset', '2026-03-13 08:00;08:00:05;-5', { date: 0, watchTime: 1 }],
  ['Date;Watch time;Offset', '2026-03-13 08:00;08:00;5', { date: 0, offset: 2 }],
  ['Date;Watch time;Offset', '2026-03-13 08:00;08:00:31;1', { date: 0 }],
  [
    'Date;Time;Reference;Watch',
    '2026-03-13;8:00;8:00:30;8:00:31',
    { date: 0, time: 2, watchTime: 3 },
  ],
  ['Date;Time;Reference;Offset', '2026-03-13;8:00;16610;1', { date: 0, time: 1, offset: 3 }],
  ['Date;Rate;Beat error', '2026-03-13;4;0.2', { date: 0 }],
  ['Date;Offset (min);Offset (sec)', '2026-03-13;1;10', { date: 0 }],
  ['Date;Minutes;Seconds', '2026-03-13;1;10', { date: 0 }],
  [
    'Date set;Time set;Date checked;Time checked;Offset',
    '2026-03-13;8:00;2026-03-14;9:00;1',
    { reset: 0, date: 2, time: 3, offset: 4 },
  ],
  [
    'Uhr;Datum;Uhrzeit;Abweichung;Lage;Bemerkung;Gestellt',
    'Pilot;13.03.2026;08:00;1;DU;;ja',
    { watch: 0, date: 1, time: 2, offset: 3, position: 4, note: 5, reset: 6 },
  ],
])('maps %s with the row %s', (header, row, expectedColumns) => {
  expect(guessColumns(header, row)).toEqual(expectedColumns);
});

test('takes the running total of a column of gains as the offset', () => {
  const rows = ['2026-03-13;0;0', '2026-03-14;3;3', '2026-03-15;5;8', 'Average;4;'];

  expect(guessColumns('Date;Difference;Sum', ...rows)).toEqual({ date: 0, offset: 2 });
});

test('does not take a count of days for a running total', () => {
  const rows = ['2026-03-13;1;1', '2026-03-14;1;2', '2026-03-15;1;3'];

  expect(guessColumns('Date;Offset;Days', ...rows)).toEqual({ date: 0, offset: 1 });
});
