import { requestSample } from './requestSample';
import { createNtpReply } from '../../dev/ntp/createNtpReply';
import {
  advanceTimersWithUdp,
  installFakeTimersWithUdp,
} from '../../test/support/advanceTimersWithUdp';
import { createNtpServices } from '../../test/support/createNtpServices';
import { createTestClock } from '../../test/support/createTestClock';
import { type NtpResponder, startNtpResponder } from '../../test/support/startNtpResponder';

const clock = createTestClock();

function requestFromResponder({ server }: NtpResponder) {
  return requestSample(createNtpServices(clock), server, server.host);
}

/** Requests a sample through an exchange with the given timestamps, in ms. */
function requestWithTimestamps({ t1, t2, t3, t4 }: Record<'t1' | 't2' | 't3' | 't4', number>) {
  const services = createNtpServices(clock);
  services.timeSource.exchangeDatagram = async request => {
    const payload = Buffer.concat([
      createNtpReply(request.payload, t2).subarray(0, 40),
      createNtpReply(request.payload, t3).subarray(40),
    ]);
    return { status: 'received', payload, sentAtMs: t1, receivedAtMs: t4 };
  };
  return requestSample(services, { host: 'ntp.test', port: 123 }, '127.0.0.1');
}

test('computes the clock offset and the round trip from the four timestamps', async () => {
  const result = await requestWithTimestamps({ t1: 1000, t2: 9000, t3: 9125, t4: 1205 });

  expect(result).toEqual({
    status: 'sampled',
    sample: {
      host: 'ntp.test',
      bootClockOffsetMs: 7960,
      roundTripMs: 80,
      rootDistanceMs: 0,
      elapsedSinceBootMs: 1102.5,
    },
  });
});

test.each([0, 500])('accepts a round trip of %i ms', async roundTripMs => {
  const result = await requestWithTimestamps({ t1: 0, t2: 9000, t3: 9000, t4: roundTripMs });

  expect(result.status).toBe('sampled');
});

test('rejects a round trip of 501 ms', async () => {
  const result = await requestWithTimestamps({ t1: 0, t2: 9000, t3: 9000, t4: 501 });

  expect(result).toEqual({ status: 'failed', reason: 'excessiveRoundTrip' });
});

test('rejects a negative round trip', async () => {
  const result = await requestWithTimestamps({ t1: 0, t2: 9000, t3: 9125, t4: 124 });

  expect(result).toEqual({ status: 'failed', reason: 'negativeRoundTrip' });
});

describe('over UDP', () => {
  beforeEach(installFakeTimersWithUdp);

  test.each(['truncated', 'unsynchronised', 'kissOfDeath'] as const)(
    'names the reason %s',
    async mode => {
      const responder = await startNtpResponder(clock, { mode });

      expect(await requestFromResponder(responder)).toEqual({ status: 'failed', reason: mode });
    },
  );

  test('rejects a replay of the previous reply', async () => {
    const responder = await startNtpResponder(clock);
    await requestFromResponder(responder);
    responder.setMode('replay');

    const result = await requestFromResponder(responder);

    expect(result).toEqual({ status: 'failed', reason: 'originateMismatch' });
  });

  test('times out on a silent server', async () => {
    const responder = await startNtpResponder(clock, { mode: 'silent' });

    const result = requestFromResponder(responder);
    await advanceTimersWithUdp(1000);

    expect(await result).toEqual({ status: 'failed', reason: 'timeout' });
  });

  test('reports a closed port as refused', async () => {
    const responder = await startNtpResponder(clock);
    responder.close();

    expect(await requestFromResponder(responder)).toEqual({ status: 'failed', reason: 'refused' });
  });
});
