import { findUnmarkedResets } from './findUnmarkedResets';
import { createHistory, getDayTime } from '../../../test/support/factories';

function findResets(offsets: number[], days = [...offsets.keys()]) {
  const measurements = offsets.map((offsetSec, index) => ({
    offsetSec,
    referenceAt: getDayTime(days[index]),
  }));
  const { watch, runs } = createHistory({}, [{ measurements }]);
  return findUnmarkedResets(watch, runs[0]);
}

test.each([
  ['a return to zero', [2, 7, 12, 0, 5], [3]],
  ['a watch that was set between two readings', [0, 10, 20, 30, 40, 6, 16], [5]],
  ['each of several resets', [0, -8, -16, 0, -8, -16, 0], [3, 6]],
  ['a small correction of an accurate watch', [0, 4, 8, 0, 4], [3]],
  ['a stop before the rate is known', [0, 2, -900, -898], [2]],
  ['a watch that stopped', [0, 2, 4, 6, -900, -898], [4]],
])('finds %s', (_, offsets, expectedIndexes) => {
  expect(findResets(offsets)).toEqual(expectedIndexes);
});

test('finds a reset logged at the same time as the reading before it', () => {
  expect(findResets([0, 35, 0], [0, 7, 7])).toEqual([2]);
});

test('finds a small offset after a gap of months', () => {
  expect(findResets([0, 5, 8], [0, 1, 90])).toEqual([2]);
});

test.each([
  ['a rate that varies with position', [0, 6, 3, 9, 5, 11, 8]],
  ['an offset that drifts through zero', [-36, -24, -12, 0, 12]],
  ['a very fast watch', [0, 70, 140, 210, 280]],
])('ignores %s', (_, offsets) => {
  expect(findResets(offsets)).toEqual([]);
});

test('ignores a steady rate that is measured every other month', () => {
  expect(findResets([0, 300, 600], [0, 60, 120])).toEqual([]);
});
