import NativeTimeSource from 'time-source';

import type { TimeSource } from '../services/TimeSource';

export const timeSource: TimeSource = {
  readClocks: () => NativeTimeSource.readClocks(),
  getBootId: () => NativeTimeSource.getBootId(),
  resolveHost: host => NativeTimeSource.resolveHost(host),

  async exchangeDatagram(request) {
    const { status, payload, sentAtMs, receivedAtMs } = await NativeTimeSource.exchangeDatagram({
      ...request,
      payload: Array.from(request.payload),
    });
    if (status !== 'received') {
      return { status };
    }
    return { status, payload: Uint8Array.from(payload), sentAtMs, receivedAtMs };
  },
};
