import { useSyncStatus } from './useSyncStatus';
import { installFakeTimersWithUdp } from '../../test/support/advanceTimersWithUdp';
import { advanceTimers, createTestDevice, finishBurst } from '../../test/support/createTestDevice';
import { MS_PER_MINUTE } from '../domain/timeUnits';

const useStatus = () => useSyncStatus(true);

beforeEach(installFakeTimersWithUdp);

test('syncs on launch', async () => {
  const { launchApp } = await createTestDevice();

  const { result } = await launchApp(useStatus);
  await finishBurst();

  expect(result.current).toMatchObject({ level: 'synced', isSyncing: false });
});

test('sends nothing on launch with auto-sync off', async () => {
  const { responder, launchApp } = await createTestDevice({ autoSync: false });

  await launchApp(useStatus);
  await finishBurst();

  expect(responder.requests).toEqual([]);
});

test('syncs on return to the foreground after 11 minutes', async () => {
  const { clock, launchApp, setForeground } = await createTestDevice();
  const { result } = await launchApp(useStatus);
  await finishBurst();
  setForeground(false);
  clock.sleepFor(11 * MS_PER_MINUTE);

  setForeground(true);

  expect(result.current.isSyncing).toBe(true);
});

test('keeps a sync in use if saving it fails', async () => {
  const { database, launchApp } = await createTestDevice();
  await database.execute('PRAGMA query_only = ON');

  const { result } = await launchApp(useStatus);
  await finishBurst();

  expect(await database.execute('SELECT * FROM clock_sync')).toEqual([]);
  expect(result.current).toMatchObject({ level: 'synced', failureText: null, isSyncing: false });
});

test('stops its burst when it unmounts', async () => {
  const { responder, launchApp } = await createTestDevice();
  const { unmountAsync } = await launchApp(useStatus);
  await advanceTimers(500);

  await unmountAsync();
  await finishBurst();

  expect(responder.requests).toHaveLength(1);
});
