import { act } from '@testing-library/react-native';

import { advanceTimersWithUdp } from './advanceTimersWithUdp';

/** Advances fake timers inside `act`. The test clock does not move. */
export function advanceTimers(durationMs: number) {
  return act(() => advanceTimersWithUdp(durationMs));
}

/** Lets a burst with one server run to its end, whether or not the server answers. */
export function finishBurst() {
  return advanceTimers(7500);
}

/** Lets queries, NTP replies and renders finish. Each round can start work for the next. */
export async function flushUpdates() {
  for (let round = 0; round < 4; round += 1) {
    await advanceTimers(1);
  }
}
