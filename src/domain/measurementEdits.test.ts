import { deleteMeasurement } from './measurementEdits';
import type { WatchHistory } from './types';
import { createSingleRunHistory } from '../../test/support/factories';

function deleteAtIndex(history: WatchHistory, index: number) {
  return deleteMeasurement(history, history.runs[0].measurements[index].id).runs;
}

test("deleting a run's only measurement removes the run", () => {
  expect(deleteAtIndex(createSingleRunHistory({}, [0, 0]), 0)).toEqual([]);
});

test("deleting a run's first measurement moves the run's start", () => {
  const [{ run }] = deleteAtIndex(createSingleRunHistory({}, [0, 0], [1, 2]), 0);

  expect(run.startedAt).toBe('2027-01-08T10:13:42.000Z');
});

test.each([
  { intervals: 'two positions', day: 1, position: 'onWrist', expected: 'other' },
  { intervals: 'one position', day: 1, position: 'dialUp', expected: 'dialUp' },
  { intervals: 'a short and a long interval', day: 0.1, position: 'onWrist', expected: 'dialUp' },
  { intervals: 'a long and a short interval', day: 1.9, position: 'onWrist', expected: 'dialUp' },
] as const)(
  'a deletion that joins $intervals leaves the position $expected',
  ({ day, position, expected }) => {
    const history = createSingleRunHistory({}, [0, 0, 'dialUp'], [day, 1, position], [2, 2]);

    expect(deleteAtIndex(history, 1)[0].measurements[0].position).toBe(expected);
  },
);
