import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import type { NtpServer } from '../../src/services/TimeSource';

const LOOPBACK_ADDRESS = '127.0.0.1';

export interface UdpResponder {
  server: NtpServer;
  /** Closes the socket, after which the port refuses requests. It can be called repeatedly. */
  close: () => void;
}

/**
 * Answers each datagram on a free loopback port with the result of `createReply`, unless that is
 * null. The socket does not keep the process alive.
 */
export async function startUdpResponder(
  createReply: (request: Uint8Array) => Uint8Array | null | Promise<Uint8Array | null>,
): Promise<UdpResponder> {
  const controller = new AbortController();
  const socket = createSocket({ type: 'udp4', signal: controller.signal }).unref();
  socket.on('message', (request, sender) => {
    void Promise.resolve(createReply(request)).then(reply => {
      if (reply !== null && !controller.signal.aborted) {
        socket.send(reply, sender.port, sender.address);
      }
    });
  });
  socket.bind(0, LOOPBACK_ADDRESS);
  await once(socket, 'listening');
  return {
    server: { host: LOOPBACK_ADDRESS, port: socket.address().port },
    close: () => controller.abort(),
  };
}
