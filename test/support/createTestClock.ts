import { START_TIME } from './factories';
import { MS_PER_HOUR } from '../../src/domain/timeUnits';
import type { ClockReadings } from '../../src/services/TimeSource';

export type TestClock = ReturnType<typeof createTestClock>;

/**
 * Models true time and a device's clocks. They are frozen: only these methods move them, and
 * neither real nor fake timers do. The device booted 5 h ago, and slept for 2 h of that.
 */
export function createTestClock({
  time = START_TIME,
  /** The device's wall clock minus true time. */
  wallClockErrorMs = 0,
  hasBootId = true,
} = {}) {
  let bootTime = time - 5 * MS_PER_HOUR;
  let sleptMs = 2 * MS_PER_HOUR;
  let bootCount = 1;

  return {
    /** Returns true time, in epoch ms. */
    getTime: () => time,

    /** A touch at this instant has `readClocks().uptimeMs` as its `nativeEvent.timestamp`. */
    readClocks: (): ClockReadings => ({
      wallClockMs: time + wallClockErrorMs,
      elapsedSinceBootMs: time - bootTime,
      uptimeMs: time - bootTime - sleptMs,
    }),

    getBootId: () => (hasBootId ? `boot-${bootCount}` : null),

    /** Lets `durationMs` pass with the device awake. */
    advanceBy(durationMs: number) {
      time += durationMs;
    },

    /** Lets time pass with the device awake, until true time is `laterTime`. */
    advanceTo(laterTime: number) {
      if (laterTime < time) {
        throw new RangeError(`Expected a laterTime of at least ${time}, received ${laterTime}`);
      }
      time = laterTime;
    },

    /** Lets `durationMs` pass with the device asleep, which stops `uptimeMs`. */
    sleepFor(durationMs: number) {
      time += durationMs;
      sleptMs += durationMs;
    },

    setWallClock(wallClockMs: number) {
      wallClockErrorMs = wallClockMs - time;
    },

    /** Restarts both monotonic clocks from 0, with a new boot ID. */
    rebootDevice() {
      bootTime = time;
      sleptMs = 0;
      bootCount += 1;
    },
  };
}
