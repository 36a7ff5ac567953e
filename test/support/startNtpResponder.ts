import { createNtpReply } from '../../dev/ntp/createNtpReply';
import { startUdpResponder, type UdpResponder } from '../../dev/ntp/startUdpResponder';
import { FIELD_INDEX } from '../../src/time/ntpPacket';

export type ResponderMode =
  | 'normal'
  | 'silent'
  | 'kissOfDeath'
  | 'unsynchronised'
  | 'truncated'
  /** Sends its previous reply again. */
  | 'replay';

export interface ResponderOptions {
  mode?: ResponderMode;
  /** The served time minus the clock's. */
  errorMs?: number;
  /** The zero-based indexes of the requests that get no reply. */
  lostRequestIndexes?: number[];
}

export interface NtpResponder extends UdpResponder {
  /** Every request received, oldest first. */
  requests: Uint8Array[];
  setMode: (mode: ResponderMode) => void;
}

const UNSYNCHRONISED_LEAP_BITS = 0b1100_0000;
const KISS_CODE_INDEX = 12;

const openResponders: UdpResponder[] = [];

afterEach(() => {
  openResponders.splice(0).forEach(responder => responder.close());
});

/** Serves `clock.getTime()` over UDP on loopback, until the end of the test. */
export async function startNtpResponder(
  clock: { getTime: () => number },
  { mode = 'normal', errorMs = 0, lostRequestIndexes = [] }: ResponderOptions = {},
): Promise<NtpResponder> {
  const requests: Uint8Array[] = [];
  let lastReply: Uint8Array | null = null;

  function createReply(request: Uint8Array) {
    const reply = createNtpReply(request, clock.getTime() + errorMs);
    switch (mode) {
      case 'normal':
        return reply;
      case 'silent':
        return null;
      case 'kissOfDeath':
        reply[FIELD_INDEX.flags] |= UNSYNCHRONISED_LEAP_BITS;
        reply[FIELD_INDEX.stratum] = 0;
        reply.set(Buffer.from('RATE'), KISS_CODE_INDEX);
        return reply;
      case 'unsynchronised':
        reply[FIELD_INDEX.flags] |= UNSYNCHRONISED_LEAP_BITS;
        return reply;
      case 'truncated':
        return reply.subarray(0, -1);
      case 'replay':
        return lastReply;
    }
  }

  const responder = await startUdpResponder(request => {
    const isLost = lostRequestIndexes.includes(requests.length);
    requests.push(request);
    lastReply = isLost ? null : createReply(request);
    return lastReply;
  });
  openResponders.push(responder);

  return {
    ...responder,
    requests,
    setMode: newMode => {
      mode = newMode;
    },
  };
}
