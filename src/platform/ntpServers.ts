import type { NtpServer } from '../services/TimeSource';

const NTP_PORT = 123;

/**
 * A burst queries the first three, and the fourth replaces one that fails. Check a server's terms
 * before adding it: docs/reference-time.md lists those that are excluded.
 */
export const NTP_SERVERS: readonly NtpServer[] = [
  { host: 'time.cloudflare.com', port: NTP_PORT },
  { host: 'time.google.com', port: NTP_PORT },
  { host: 'time.aws.com', port: NTP_PORT },
  { host: 'ntp.netnod.se', port: NTP_PORT },
];
