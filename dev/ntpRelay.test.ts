import { once } from 'node:events';
import { createServer, request, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { createNtpRelay } from './ntpRelay';
import type { NtpServer } from '../src/services/TimeSource';
import { createNtpRequest, parseNtpReply } from '../src/time/ntpPacket';
import { createTestClock } from '../test/support/createTestClock';
import { START_TIME } from '../test/support/factories';
import { startNtpResponder } from '../test/support/startNtpResponder';

const NONCE = Buffer.from('0123456789abcdef', 'hex');
const clock = createTestClock();

let httpServer: Server;

afterEach(() => {
  httpServer.close();
});

async function startRelay(servers: NtpServer[] = []) {
  const relay = createNtpRelay(servers.map(({ host, port }) => `${host}:${port}`).join(','));
  httpServer = createServer((incoming, response) =>
    relay(incoming, response, () => response.end('"next middleware"')),
  );
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
}

async function postToRelay(path: string, { body = new Uint8Array(), headers = {} } = {}) {
  const origin = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  const options = { method: 'POST', headers: { origin, ...headers }, agent: false };
  const [response] = await once(request(origin + path, options).end(body), 'response');
  return { statusCode: response.statusCode, body: await json(response) };
}

async function exchangeThroughRelay({ host, port }: NtpServer, body = createNtpRequest(NONCE)) {
  await postToRelay(`/ntp/resolve?host=${host}`);
  return postToRelay(`/ntp/exchange?address=${host}&port=${port}&timeoutMs=5000`, { body });
}

test("serves the computer's clock without a server list", async () => {
  await startRelay();
  const { body: servers } = await postToRelay('/ntp/servers');
  const startTime = Date.now();

  const { body } = await exchangeThroughRelay(servers[0]);

  const { reply } = parseNtpReply(Uint8Array.from(body.payload), NONCE);
  expect(reply.transmitTime).toBeGreaterThanOrEqual(startTime);
  expect(reply.transmitTime).toBeLessThanOrEqual(Date.now());
});

test('relays to a listed server', async () => {
  const { server } = await startNtpResponder(clock);
  await startRelay([server]);

  const { body } = await exchangeThroughRelay(server);

  expect(parseNtpReply(Uint8Array.from(body.payload), NONCE)).toMatchObject({
    reply: { transmitTime: START_TIME },
  });
});

test("refuses a listed host's other port", async () => {
  const listed = await startNtpResponder(clock);
  const unlisted = await startNtpResponder(clock);
  await startRelay([listed.server]);

  const { statusCode } = await exchangeThroughRelay(unlisted.server);

  expect(statusCode).toBe(403);
  expect(unlisted.requests).toEqual([]);
});

test('refuses to resolve an unlisted host', async () => {
  await startRelay();

  const { statusCode } = await postToRelay('/ntp/resolve?host=localhost');

  expect(statusCode).toBe(403);
});

test('refuses a datagram that is not 48 bytes long', async () => {
  const { server } = await startNtpResponder(clock);
  await startRelay([server]);

  const { statusCode } = await exchangeThroughRelay(server, new Uint8Array(49));

  expect(statusCode).toBe(400);
});

test.each([
  ['another site', { origin: 'http://other.test' }],
  ['another local port', { origin: 'http://127.0.0.1:1' }],
  ['a rebound host name', { origin: 'http://other.test', host: 'other.test' }],
])('refuses a request from %s', async (_description, headers) => {
  await startRelay();

  const { statusCode } = await postToRelay('/ntp/servers', { headers });

  expect(statusCode).toBe(403);
});

test('passes other paths to the next middleware', async () => {
  await startRelay();

  const { body } = await postToRelay('/index.bundle');

  expect(body).toBe('next middleware');
});
