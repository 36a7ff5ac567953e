/** The NTP relay's endpoints. Each takes a POST, which always carries an Origin header. */
export const RELAY_PATHS = {
  /** Returns the `NtpServer` list. */
  servers: '/ntp/servers',
  /** Takes the query parameter `host`, and returns its `ResolvedAddress` list. */
  resolve: '/ntp/resolve',
  /** Takes `address`, `port` and `timeoutMs`, with the datagram as the body. */
  exchange: '/ntp/exchange',
} as const;

/** The response of `RELAY_PATHS.exchange`. */
export type RelayedDatagram =
  { status: 'received'; payload: number[] } | { status: 'timeout' | 'refused' | 'unreachable' };
