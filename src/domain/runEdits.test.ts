import { endCurrentRun, joinWithPreviousRun, splitRun } from './runEdits';
import {
  createHistory,
  createMeasurementPoints,
  createSingleRunHistory,
  getDayTime,
} from '../../test/support/factories';
import { listOffsets } from '../../test/support/listOffsets';

describe('endCurrentRun', () => {
  const history = createSingleRunHistory({}, [0, 0]);

  test('ends the open run at the given time', () => {
    expect(endCurrentRun(history, getDayTime(1)).runs[0].run.endedAt).toBe(
      '2027-01-08T10:13:42.000Z',
    );
  });

  test('never ends a run before its last measurement', () => {
    expect(endCurrentRun(history, 0).runs[0].run.endedAt).toBe('2027-01-07T10:13:42.000Z');
  });

  test('changes nothing if no run is open', () => {
    const endedHistory = endCurrentRun(history, getDayTime(1));

    expect(endCurrentRun(endedHistory, getDayTime(2))).toBe(endedHistory);
  });
});

describe('splitRun', () => {
  const history = createHistory({}, [
    { label: 'New', measurements: createMeasurementPoints([0, 1], [1, 2], [2, 3]) },
  ]);
  const [first, second] = history.runs[0].measurements;

  test('moves the measurement and the later ones to a new run', () => {
    expect(listOffsets(splitRun(history, second.id, 'later'))).toEqual([[1], [2, 3]]);
  });

  test('ends the earlier run where the new one starts', () => {
    expect(splitRun(history, second.id, 'later').runs).toMatchObject([
      { run: { endedAt: '2027-01-08T10:13:42.000Z' } },
      { run: { startedAt: '2027-01-08T10:13:42.000Z', endedAt: null } },
    ]);
  });

  test("changes nothing at a run's first measurement", () => {
    expect(splitRun(history, first.id, 'later')).toBe(history);
  });

  test('is reversed by joinWithPreviousRun', () => {
    expect(joinWithPreviousRun(splitRun(history, second.id, 'later'), 'later')).toEqual(history);
  });
});

describe('joinWithPreviousRun', () => {
  const history = createHistory({}, [
    { id: 'earlier', measurements: createMeasurementPoints([0, 1]) },
    {
      id: 'later',
      label: 'Summer',
      watchUtcOffsetMinutes: 60,
      measurements: createMeasurementPoints([1, 2]),
    },
  ]);

  test('keeps the only label', () => {
    expect(joinWithPreviousRun(history, 'later').runs[0].run.label).toBe('Summer');
  });

  test('keeps the zone that the hands showed last', () => {
    expect(joinWithPreviousRun(history, 'later').runs[0].run.watchUtcOffsetMinutes).toBe(60);
  });

  test('changes nothing for the first run', () => {
    expect(joinWithPreviousRun(history, 'earlier')).toBe(history);
  });
});
