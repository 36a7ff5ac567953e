import { assign, fromCallback, setup } from 'xstate';

import {
  computeReferenceTime,
  getSyncLevel,
  type KnownSync,
  type ReferenceTimeEstimate,
} from './computeReferenceTime';
import { createClockSync } from './createClockSync';
import { isFromCurrentBoot } from './isFromCurrentBoot';
import type { NtpServices } from './requestSample';
import { runBurst } from './runBurst';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../domain/timeUnits';
import type { ClockSync } from '../domain/types';
import type { Services } from '../services/Services';
import type { ClockReadings } from '../services/TimeSource';

const AUTO_SYNC_AGE_MS = 10 * MS_PER_MINUTE;
const MIN_AUTO_BURST_INTERVAL_MS = 64 * MS_PER_SECOND;

type SyncServices = NtpServices & Pick<Services, 'ntpServers' | 'timeSource'>;

interface SyncInput {
  services: SyncServices;
  storedSync: ClockSync | null;
  /** Called with the result of each successful sync. */
  saveSync: (record: ClockSync) => void;
}

interface SyncContext extends Omit<SyncInput, 'storedSync'> {
  /** The result of the latest successful sync. */
  lastSync: KnownSync | null;
  /** The running burst's selection so far. Set only while `lastSync` is stale or unusable. */
  provisionalSync: KnownSync | null;
  /** Stays true during a retry, until its result or its provisional result is in use. */
  hasFailed: boolean;
  /** `elapsedSinceBootMs` at the start of the latest burst; -Infinity before the first. */
  burstStartedAtMs: number;
}

type BurstEvent =
  | { type: 'burstProgressed'; record: ClockSync }
  | { type: 'burstSucceeded'; record: ClockSync }
  | { type: 'burstFailed' };

type SyncEvent = BurstEvent | { type: 'syncRequested' } | { type: 'autoSyncRequested' };

/** Returns the reference time at `clocks`, from the sync that `context` has in use. */
export function readReferenceTime(
  context: SyncContext,
  clocks: ClockReadings = context.services.timeSource.readClocks(),
): ReferenceTimeEstimate {
  return computeReferenceTime(context.provisionalSync ?? context.lastSync, clocks);
}

function getBurstAgeMs({ services, burstStartedAtMs }: SyncContext): number {
  return services.timeSource.readClocks().elapsedSinceBootMs - burstStartedAtMs;
}

const burst = fromCallback<BurstEvent, SyncServices>(({ input: services, sendBack }) => {
  const { ntpServers, timeSource } = services;
  const controller = new AbortController();
  runBurst(services, ntpServers, {
    signal: controller.signal,
    onProgress: sample =>
      sendBack({ type: 'burstProgressed', record: createClockSync(sample, timeSource) }),
  }).then(
    sample =>
      sendBack(
        sample === null
          ? { type: 'burstFailed' }
          : { type: 'burstSucceeded', record: createClockSync(sample, timeSource) },
      ),
    () => sendBack({ type: 'burstFailed' }),
  );
  return () => controller.abort();
});

/**
 * A burst lasts seconds, so an older one was suspended with the app. The device's clock has drifted
 * between its samples, which could no longer agree, so a new burst replaces it.
 */
const RESTART_IF_SUSPENDED = { guard: 'wasSuspended', target: 'syncing', reenter: true } as const;

const START_TRANSITIONS = {
  syncRequested: { target: 'syncing' },
  autoSyncRequested: { guard: 'isAutoSyncDue', target: 'syncing' },
} as const;

export const syncMachine = setup({
  types: { input: {} as SyncInput, context: {} as SyncContext, events: {} as SyncEvent },
  actors: { burst },
  guards: {
    isAutoSyncDue: ({ context }) => {
      const reference = readReferenceTime(context);
      const isFresh = reference.syncState === 'synced' && reference.syncAgeMs <= AUTO_SYNC_AGE_MS;
      return !isFresh && getBurstAgeMs(context) >= MIN_AUTO_BURST_INTERVAL_MS;
    },
    isStaleOrUnsynced: ({ context: { lastSync, services } }) =>
      getSyncLevel(computeReferenceTime(lastSync, services.timeSource.readClocks())) !== 'synced',
    wasSuspended: ({ context }) => getBurstAgeMs(context) >= MIN_AUTO_BURST_INTERVAL_MS,
  },
}).createMachine({
  id: 'sync',
  context: ({ input: { services, storedSync, saveSync } }) => ({
    services,
    saveSync,
    // The boot is checked once: a process never outlives it, whatever the wall clock does later.
    lastSync: storedSync && {
      record: storedSync,
      isFromCurrentBoot: isFromCurrentBoot(storedSync, services.timeSource),
    },
    provisionalSync: null,
    hasFailed: false,
    burstStartedAtMs: -Infinity,
  }),
  initial: 'idle',
  states: {
    idle: { on: START_TRANSITIONS },
    syncing: {
      entry: assign({
        burstStartedAtMs: ({ context }) =>
          context.services.timeSource.readClocks().elapsedSinceBootMs,
      }),
      invoke: { src: 'burst', input: ({ context }) => context.services },
      on: {
        autoSyncRequested: RESTART_IF_SUSPENDED,
        burstProgressed: [
          RESTART_IF_SUSPENDED,
          {
            guard: 'isStaleOrUnsynced',
            actions: assign({
              provisionalSync: ({ event }) => ({ record: event.record, isFromCurrentBoot: true }),
              hasFailed: false,
            }),
          },
        ],
        burstSucceeded: [
          RESTART_IF_SUSPENDED,
          {
            target: 'synced',
            actions: [
              assign({
                lastSync: ({ event }) => ({ record: event.record, isFromCurrentBoot: true }),
              }),
              ({ context, event }) => context.saveSync(event.record),
            ],
          },
        ],
        burstFailed: [RESTART_IF_SUSPENDED, { target: 'failed' }],
      },
    },
    synced: { entry: assign({ provisionalSync: null, hasFailed: false }), on: START_TRANSITIONS },
    failed: { entry: assign({ provisionalSync: null, hasFailed: true }), on: START_TRANSITIONS },
  },
});
