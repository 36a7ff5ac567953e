import type { NtpServer } from '../../src/services/TimeSource';

const NTP_PORT = 123;

/** Parses a comma-separated list of `host`, `host:port` and `[ipv6]:port` entries. */
export function parseServerList(serverList: string): NtpServer[] {
  return serverList.split(',').map(entry => {
    const url = `ntp://${entry.trim()}`;
    if (entry.trim() === '' || !URL.canParse(url)) {
      throw new Error(`Expected host or host:port in NTP_SERVERS, received "${entry}"`);
    }
    const { hostname, port } = new URL(url);
    return { host: hostname.replace(/^\[|\]$/g, ''), port: port === '' ? NTP_PORT : Number(port) };
  });
}
