import { MS_PER_SECOND } from '../domain/timeUnits';

export const NTP_PACKET_BYTE_COUNT = 48;
export const TIMESTAMP_BYTE_COUNT = 8;

/** The byte index of each header field that the client reads (RFC 5905 §7.3). */
export const FIELD_INDEX = {
  flags: 0,
  stratum: 1,
  rootDelay: 4,
  rootDispersion: 8,
  originateTimestamp: 24,
  receiveTimestamp: 32,
  transmitTimestamp: 40,
} as const;

/** Seconds from the NTP epoch, 1900, to the Unix epoch. */
export const UNIX_EPOCH_NTP_SEC = 2_208_988_800;

/** Leap indicator 0, version 3, client mode. */
const REQUEST_FLAGS = 0x1b;
const SERVER_MODE = 4;
const UNSYNCHRONISED_LEAP_INDICATOR = 3;
const KISS_OF_DEATH_STRATUM = 0;
const MAX_STRATUM = 15;
const MAX_ROOT_DISTANCE_MS = 1000;

export type ReplyRejection =
  /** Shorter than the header (RFC 5905 §7.3). */
  | 'truncated'
  /** The mode is not 4 (RFC 4330 §5). */
  | 'notServerMode'
  /** It does not echo the request's nonce, so it is replayed or forged (RFC 5905 §8). */
  | 'originateMismatch'
  /** Stratum 0: the server asks the client to stop (RFC 5905 §7.4). */
  | 'kissOfDeath'
  /** Leap indicator 3, or a stratum above 15 (RFC 5905 §7.3). */
  | 'unsynchronised'
  /** The server's own error bound is above MAXDIST (RFC 5905 §7.2). */
  | 'excessiveRootDistance'
  /** T2 or T3 is zero, which stands for an unknown time (RFC 5905 §6). */
  | 'zeroTimestamp'
  /** T3 is before T2, against the order of the exchange (RFC 5905 §8). */
  | 'transmitBeforeReceive';

interface NtpReply {
  /** T2, in epoch ms. */
  receiveTime: number;
  /** T3, in epoch ms. */
  transmitTime: number;
  /** The server's own error bound: half its root delay plus its root dispersion. */
  rootDistanceMs: number;
}

export type ReplyResult =
  { status: 'accepted'; reply: NtpReply } | { status: 'rejected'; reason: ReplyRejection };

/** Returns a client packet whose transmit timestamp is `nonce`, 8 random bytes. */
export function createNtpRequest(nonce: Uint8Array): Uint8Array {
  const packet = new Uint8Array(NTP_PACKET_BYTE_COUNT);
  packet[FIELD_INDEX.flags] = REQUEST_FLAGS;
  packet.set(nonce, FIELD_INDEX.transmitTimestamp);
  return packet;
}

/** Validates and decodes `packet`, the reply to the request that carried `nonce`. */
export function parseNtpReply(packet: Uint8Array, nonce: Uint8Array): ReplyResult {
  if (packet.length < NTP_PACKET_BYTE_COUNT) {
    return rejectReply('truncated');
  }
  const view = new DataView(packet.buffer, packet.byteOffset, packet.byteLength);
  const leapIndicator = packet[FIELD_INDEX.flags] >> 6;
  const mode = packet[FIELD_INDEX.flags] & 0b111;
  const stratum = packet[FIELD_INDEX.stratum];
  const rootDistanceMs =
    readDurationMs(view, FIELD_INDEX.rootDelay) / 2 +
    readDurationMs(view, FIELD_INDEX.rootDispersion);
  const receiveTime = readTimestamp(view, FIELD_INDEX.receiveTimestamp);
  const transmitTime = readTimestamp(view, FIELD_INDEX.transmitTimestamp);

  if (mode !== SERVER_MODE) {
    return rejectReply('notServerMode');
  }
  // This precedes the stratum check so that a forged kiss-o'-death cannot end a burst.
  if (nonce.some((byte, index) => byte !== packet[FIELD_INDEX.originateTimestamp + index])) {
    return rejectReply('originateMismatch');
  }
  if (stratum === KISS_OF_DEATH_STRATUM) {
    return rejectReply('kissOfDeath');
  }
  if (leapIndicator === UNSYNCHRONISED_LEAP_INDICATOR || stratum > MAX_STRATUM) {
    return rejectReply('unsynchronised');
  }
  if (rootDistanceMs > MAX_ROOT_DISTANCE_MS) {
    return rejectReply('excessiveRootDistance');
  }
  if (receiveTime === null || transmitTime === null) {
    return rejectReply('zeroTimestamp');
  }
  if (transmitTime < receiveTime) {
    return rejectReply('transmitBeforeReceive');
  }
  return { status: 'accepted', reply: { receiveTime, transmitTime, rootDistanceMs } };
}

function rejectReply(reason: ReplyRejection): ReplyResult {
  return { status: 'rejected', reason };
}

/** Decodes the NTP short format: seconds in 16.16 fixed point. */
function readDurationMs(view: DataView, byteIndex: number): number {
  return (view.getUint32(byteIndex) / 2 ** 16) * MS_PER_SECOND;
}

/**
 * Decodes a timestamp to epoch ms, or to null if it is zero. Its seconds wrap in February 2036: a
 * clear top bit means the later era (RFC 4330 §3), which covers 1968 to 2104 on any device date.
 */
function readTimestamp(view: DataView, byteIndex: number): number | null {
  const seconds = view.getUint32(byteIndex);
  const fraction = view.getUint32(byteIndex + 4) / 2 ** 32;
  if (seconds === 0 && fraction === 0) {
    return null;
  }
  const eraStartSec = seconds < 2 ** 31 ? 2 ** 32 : 0;
  return (eraStartSec + seconds - UNIX_EPOCH_NTP_SEC) * MS_PER_SECOND + fraction * MS_PER_SECOND;
}
