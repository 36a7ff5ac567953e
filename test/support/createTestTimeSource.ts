import type { TestClock } from './createTestClock';
import { createLoopbackTimeSource } from '../../dev/ntp/createLoopbackTimeSource';
import type { TimeSource } from '../../src/services/TimeSource';

const controllers: AbortController[] = [];

// Closes the sockets of unanswered exchanges, whose timeouts never fire under fake timers.
afterEach(() => {
  controllers.splice(0).forEach(controller => controller.abort());
});

/**
 * Returns a TimeSource that reads `clock` and uses real UDP. It rejects any host but a loopback
 * address. Since `clock` is frozen, each exchange is reported as `roundTripMs` long with equal
 * delays both ways: a sync is exact, and by default its status is "Synced ±0.03 s, just now".
 */
export function createTestTimeSource(clock: TestClock, { roundTripMs = 50 } = {}): TimeSource {
  const controller = new AbortController();
  controllers.push(controller);
  const loopback = createLoopbackTimeSource(controller.signal);

  return {
    readClocks: clock.readClocks,
    getBootId: clock.getBootId,
    resolveHost: loopback.resolveHost,

    async exchangeDatagram(request) {
      const sentAtMs = clock.readClocks().elapsedSinceBootMs - roundTripMs / 2;
      const result = await loopback.exchangeDatagram(request);
      const receivedAtMs = clock.readClocks().elapsedSinceBootMs + roundTripMs / 2;
      return result.status === 'received' ? { ...result, sentAtMs, receivedAtMs } : result;
    },
  };
}
