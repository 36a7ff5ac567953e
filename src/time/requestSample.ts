import {
  createNtpRequest,
  parseNtpReply,
  type ReplyRejection,
  TIMESTAMP_BYTE_COUNT,
} from './ntpPacket';
import type { Random } from '../services/Random';
import type { NtpServer, TimeSource } from '../services/TimeSource';

export const REPLY_TIMEOUT_MS = 1000;
const MAX_ROUND_TRIP_MS = 500;

/** The services that the NTP client needs. */
export interface NtpServices {
  random: Pick<Random, 'createBytes'>;
  timeSource: Pick<TimeSource, 'resolveHost' | 'exchangeDatagram'>;
}

/** The result of one valid exchange. */
export interface NtpSample {
  host: string;
  /** The server's time in epoch ms, minus the device's `elapsedSinceBootMs`. */
  bootClockOffsetMs: number;
  roundTripMs: number;
  rootDistanceMs: number;
  /** The midpoint of the exchange. */
  elapsedSinceBootMs: number;
}

type SampleFailure =
  | ReplyRejection
  | 'timeout'
  | 'refused'
  | 'unreachable'
  /** The server claims more processing time than the whole exchange took (RFC 5905 §8). */
  | 'negativeRoundTrip'
  /** The round trip is above MAX_ROUND_TRIP_MS. */
  | 'excessiveRoundTrip';

export type SampleResult =
  { status: 'sampled'; sample: NtpSample } | { status: 'failed'; reason: SampleFailure };

/** Performs one NTP exchange with `server` at the numeric `address`. */
export async function requestSample(
  { random, timeSource }: NtpServices,
  server: NtpServer,
  address: string,
): Promise<SampleResult> {
  const nonce = random.createBytes(TIMESTAMP_BYTE_COUNT);
  const exchange = await timeSource.exchangeDatagram({
    address,
    port: server.port,
    payload: createNtpRequest(nonce),
    timeoutMs: REPLY_TIMEOUT_MS,
  });
  if (exchange.status !== 'received') {
    return { status: 'failed', reason: exchange.status };
  }
  const parsed = parseNtpReply(exchange.payload, nonce);
  if (parsed.status === 'rejected') {
    return { status: 'failed', reason: parsed.reason };
  }

  // The timestamps and formulas of RFC 5905 §8.
  const { sentAtMs: t1, receivedAtMs: t4 } = exchange;
  const { receiveTime: t2, transmitTime: t3, rootDistanceMs } = parsed.reply;
  const bootClockOffsetMs = (t2 - t1 + (t3 - t4)) / 2;
  const roundTripMs = t4 - t1 - (t3 - t2);
  if (roundTripMs < 0) {
    return { status: 'failed', reason: 'negativeRoundTrip' };
  }
  if (roundTripMs > MAX_ROUND_TRIP_MS) {
    return { status: 'failed', reason: 'excessiveRoundTrip' };
  }
  const elapsedSinceBootMs = (t1 + t4) / 2;
  return {
    status: 'sampled',
    sample: {
      host: server.host,
      bootClockOffsetMs,
      roundTripMs,
      rootDistanceMs,
      elapsedSinceBootMs,
    },
  };
}
