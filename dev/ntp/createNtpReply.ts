import { MS_PER_SECOND } from '../../src/domain/timeUnits';
import { FIELD_INDEX, NTP_PACKET_BYTE_COUNT, UNIX_EPOCH_NTP_SEC } from '../../src/time/ntpPacket';

/** Leap indicator 0, version 3, server mode. */
const REPLY_FLAGS = 0x1c;
const STRATUM = 2;

/** Returns a synchronised server's reply to `request`, with T2 and T3 at `time`, in epoch ms. */
export function createNtpReply(request: Uint8Array, time: number): Uint8Array {
  const reply = Buffer.alloc(NTP_PACKET_BYTE_COUNT);
  reply[FIELD_INDEX.flags] = REPLY_FLAGS;
  reply[FIELD_INDEX.stratum] = STRATUM;
  reply.set(
    request.subarray(FIELD_INDEX.transmitTimestamp, NTP_PACKET_BYTE_COUNT),
    FIELD_INDEX.originateTimestamp,
  );
  writeTimestamp(reply, FIELD_INDEX.receiveTimestamp, time);
  writeTimestamp(reply, FIELD_INDEX.transmitTimestamp, time);
  return reply;
}

function writeTimestamp(packet: Buffer, byteIndex: number, time: number): void {
  const seconds = Math.floor(time / MS_PER_SECOND) + UNIX_EPOCH_NTP_SEC;
  const fraction = (time % MS_PER_SECOND) / MS_PER_SECOND;
  packet.writeUInt32BE(seconds % 2 ** 32, byteIndex);
  packet.writeUInt32BE(Math.floor(fraction * 2 ** 32), byteIndex + 4);
}
