import { computeReferenceTime } from './computeReferenceTime';
import { MS_PER_DAY, MS_PER_HOUR } from '../domain/timeUnits';
import type { ClockSync } from '../domain/types';

const SYNCED_AT = Date.parse('2027-01-07T10:00:00Z');

const RECORD: ClockSync = {
  offsetMs: 2000,
  roundTripMs: 40,
  syncedAt: SYNCED_AT,
  source: 'ntp.test',
  elapsedSinceBootMs: MS_PER_HOUR,
  bootId: 'boot-1',
};

const CLOCKS = { wallClockMs: 1234, elapsedSinceBootMs: 0, uptimeMs: 0 };

test('uses the wall clock without a sync', () => {
  expect(computeReferenceTime(null, CLOCKS)).toEqual({ syncState: 'unsynced', time: 1234 });
});

describe('with a sync from the current boot', () => {
  function computeAtAge(syncAgeMs: number) {
    return computeReferenceTime(
      { record: RECORD, isFromCurrentBoot: true },
      { ...CLOCKS, elapsedSinceBootMs: RECORD.elapsedSinceBootMs + syncAgeMs },
    );
  }

  test('starts the uncertainty at half the round trip', () => {
    expect(computeAtAge(0)).toMatchObject({ uncertaintyMs: 20 });
  });

  test('adds 324 ms to the uncertainty in 6 h', () => {
    expect(computeAtAge(6 * MS_PER_HOUR)).toMatchObject({ uncertaintyMs: 344 });
  });

  test('follows the boot clock until just under 24 h', () => {
    expect(computeAtAge(MS_PER_DAY - 1)).toMatchObject({
      syncState: 'synced',
      time: Date.parse('2027-01-08T09:59:59.999Z'),
    });
  });

  test('uses the wall clock from 24 h on', () => {
    expect(computeAtAge(MS_PER_DAY)).toEqual({ syncState: 'unsynced', time: 1234 });
  });
});

describe('with a sync from an earlier boot', () => {
  test.each([
    { offsetMs: 2000, syncAgeMs: 0, correctionMs: 2000 },
    { offsetMs: 2000, syncAgeMs: MS_PER_DAY - 1, correctionMs: 2000 },
    { offsetMs: 2000, syncAgeMs: MS_PER_DAY, correctionMs: 0 },
    { offsetMs: 2000, syncAgeMs: -1, correctionMs: 0 },
    { offsetMs: -5000, syncAgeMs: MS_PER_HOUR, correctionMs: -5000 },
    { offsetMs: -5001, syncAgeMs: MS_PER_HOUR, correctionMs: 0 },
    { offsetMs: 5001, syncAgeMs: MS_PER_HOUR, correctionMs: 0 },
  ])(
    'corrects the wall clock by $correctionMs ms for offsetMs $offsetMs at an age of $syncAgeMs ms',
    ({ offsetMs, syncAgeMs, correctionMs }) => {
      const sync = { record: { ...RECORD, offsetMs }, isFromCurrentBoot: false };
      const wallClockMs = SYNCED_AT - offsetMs + syncAgeMs;

      expect(computeReferenceTime(sync, { ...CLOCKS, wallClockMs })).toEqual({
        syncState: 'unsynced',
        time: wallClockMs + correctionMs,
      });
    },
  );
});
