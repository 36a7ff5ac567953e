import { useMemo } from 'react';

import { SyncActorContext } from './SyncActorContext';
import { readReferenceTime } from './syncMachine';
import { MS_PER_SECOND } from '../domain/timeUnits';
import type { ReferenceReading } from '../domain/types';
import { useServices } from '../services/ServicesContext';

export interface ReferenceClock {
  /** Returns the reference time in epoch ms. It can be fractional. */
  getTime: () => number;
  /**
   * Returns the reading at a touch's `nativeEvent.timestamp`, however late its handler runs.
   * Without `touchUptimeMs`, returns the current reading.
   */
  readTime: (touchUptimeMs?: number) => ReferenceReading;
}

/** Returns a stable object that always reads the sync in use. It never re-renders its caller. */
export function useReferenceClock(): ReferenceClock {
  const { timeSource } = useServices();
  const syncActor = SyncActorContext.useActorRef();

  return useMemo<ReferenceClock>(
    () => ({
      getTime: () => readReferenceTime(syncActor.getSnapshot().context).time,
      readTime: touchUptimeMs => {
        const clocks = timeSource.readClocks();
        const reference = readReferenceTime(syncActor.getSnapshot().context, clocks);
        const touchAgeMs =
          touchUptimeMs === undefined ? 0 : Math.max(0, clocks.uptimeMs - touchUptimeMs);
        return {
          referenceAt: Math.round(reference.time - touchAgeMs),
          syncState: reference.syncState,
          syncUncertaintySec:
            reference.syncState === 'synced'
              ? Math.ceil(reference.uncertaintyMs) / MS_PER_SECOND
              : null,
        };
      },
    }),
    [syncActor, timeSource],
  );
}
