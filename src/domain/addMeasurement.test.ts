import { randomUUID } from 'node:crypto';

import { addMeasurement } from './addMeasurement';
import {
  createEntry,
  createHistory,
  createSingleRunHistory,
  getDayTime,
  START_TIME,
} from '../../test/support/factories';
import { listOffsets } from '../../test/support/listOffsets';

test('the first measurement opens a run that starts at it', () => {
  const { runs } = addMeasurement(createHistory(), createEntry(START_TIME, 2), randomUUID);

  expect(runs).toMatchObject([{ run: { startedAt: '2027-01-07T10:13:42.000Z', endedAt: null } }]);
});

test('shouldStartRun makes the measurement the first of a new run', () => {
  const entry = createEntry(getDayTime(1), 2, { shouldStartRun: true });

  expect(
    listOffsets(addMeasurement(createSingleRunHistory({}, [0, 1]), entry, randomUUID)),
  ).toEqual([[1], [2]]);
});

test('a replacement that starts a run takes the retaken measurement out of the old run', () => {
  const history = createSingleRunHistory({}, [-1, 106], [0, 0]);
  const entry = createEntry(START_TIME + 30_000, 1, {
    shouldStartRun: true,
    shouldReplacePrevious: true,
  });

  expect(listOffsets(addMeasurement(history, entry, randomUUID))).toEqual([[106], [1]]);
});

test.each([
  { note: null, expected: 'Earlier' },
  { note: 'Later', expected: 'Later' },
])('a replacement with the note $note stores "$expected"', ({ note, expected }) => {
  const history = createHistory({}, [{ measurements: [{ note: 'Earlier' }] }]);
  const entry = createEntry(START_TIME + 30_000, 2, { note, shouldReplacePrevious: true });

  expect(addMeasurement(history, entry, randomUUID).runs[0].measurements).toMatchObject([
    { note: expected },
  ]);
});
