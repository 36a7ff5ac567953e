import { createActor } from 'xstate';

import { readReferenceTime, syncMachine } from './syncMachine';
import {
  advanceTimersWithUdp,
  BURST_DURATION_MS,
  installFakeTimersWithUdp,
} from '../../test/support/advanceTimersWithUdp';
import { createNtpServices } from '../../test/support/createNtpServices';
import { createTestClock } from '../../test/support/createTestClock';
import { START_TIME } from '../../test/support/factories';
import { type ResponderOptions, startNtpResponder } from '../../test/support/startNtpResponder';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../domain/timeUnits';

const FIRST_REPLY_MS = 500;

beforeEach(installFakeTimersWithUdp);

/** Starts the machine on a device whose wall clock is 3 s slow, with one server per options. */
async function startMachine(optionsList: ResponderOptions[] = [{}]) {
  const clock = createTestClock({ wallClockErrorMs: -3000 });
  const serverClock = { driftMs: 0, getTime: () => clock.getTime() + serverClock.driftMs };
  const responders = await Promise.all(
    optionsList.map(options => startNtpResponder(serverClock, options)),
  );
  const services = createNtpServices(clock, responders);
  const saveSync = jest.fn();
  const actor = createActor(syncMachine, { input: { services, storedSync: null, saveSync } });
  actor.start();

  return {
    actor,
    clock,
    serverClock,
    responders,
    services,
    saveSync,
    getState: () => actor.getSnapshot().value,
    readReference: () => readReferenceTime(actor.getSnapshot().context),
    async syncFor(durationMs: number) {
      actor.send({ type: 'syncRequested' });
      await advanceTimersWithUdp(durationMs);
    },
  };
}

test('goes from idle through syncing to synced', async () => {
  const { actor, getState, syncFor } = await startMachine();
  const states = new Set([getState()]);
  actor.subscribe(snapshot => states.add(snapshot.value));

  await syncFor(BURST_DURATION_MS);

  expect([...states]).toEqual(['idle', 'syncing', 'synced']);
});

test('saves one record for a successful sync', async () => {
  const { saveSync, syncFor } = await startMachine();

  await syncFor(BURST_DURATION_MS);

  expect(saveSync.mock.calls).toEqual([
    [
      {
        offsetMs: 3000,
        roundTripMs: 50,
        syncedAt: START_TIME,
        source: '127.0.0.1',
        elapsedSinceBootMs: 5 * MS_PER_HOUR,
        bootId: 'boot-1',
      },
    ],
  ]);
});

test('ignores a request during a sync', async () => {
  const { responders, syncFor } = await startMachine();
  await syncFor(FIRST_REPLY_MS);

  await syncFor(BURST_DURATION_MS);

  expect(responders[0].requests).toHaveLength(4);
});

describe('the first valid reply', () => {
  test('is used at once while unsynced', async () => {
    const { readReference, syncFor } = await startMachine();

    await syncFor(FIRST_REPLY_MS);

    expect(readReference()).toMatchObject({ syncState: 'synced', time: START_TIME });
  });

  test('is replaced as soon as a majority disagrees with it', async () => {
    const late = { lostRequestIndexes: [0] };
    const { readReference, syncFor } = await startMachine([{ errorMs: 400 }, late, late]);
    await syncFor(FIRST_REPLY_MS);
    expect(readReference().time).toBe(START_TIME + 400);

    await advanceTimersWithUdp(2000);

    expect(readReference().time).toBe(START_TIME);
  });

  test('is discarded if the sync fails', async () => {
    const { readReference, syncFor } = await startMachine([{}, { errorMs: 400 }]);

    await syncFor(BURST_DURATION_MS);

    expect(readReference()).toEqual({ syncState: 'unsynced', time: START_TIME - 3000 });
  });

  test('replaces a stale sync at once', async () => {
    const { clock, readReference, syncFor } = await startMachine();
    await syncFor(BURST_DURATION_MS);
    clock.sleepFor(23 * MS_PER_HOUR);

    await syncFor(FIRST_REPLY_MS);

    expect(readReference()).toMatchObject({ syncAgeMs: 0, uncertaintyMs: 25 });
  });

  test('does not replace a recent sync', async () => {
    const { serverClock, readReference, syncFor } = await startMachine();
    await syncFor(BURST_DURATION_MS);
    serverClock.driftMs = 400;

    await syncFor(FIRST_REPLY_MS);

    expect(readReference().time).toBe(START_TIME);
  });
});

describe('a failure', () => {
  test('leaves the earlier sync in use', async () => {
    const { responders, getState, readReference, syncFor } = await startMachine();
    await syncFor(BURST_DURATION_MS);
    responders[0].setMode('silent');

    await syncFor(BURST_DURATION_MS);

    expect(getState()).toBe('failed');
    expect(readReference()).toMatchObject({ syncState: 'synced', time: START_TIME });
  });

  test('results from a rejection by the TimeSource', async () => {
    const { services, getState, syncFor } = await startMachine();
    services.timeSource.exchangeDatagram = () => Promise.reject(new Error('Thread limit reached'));

    await syncFor(FIRST_REPLY_MS);

    expect(getState()).toBe('failed');
  });
});

describe('a suspension during a burst', () => {
  test('of 8 h discards the samples from before it', async () => {
    const { clock, serverClock, getState, readReference, syncFor } = await startMachine();
    await syncFor(FIRST_REPLY_MS);

    clock.sleepFor(8 * MS_PER_HOUR);
    serverClock.driftMs = 300;
    await advanceTimersWithUdp(2 * BURST_DURATION_MS);

    expect(getState()).toBe('synced');
    expect(readReference()).toMatchObject({ time: serverClock.getTime(), syncAgeMs: 0 });
  });

  test('of 8 h retries instead of reporting the old failure', async () => {
    const { clock, responders, getState, syncFor } = await startMachine([{ mode: 'silent' }]);
    await syncFor(4500);

    clock.sleepFor(8 * MS_PER_HOUR);
    responders[0].setMode('normal');
    await advanceTimersWithUdp(2 * BURST_DURATION_MS);

    expect(getState()).toBe('synced');
  });

  test('of 30 s causes no extra request', async () => {
    const { clock, responders, syncFor } = await startMachine();
    await syncFor(FIRST_REPLY_MS);

    clock.sleepFor(30_000);
    await advanceTimersWithUdp(2 * BURST_DURATION_MS);

    expect(responders[0].requests).toHaveLength(4);
  });
});

describe('an auto-sync request', () => {
  test.each([
    [10 * MS_PER_MINUTE, 'synced'],
    [10 * MS_PER_MINUTE + 1, 'syncing'],
  ])('%i ms after a successful sync leaves the state %s', async (elapsedMs, expectedState) => {
    const { actor, clock, getState, syncFor } = await startMachine();
    await syncFor(BURST_DURATION_MS);
    clock.advanceBy(elapsedMs);

    actor.send({ type: 'autoSyncRequested' });

    expect(getState()).toBe(expectedState);
  });

  test.each([
    [63_999, 'failed'],
    [64_000, 'syncing'],
  ])('%i ms after a failed burst began leaves the state %s', async (elapsedMs, expectedState) => {
    const { actor, clock, getState, syncFor } = await startMachine([{ mode: 'silent' }]);
    await syncFor(BURST_DURATION_MS);
    clock.advanceBy(elapsedMs);

    actor.send({ type: 'autoSyncRequested' });

    expect(getState()).toBe(expectedState);
  });
});
