import { RELAY_PATHS, type RelayedDatagram } from './ntp/relayPaths';
import type { NtpServer, ResolvedAddress, TimeSource } from '../src/services/TimeSource';

/**
 * The browser's TimeSource, which reaches UDP through the NTP relay. The only browser clock that
 * counts sleep and survives a reload is the wall clock, so it stands in for the boot clock too.
 */
export const previewTimeSource: TimeSource = {
  readClocks() {
    const wallClockMs = Date.now();
    return { wallClockMs, elapsedSinceBootMs: wallClockMs, uptimeMs: performance.now() };
  },

  getBootId: () => 'preview',

  resolveHost: host => callRelay<ResolvedAddress[]>(RELAY_PATHS.resolve, { host }).catch(() => []),

  async exchangeDatagram({ address, port, payload, timeoutMs }) {
    const query = { address, port: String(port), timeoutMs: String(timeoutMs) };
    const sentAtMs = Date.now();
    const result = await callRelay<RelayedDatagram>(RELAY_PATHS.exchange, query, payload).catch(
      (): RelayedDatagram => ({ status: 'unreachable' }),
    );
    if (result.status !== 'received') {
      return result;
    }
    const reply = Uint8Array.from(result.payload);
    return { status: 'received', payload: reply, sentAtMs, receivedAtMs: Date.now() };
  },
};

/** Returns the servers that the relay accepts, for `Services.ntpServers`. */
export function fetchPreviewNtpServers(): Promise<NtpServer[]> {
  return callRelay(RELAY_PATHS.servers, {});
}

async function callRelay<Result>(
  path: string,
  query: Record<string, string>,
  body?: Uint8Array,
): Promise<Result> {
  const response = await fetch(`${path}?${new URLSearchParams(query).toString()}`, {
    method: 'POST',
    body: body && new Uint8Array(body),
  });
  if (!response.ok) {
    throw new Error(`${path} responded with ${response.status}: ${await response.text()}`);
  }
  return (await response.json()) as Result;
}
