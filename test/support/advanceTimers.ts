import { act } from '@testing-library/react-native';

import { advanceTimersWithUdp, BURST_DURATION_MS } from './advanceTimersWithUdp';

/** Advances fake timers inside `act`. The test clock does not move. */
export function advanceTimers(durationMs: number) {
  return act(() => advanceTimersWithUdp(durationMs));
}

export function finishBurst() {
  return advanceTimers(BURST_DURATION_MS);
}

/** Lets queries, NTP replies and renders finish. Each round can start work for the next. */
export async function flushUpdates() {
  for (let round = 0; round < 4; round += 1) {
    await advanceTimers(1);
  }
}
