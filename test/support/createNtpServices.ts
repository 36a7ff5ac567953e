import { randomBytes } from 'node:crypto';

import type { TestClock } from './createTestClock';
import { createTestTimeSource } from './createTestTimeSource';
import type { NtpResponder } from './startNtpResponder';

/** Returns the services that the NTP client and the sync machine need. */
export function createNtpServices(clock: TestClock, responders: NtpResponder[] = []) {
  return {
    ntpServers: responders.map(responder => responder.server),
    random: { createBytes: (byteCount: number) => randomBytes(byteCount) },
    timeSource: createTestTimeSource(clock),
  };
}
