import { useLayoutEffect, useState } from 'react';

import { SyncActorContext } from './SyncActorContext';
import { useReferenceClock } from './useReferenceClock';
import { useIsForeground } from '../services/useIsForeground';

/**
 * Returns the reference time floored to `periodMs`, and re-renders the caller when that changes.
 * It stops while `isVisible` is false or the app is in the background.
 */
export function useReferenceTick(periodMs: number, isVisible: boolean): number {
  const clock = useReferenceClock();
  const syncActor = SyncActorContext.useActorRef();
  const isForeground = useIsForeground();
  const [tickTime, setTickTime] = useState(() => floorToPeriod(clock.getTime(), periodMs));

  // A layout effect, so that a caller that comes back into view never paints its old time.
  useLayoutEffect(() => {
    if (!isVisible || !isForeground) {
      return;
    }
    let timer: ReturnType<typeof setTimeout> | undefined;
    let lastTickTime: number | undefined;

    function updateTick(): void {
      const time = clock.getTime();
      const currentTickTime = floorToPeriod(time, periodMs);
      if (currentTickTime !== lastTickTime) {
        lastTickTime = currentTickTime;
        setTickTime(currentTickTime);
      }
      // Each delay is taken from the reference clock, so timer latency does not accumulate.
      clearTimeout(timer);
      timer = setTimeout(updateTick, Math.ceil(currentTickTime + periodMs - time));
    }

    updateTick();
    const subscription = syncActor.subscribe(updateTick);
    return () => {
      subscription.unsubscribe();
      clearTimeout(timer);
    };
  }, [clock, syncActor, periodMs, isVisible, isForeground]);

  return tickTime;
}

function floorToPeriod(time: number, periodMs: number): number {
  return Math.floor(time / periodMs) * periodMs;
}
