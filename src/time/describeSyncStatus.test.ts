import { describeSyncStatus } from './describeSyncStatus';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../domain/timeUnits';

const UNSYNCED = { syncState: 'unsynced', time: 0 } as const;
const SYNCED = { syncState: 'synced', time: 0, syncAgeMs: 0, uncertaintyMs: 30 } as const;

test('describes an unsynced clock', () => {
  expect(describeSyncStatus(UNSYNCED, false)).toEqual({
    text: 'Unsynced – device clock',
    failureText: null,
    level: 'unsynced',
  });
});

test.each([
  [MS_PER_MINUTE - 1, 'Synced ±0.03 s, just now'],
  [2 * MS_PER_MINUTE, 'Synced ±0.03 s, 2 min ago'],
  [MS_PER_HOUR - 1, 'Synced ±0.03 s, 59 min ago'],
  [MS_PER_HOUR, 'Synced ±0.03 s, 1 h ago'],
])('describes a sync that is %i ms old as "%s"', (syncAgeMs, expectedText) => {
  expect(describeSyncStatus({ ...SYNCED, syncAgeMs }, false).text).toBe(expectedText);
});

test.each([
  [0.2, '±0.01 s'],
  [10, '±0.01 s'],
  [10.1, '±0.02 s'],
  [1321, '±1.33 s'],
])('rounds an uncertainty of %d ms up to %s', (uncertaintyMs, expectedText) => {
  expect(describeSyncStatus({ ...SYNCED, uncertaintyMs }, false).text).toContain(expectedText);
});

test.each([
  [6 * MS_PER_HOUR, 'synced'],
  [6 * MS_PER_HOUR + 1, 'stale'],
])('gives a sync that is %i ms old the level %s', (syncAgeMs, expectedLevel) => {
  expect(describeSyncStatus({ ...SYNCED, syncAgeMs }, false).level).toBe(expectedLevel);
});

test('names the device clock after a failure while unsynced', () => {
  const { failureText } = describeSyncStatus(UNSYNCED, true);

  expect(failureText).toBe("Couldn't reach time server – using device clock");
});

test('names the sync in use after a failure while synced', () => {
  const { failureText } = describeSyncStatus({ ...SYNCED, syncAgeMs: 3 * MS_PER_HOUR }, true);

  expect(failureText).toBe("Couldn't reach time server – using the sync from 3 h ago");
});
