import { runBurst } from './runBurst';
import {
  advanceTimersWithUdp,
  installFakeTimersWithUdp,
} from '../../test/support/advanceTimersWithUdp';
import { createNtpServices } from '../../test/support/createNtpServices';
import { createTestClock } from '../../test/support/createTestClock';
import {
  type NtpResponder,
  type ResponderOptions,
  startNtpResponder,
} from '../../test/support/startNtpResponder';

const clock = createTestClock();
const TRUE_CLOCK_OFFSET_MS = clock.getTime() - clock.readClocks().elapsedSinceBootMs;

beforeEach(installFakeTimersWithUdp);

function startResponders(...optionsList: ResponderOptions[]) {
  return Promise.all(optionsList.map(options => startNtpResponder(clock, options)));
}

function startBurst(responders: NtpResponder[], signal = new AbortController().signal) {
  const services = createNtpServices(clock, responders);
  return runBurst(services, services.ntpServers, { signal, onProgress: () => {} });
}

/** Runs a burst to its end. Returns the error of its clock offset, or null if it failed. */
async function measureErrorMs(responders: NtpResponder[]) {
  const [sample] = await Promise.all([startBurst(responders), advanceTimersWithUdp(12_000)]);
  return sample && sample.bootClockOffsetMs - TRUE_CLOCK_OFFSET_MS;
}

function countRequests(responders: NtpResponder[]) {
  return responders.map(responder => responder.requests.length);
}

test('queries the first three servers concurrently', async () => {
  const responders = await startResponders({}, {}, {}, {});

  startBurst(responders);
  await advanceTimersWithUdp(500);

  expect(countRequests(responders)).toEqual([1, 1, 1, 0]);
});

test('sends nothing to the fourth server if the first three answer', async () => {
  const responders = await startResponders({}, {}, {}, {});

  await measureErrorMs(responders);

  expect(countRequests(responders)).toEqual([4, 4, 4, 0]);
});

test('outvotes one server of three that is 400 ms wrong', async () => {
  const responders = await startResponders({ errorMs: 400 }, {}, {});

  expect(await measureErrorMs(responders)).toBe(0);
});

test('accepts a lone answering server', async () => {
  const responders = await startResponders({ mode: 'silent' }, {}, { mode: 'silent' });

  expect(await measureErrorMs(responders)).toBe(0);
});

test('fails if the two answering servers disagree', async () => {
  const responders = await startResponders({ errorMs: 400 }, {}, { mode: 'silent' });

  expect(await measureErrorMs(responders)).toBeNull();
});

test('fails if no server answers', async () => {
  const responders = await startResponders({ mode: 'silent' }, { mode: 'silent' });

  expect(await measureErrorMs(responders)).toBeNull();
});

test.each([0, 1, 2, 3])("succeeds if the only server's packet %i is lost", async requestIndex => {
  const responders = await startResponders({ lostRequestIndexes: [requestIndex] });

  expect(await measureErrorMs(responders)).toBe(0);
});

test.each(['silent', 'unsynchronised'] as const)('replaces a server that is %s', async mode => {
  const responders = await startResponders({}, { mode }, {}, {});

  await measureErrorMs(responders);

  expect(countRequests(responders)).toEqual([4, 3, 4, 4]);
});

test('replaces a server that refuses without waiting', async () => {
  const responders = await startResponders({}, {}, {}, {});
  responders[0].close();

  startBurst(responders);
  await advanceTimersWithUdp(500);

  expect(countRequests(responders)).toEqual([0, 1, 1, 1]);
});

test("sends a server nothing after its kiss-o'-death", async () => {
  const responders = await startResponders({ mode: 'kissOfDeath' }, {}, {}, {});

  await measureErrorMs(responders);

  expect(countRequests(responders)).toEqual([1, 4, 4, 4]);
});

test('sends nothing after an abort', async () => {
  const responders = await startResponders({}, { mode: 'silent' }, {}, {});
  const controller = new AbortController();
  startBurst(responders, controller.signal);
  await advanceTimersWithUdp(500);

  controller.abort();
  await advanceTimersWithUdp(12_000);

  expect(countRequests(responders)).toEqual([1, 1, 1, 0]);
});

test('clears its timers on an abort', async () => {
  const controller = new AbortController();
  startBurst(await startResponders({}, {}, {}), controller.signal);
  await advanceTimersWithUdp(500);

  controller.abort();

  expect(jest.getTimerCount()).toBe(0);
});
