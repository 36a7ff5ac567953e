import { isIPv6 } from 'node:net';

import { exchangeUdpDatagram } from './exchangeUdpDatagram';
import type { TimeSource } from '../../src/services/TimeSource';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1'];

/**
 * Returns a TimeSource on Node's clocks and UDP that rejects any host but a loopback address.
 * Aborting `signal` closes its sockets.
 */
export function createLoopbackTimeSource(signal?: AbortSignal): TimeSource {
  return {
    readClocks() {
      const uptimeMs = performance.now();
      return { wallClockMs: Date.now(), elapsedSinceBootMs: uptimeMs, uptimeMs };
    },

    getBootId: () => null,

    resolveHost: host =>
      LOOPBACK_ADDRESSES.includes(host)
        ? Promise.resolve([{ address: host, family: isIPv6(host) ? 6 : 4 }])
        : rejectHost(host),

    exchangeDatagram: request =>
      LOOPBACK_ADDRESSES.includes(request.address)
        ? exchangeUdpDatagram(request, signal)
        : rejectHost(request.address),
  };
}

function rejectHost(host: string): Promise<never> {
  return Promise.reject(new Error(`Expected a loopback address, received "${host}"`));
}
