import { useReferenceClock } from './useReferenceClock';
import { finishBurst } from '../../test/support/advanceTimers';
import { installFakeTimersWithUdp } from '../../test/support/advanceTimersWithUdp';
import { createHookTestPhone } from '../../test/support/createHookTestPhone';
import { START_TIME } from '../../test/support/factories';
import { MS_PER_HOUR } from '../domain/timeUnits';

beforeEach(installFakeTimersWithUdp);

/** Syncs at START_TIME, 5 h after the boot, and then loses the network. */
async function syncAndGoOffline({ hasBootId = true } = {}) {
  const phone = await createHookTestPhone({ hasBootId });
  let app = await phone.launchApp(useReferenceClock);
  await finishBurst();
  phone.responder.setMode('silent');

  return {
    clock: phone.clock,
    readTime: (touchUptimeMs?: number) => app.result.current.readTime(touchUptimeMs),
    async restartApp() {
      await app.unmountAsync();
      app = await phone.launchApp(useReferenceClock);
    },
  };
}

test('returns the same object before and after a sync', async () => {
  const phone = await createHookTestPhone();
  const { result, rerenderAsync } = await phone.launchApp(useReferenceClock);
  const clockBeforeSync = result.current;

  await finishBurst();
  await rerenderAsync(undefined);

  expect(result.current).toBe(clockBeforeSync);
});

test('reads the device clock before the first sync', async () => {
  const phone = await createHookTestPhone({ autoSync: false });

  const { result } = await phone.launchApp(useReferenceClock);

  expect(result.current.readTime()).toEqual({
    referenceAt: START_TIME - 3000,
    syncState: 'unsynced',
    syncUncertaintySec: null,
  });
});

describe('offline, reference time stays right and synced', () => {
  test('through 8 h of sleep', async () => {
    const { clock, readTime } = await syncAndGoOffline();

    clock.sleepFor(8 * MS_PER_HOUR);

    expect(readTime()).toEqual({
      referenceAt: Date.parse('2027-01-07T18:13:42Z'),
      syncState: 'synced',
      syncUncertaintySec: 0.457,
    });
  });

  test.each([
    ['with', true],
    ['without', false],
  ])('through an app restart %s a readable boot ID', async (_description, hasBootId) => {
    const { clock, readTime, restartApp } = await syncAndGoOffline({ hasBootId });
    clock.sleepFor(MS_PER_HOUR);

    await restartApp();

    expect(readTime()).toMatchObject({ referenceAt: clock.getTime(), syncState: 'synced' });
  });

  describe.each([
    ['moved an hour ahead', START_TIME + MS_PER_HOUR],
    ['moved an hour back', START_TIME - MS_PER_HOUR],
    ['set to 1970', 0],
  ])('with the device clock %s', (_description, wallClockMs) => {
    test('while the app runs without a boot ID', async () => {
      const { clock, readTime } = await syncAndGoOffline({ hasBootId: false });

      clock.setWallClock(wallClockMs);

      expect(readTime()).toMatchObject({ referenceAt: START_TIME, syncState: 'synced' });
    });

    test('before an app restart with a boot ID', async () => {
      const { clock, readTime, restartApp } = await syncAndGoOffline();
      clock.setWallClock(wallClockMs);

      await restartApp();

      expect(readTime()).toMatchObject({ referenceAt: START_TIME, syncState: 'synced' });
    });
  });

  test('through a 2 s clock adjustment and an app restart without a boot ID', async () => {
    const { clock, readTime, restartApp } = await syncAndGoOffline({ hasBootId: false });
    clock.setWallClock(clock.readClocks().wallClockMs + 2000);

    await restartApp();

    expect(readTime()).toMatchObject({ referenceAt: START_TIME, syncState: 'synced' });
  });
});

describe('offline, reference time becomes unsynced', () => {
  test('at 24 h', async () => {
    const { clock, readTime } = await syncAndGoOffline();

    clock.sleepFor(24 * MS_PER_HOUR);

    expect(readTime().syncState).toBe('unsynced');
  });

  test.each([
    { uptime: 'shorter', uptimeHours: 1, hasBootId: true },
    { uptime: 'longer', uptimeHours: 6, hasBootId: true },
    { uptime: 'shorter', uptimeHours: 1, hasBootId: false },
    { uptime: 'longer', uptimeHours: 6, hasBootId: false },
  ])(
    'after a reboot with a $uptime uptime (hasBootId: $hasBootId)',
    async ({ uptimeHours, hasBootId }) => {
      const { clock, readTime, restartApp } = await syncAndGoOffline({ hasBootId });
      clock.rebootDevice();
      clock.advanceBy(uptimeHours * MS_PER_HOUR);

      await restartApp();

      expect(readTime()).toMatchObject({ referenceAt: clock.getTime(), syncState: 'unsynced' });
    },
  );

  test.each([2001, MS_PER_HOUR, -MS_PER_HOUR])(
    'after a clock change of %i ms and an app restart without a boot ID',
    async changeMs => {
      const { clock, readTime, restartApp } = await syncAndGoOffline({ hasBootId: false });
      clock.setWallClock(clock.readClocks().wallClockMs + changeMs);

      await restartApp();

      expect(readTime().syncState).toBe('unsynced');
    },
  );
});

describe('a tap', () => {
  const TAP_TIME = Date.parse('2027-01-07T10:14:57.500Z');

  test.each([0, 300])('handled %i ms late is timed at touch-down', async delayMs => {
    const { clock, readTime } = await syncAndGoOffline();
    clock.advanceTo(TAP_TIME);
    const touchUptimeMs = clock.readClocks().uptimeMs;

    clock.advanceBy(delayMs);

    expect(readTime(touchUptimeMs).referenceAt).toBe(TAP_TIME);
  });

  test('is never timed after its handler', async () => {
    const { clock, readTime } = await syncAndGoOffline();
    clock.advanceTo(TAP_TIME);

    expect(readTime(clock.readClocks().uptimeMs + 5).referenceAt).toBe(TAP_TIME);
  });
});
