import { randomBytes } from 'node:crypto';

import { createActor, waitFor } from 'xstate';

import { createLoopbackTimeSource } from './createLoopbackTimeSource';
import type { NtpServer } from '../../src/services/TimeSource';
import { readReferenceTime, syncMachine } from '../../src/time/syncMachine';

/** The reference clock while it is synced, at one instant of a sync. */
export interface SyncedReading {
  /** Since the sync was requested. */
  elapsedMs: number;
  /** Reference time minus the computer's clock. */
  clockOffsetMs: number;
  uncertaintyMs: number;
}

/**
 * Runs the app's sync machine once against loopback servers, on real clocks and timers. Returns a
 * reading for each update of the reference clock, of which the last is the result, or null if the
 * sync fails.
 */
export async function runSync(ntpServers: readonly NtpServer[]): Promise<SyncedReading[] | null> {
  const timeSource = createLoopbackTimeSource();
  const services = { ntpServers, random: { createBytes: randomBytes }, timeSource };
  const actor = createActor(syncMachine, {
    input: { services, storedSync: null, saveSync: () => {} },
  });
  const startedAtMs = performance.now();
  const readings: SyncedReading[] = [];

  actor.subscribe(({ context }) => {
    const clocks = timeSource.readClocks();
    const reference = readReferenceTime(context, clocks);
    if (reference.syncState === 'synced') {
      readings.push({
        elapsedMs: clocks.uptimeMs - startedAtMs,
        // `wallClockMs` is in whole ms, which is coarser than the uncertainty on loopback.
        clockOffsetMs: reference.time - (performance.timeOrigin + clocks.uptimeMs),
        uncertaintyMs: reference.uncertaintyMs,
      });
    }
  });
  actor.start().send({ type: 'syncRequested' });
  const finalSnapshot = await waitFor(actor, snapshot => !snapshot.matches('syncing'));
  return finalSnapshot.matches('synced') ? readings : null;
}
