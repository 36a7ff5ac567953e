import { findRetakenMeasurement } from './findRetakenMeasurement';
import { createEntry, createSingleRunHistory, START_TIME } from '../../test/support/factories';

test.each([
  { elapsedMs: 59_999, offsetSec: 5, shouldStartRun: false, isRetake: true },
  { elapsedMs: 60_000, offsetSec: 5, shouldStartRun: false, isRetake: false },
  { elapsedMs: 599_999, offsetSec: 65, shouldStartRun: false, isRetake: true },
  { elapsedMs: 600_000, offsetSec: 65, shouldStartRun: false, isRetake: false },
  { elapsedMs: 120_000, offsetSec: 5, shouldStartRun: true, isRetake: true },
  { elapsedMs: 120_000, offsetSec: 0, shouldStartRun: true, isRetake: false },
])(
  'isRetake is $isRetake for $offsetSec s, $elapsedMs ms after 5 s (shouldStartRun: $shouldStartRun)',
  ({ elapsedMs, offsetSec, shouldStartRun, isRetake }) => {
    const entry = createEntry(START_TIME + elapsedMs, offsetSec, { shouldStartRun });

    expect(findRetakenMeasurement(createSingleRunHistory({}, [0, 5]), entry) !== undefined).toBe(
      isRetake,
    );
  },
);
