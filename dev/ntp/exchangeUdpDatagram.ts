import { createSocket } from 'node:dgram';
import { isIPv6 } from 'node:net';

import type { DatagramRequest, DatagramResult } from '../../src/services/TimeSource';

/**
 * `TimeSource.exchangeDatagram` for Node, timestamped with `performance.now()`. Aborting `signal`
 * closes the socket, and the exchange ends as a timeout.
 */
export function exchangeUdpDatagram(
  { address, port, payload, timeoutMs }: DatagramRequest,
  signal?: AbortSignal,
): Promise<DatagramResult> {
  return new Promise(resolve => {
    const socket = createSocket({ type: isIPv6(address) ? 'udp6' : 'udp4', signal });
    const timer = setTimeout(() => socket.close(), timeoutMs);
    let result: DatagramResult = { status: 'timeout' };
    let sentAtMs = 0;

    socket.on('connect', () => {
      sentAtMs = performance.now();
      socket.send(payload);
    });
    socket.on('message', reply => {
      result = { status: 'received', payload: reply, sentAtMs, receivedAtMs: performance.now() };
      socket.close();
    });
    socket.on('error', (error: NodeJS.ErrnoException) => {
      result = { status: error.code === 'ECONNREFUSED' ? 'refused' : 'unreachable' };
      socket.close();
    });
    socket.on('close', () => {
      clearTimeout(timer);
      resolve(result);
    });
    socket.connect(port, address);
  });
}
