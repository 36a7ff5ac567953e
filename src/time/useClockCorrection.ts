import { useEffect, useEffectEvent } from 'react';

import { SyncActorContext } from './SyncActorContext';
import { useReferenceClock } from './useReferenceClock';
import { MS_PER_MINUTE } from '../domain/timeUnits';
import { useServices } from '../services/ServicesContext';

const MIN_CORRECTION_MS = MS_PER_MINUTE;

/** Calls `onCorrection` when a sync moves the reference time by MIN_CORRECTION_MS or more. */
export function useClockCorrection(onCorrection: () => void): void {
  const { timeSource } = useServices();
  const clock = useReferenceClock();
  const syncActor = SyncActorContext.useActorRef();
  const notifyCorrection = useEffectEvent(onCorrection);

  useEffect(() => {
    const readBootClockOffsetMs = (): number =>
      clock.getTime() - timeSource.readClocks().elapsedSinceBootMs;
    let bootClockOffsetMs = readBootClockOffsetMs();
    const subscription = syncActor.subscribe(() => {
      const previousOffsetMs = bootClockOffsetMs;
      bootClockOffsetMs = readBootClockOffsetMs();
      if (Math.abs(bootClockOffsetMs - previousOffsetMs) >= MIN_CORRECTION_MS) {
        notifyCorrection();
      }
    });
    return () => subscription.unsubscribe();
  }, [clock, syncActor, timeSource]);
}
