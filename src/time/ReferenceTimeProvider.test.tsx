import { useSyncStatus } from './useSyncStatus';
import { advanceTimers, finishBurst } from '../../test/support/advanceTimers';
import { installFakeTimersWithUdp } from '../../test/support/advanceTimersWithUdp';
import { createHookTestPhone } from '../../test/support/createHookTestPhone';
import { MS_PER_MINUTE } from '../domain/timeUnits';

const useStatus = () => useSyncStatus(true);

beforeEach(installFakeTimersWithUdp);

test('syncs on launch', async () => {
  const { launchApp } = await createHookTestPhone();

  const { result } = await launchApp(useStatus);
  await finishBurst();

  expect(result.current).toMatchObject({ level: 'synced', isSyncing: false });
});

test('sends nothing on launch with auto-sync off', async () => {
  const { responder, launchApp } = await createHookTestPhone({ autoSync: false });

  await launchApp(useStatus);
  await finishBurst();

  expect(responder.requests).toEqual([]);
});

test('syncs on return to the foreground after 11 minutes', async () => {
  const { clock, launchApp, setForeground } = await createHookTestPhone();
  const { result } = await launchApp(useStatus);
  await finishBurst();
  setForeground(false);
  clock.sleepFor(11 * MS_PER_MINUTE);

  setForeground(true);

  expect(result.current.isSyncing).toBe(true);
});

test('keeps a sync in use if saving it fails', async () => {
  const { database, launchApp } = await createHookTestPhone();
  await database.execute('PRAGMA query_only = ON');

  const { result } = await launchApp(useStatus);
  await finishBurst();

  expect(await database.execute('SELECT * FROM clock_sync')).toEqual([]);
  expect(result.current).toMatchObject({ level: 'synced', failureText: null, isSyncing: false });
});

test('stops its burst when it unmounts', async () => {
  const { responder, launchApp } = await createHookTestPhone();
  const { unmountAsync } = await launchApp(useStatus);
  await advanceTimers(500);

  await unmountAsync();
  await finishBurst();

  expect(responder.requests).toHaveLength(1);
});
