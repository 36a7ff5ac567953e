import { isIPv6 } from 'node:net';

import type { TestClock } from './createTestClock';
import { exchangeUdpDatagram } from '../../dev/ntp/exchangeUdpDatagram';
import type { TimeSource } from '../../src/services/TimeSource';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1'];

const controllers: AbortController[] = [];

// Closes the sockets of unanswered exchanges, whose timeouts never fire under fake timers.
afterEach(() => {
  controllers.splice(0).forEach(controller => controller.abort());
});

/**
 * Returns a TimeSource that reads `clock` and uses real UDP. It rejects any host but a loopback
 * address. Since `clock` is frozen, each exchange is reported as `roundTripMs` long with equal
 * delays both ways: a sync is exact, and by default its status is "Synced ±0.03 s, just now".
 */
export function createTestTimeSource(clock: TestClock, { roundTripMs = 50 } = {}): TimeSource {
  return {
    readClocks: clock.readClocks,
    getBootId: clock.getBootId,

    async resolveHost(host) {
      assertLoopback(host);
      return [{ address: host, family: isIPv6(host) ? 6 : 4 }];
    },

    async exchangeDatagram(request) {
      assertLoopback(request.address);
      const controller = new AbortController();
      controllers.push(controller);
      const sentAtMs = clock.readClocks().elapsedSinceBootMs - roundTripMs / 2;
      const result = await exchangeUdpDatagram(request, controller.signal);
      const receivedAtMs = clock.readClocks().elapsedSinceBootMs + roundTripMs / 2;
      return result.status === 'received' ? { ...result, sentAtMs, receivedAtMs } : result;
    },
  };
}

function assertLoopback(host: string) {
  if (!LOOPBACK_ADDRESSES.includes(host)) {
    throw new Error(`Expected a loopback address, received "${host}"`);
  }
}
