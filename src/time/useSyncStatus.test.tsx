import { act } from '@testing-library/react-native';

import { useSyncStatus } from './useSyncStatus';
import { advanceTimers, finishBurst } from '../../test/support/advanceTimers';
import { installFakeTimersWithUdp } from '../../test/support/advanceTimersWithUdp';
import { createHookTestPhone } from '../../test/support/createHookTestPhone';
import { MS_PER_HOUR } from '../domain/timeUnits';

beforeEach(installFakeTimersWithUdp);

async function renderStatus() {
  const phone = await createHookTestPhone({ autoSync: false });
  const { result } = await phone.launchApp(() => useSyncStatus(true));
  return { ...phone, result, startSync: () => act(() => result.current.startSync()) };
}

test('shows the first reply as synced while the burst continues', async () => {
  const { result, startSync } = await renderStatus();

  startSync();
  await advanceTimers(500);

  expect(result.current).toMatchObject({
    text: 'Synced ±0.03 s, just now',
    level: 'synced',
    isSyncing: true,
  });
});

test('marks the sync stale after 8 h of sleep', async () => {
  const { clock, result, startSync } = await renderStatus();
  startSync();
  await finishBurst();

  clock.sleepFor(8 * MS_PER_HOUR);
  await advanceTimers(1000);

  expect(result.current).toMatchObject({ text: 'Synced ±0.46 s, 8 h ago', level: 'stale' });
});

describe('a failure', () => {
  async function renderFailure() {
    const status = await renderStatus();
    status.responder.setMode('silent');
    status.startSync();
    await finishBurst();
    return status;
  }

  test('is shown beside the status', async () => {
    const { result } = await renderFailure();

    expect(result.current).toMatchObject({
      text: 'Unsynced – device clock',
      failureText: "Couldn't reach time server – using device clock",
      isSyncing: false,
    });
  });

  test('stays visible during a retry', async () => {
    const { result, startSync } = await renderFailure();

    startSync();

    expect(result.current.failureText).toBe("Couldn't reach time server – using device clock");
  });

  test("is hidden once a retry's first reply is in use", async () => {
    const { responder, result, startSync } = await renderFailure();
    responder.setMode('normal');

    startSync();
    await advanceTimers(500);

    expect(result.current).toMatchObject({ level: 'synced', failureText: null });
  });

  test('is cleared by a successful sync', async () => {
    const { responder, result, startSync } = await renderFailure();
    responder.setMode('normal');

    startSync();
    await finishBurst();

    expect(result.current.failureText).toBeNull();
  });
});
