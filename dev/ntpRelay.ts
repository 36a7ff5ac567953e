import { lookup } from 'node:dns/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { createNtpReply } from './ntp/createNtpReply';
import { exchangeUdpDatagram } from './ntp/exchangeUdpDatagram';
import { parseServerList } from './ntp/parseServerList';
import { RELAY_PATHS, type RelayedDatagram } from './ntp/relayPaths';
import { startUdpResponder } from './ntp/startUdpResponder';
import type { NtpServer } from '../src/services/TimeSource';
import { NTP_PACKET_BYTE_COUNT } from '../src/time/ntpPacket';

const LOOPBACK_HOST_PATTERN = /^(127\.0\.0\.1|localhost)(:\d+)?$/;
const MAX_TIMEOUT_MS = 5000;

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

interface RelayResponse {
  statusCode: number;
  body: unknown;
}

type Route = (query: URLSearchParams, request: IncomingMessage) => Promise<RelayResponse>;

/**
 * Returns a middleware that exchanges NTP datagrams for the preview, since a browser has no UDP.
 * It relays only to the servers in `serverList` or, without one, to a loopback responder that
 * serves the computer's clock.
 */
export function createNtpRelay(serverList = process.env.NTP_SERVERS): Middleware {
  const servers = serverList ? Promise.resolve(parseServerList(serverList)) : startLocalServers();
  /** "address port" for each address that a listed server has resolved to. */
  const allowedEndpoints = new Set<string>();

  const listServers: Route = async () => ({ statusCode: 200, body: await servers });

  const resolveHost: Route = async query => {
    const host = query.get('host') ?? '';
    const matchingServers = (await servers).filter(server => server.host === host);
    if (matchingServers.length === 0) {
      return { statusCode: 403, body: `Host "${host}" is not a listed NTP server` };
    }
    const addresses = await lookup(host, { all: true }).catch(() => []);
    for (const { port } of matchingServers) {
      addresses.forEach(({ address }) => allowedEndpoints.add(`${address} ${port}`));
    }
    return { statusCode: 200, body: addresses };
  };

  const exchangeDatagram: Route = async (query, request) => {
    const address = query.get('address') ?? '';
    const port = Number(query.get('port'));
    const timeoutMs = Math.min(Number(query.get('timeoutMs')), MAX_TIMEOUT_MS);
    if (!allowedEndpoints.has(`${address} ${port}`)) {
      return { statusCode: 403, body: `Port ${port} of "${address}" is not a listed NTP server` };
    }
    if (Number(request.headers['content-length']) !== NTP_PACKET_BYTE_COUNT) {
      return { statusCode: 400, body: `Expected a body of ${NTP_PACKET_BYTE_COUNT} bytes` };
    }
    const payload = await buffer(request);
    const result = await exchangeUdpDatagram({ address, port, payload, timeoutMs });
    const body: RelayedDatagram =
      result.status === 'received' ? { status: 'received', payload: [...result.payload] } : result;
    return { statusCode: 200, body };
  };

  const routes = new Map<string, Route>([
    [RELAY_PATHS.servers, listServers],
    [RELAY_PATHS.resolve, resolveHost],
    [RELAY_PATHS.exchange, exchangeDatagram],
  ]);

  return (request, response, next) => {
    const [path, query] = (request.url ?? '').split('?');
    const route = routes.get(path);
    if (route === undefined) {
      next();
    } else if (!isFromPreview(request)) {
      sendResponse(response, { statusCode: 403, body: "Expected the preview's own origin" });
    } else {
      route(new URLSearchParams(query), request).then(
        result => sendResponse(response, result),
        (error: unknown) => sendResponse(response, { statusCode: 500, body: String(error) }),
      );
    }
  };
}

async function startLocalServers(): Promise<NtpServer[]> {
  const responder = await startUdpResponder(request => createNtpReply(request, Date.now()));
  return [responder.server];
}

/** The Host check excludes a foreign page whose name was rebound to the loopback address. */
function isFromPreview({ headers: { host = '', origin } }: IncomingMessage): boolean {
  return LOOPBACK_HOST_PATTERN.test(host) && origin === `http://${host}`;
}

function sendResponse(response: ServerResponse, { statusCode, body }: RelayResponse): void {
  response.writeHead(statusCode, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify(body));
}
