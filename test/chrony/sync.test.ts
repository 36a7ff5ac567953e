import { startChronyd } from './startChronyd';
import { runSync } from '../../dev/ntp/runSync';

/** Returns the result of a sync with a chronyd that is `offsetSec` ahead of the computer. */
async function syncWithChronyd(offsetSec: number) {
  const chronyd = await startChronyd(offsetSec);
  const readings = await runSync([chronyd.server]).finally(chronyd.stopServer);
  if (readings === null) {
    throw new Error('The sync with chronyd failed');
  }
  return readings[readings.length - 1];
}

test('measures a clock offset of +2.5 s within the reported uncertainty', async () => {
  const { clockOffsetMs, uncertaintyMs } = await syncWithChronyd(2.5);

  expect(Math.abs(clockOffsetMs - 2500)).toBeLessThanOrEqual(uncertaintyMs);
});

test('measures a date after the 2036 rollover within the reported uncertainty', async () => {
  const offsetSec = Math.round((Date.parse('2037-06-01T00:00:00Z') - Date.now()) / 1000);

  const { clockOffsetMs, uncertaintyMs } = await syncWithChronyd(offsetSec);

  expect(Math.abs(clockOffsetMs - offsetSec * 1000)).toBeLessThanOrEqual(uncertaintyMs);
});
