const STEP_MS = 50;

/** Long enough for a burst to end, whether or not its servers answer. */
export const BURST_DURATION_MS = 7500;

/** Fakes Jest's timers, except what UDP sockets need. */
export function installFakeTimersWithUdp() {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'performance'] });
}

/**
 * Advances fake timers by `durationMs`, in steps, and lets the event loop deliver loopback
 * datagrams between them. One jump would time out exchanges whose replies are already queued.
 */
export async function advanceTimersWithUdp(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    await deliverDatagrams();
    await jest.advanceTimersByTimeAsync(Math.min(STEP_MS, durationMs - elapsedMs));
  }
  await deliverDatagrams();
}

/** An exchange takes an event loop iteration each to connect, be served, be received and close. */
async function deliverDatagrams() {
  for (let iteration = 0; iteration < 5; iteration += 1) {
    await new Promise(resolve => setImmediate(resolve));
  }
}
