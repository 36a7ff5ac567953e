import { guessColumnMapping } from './guessColumnMapping';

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
  [
    'Uhr;Datum;Uhrzeit;Abweichung;Lage;Bemerkung;Gestellt',
    'Pilot;13.03.2026;08:00;1;DU;;ja',
    { watch: 0, date: 1, time: 2, offset: 3, position: 4, note: 5, reset: 6 },
  ],
])('maps %s with the row %s', (header, row, expectedColumns) => {
  const rows = [{ lineNumber: 2, cells: row.split(';') }];

  expect(guessColumnMapping({ headers: header.split(';'), rows, notices: [] })).toEqual(
    expectedColumns,
  );
});
