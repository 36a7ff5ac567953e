import { useEffect } from 'react';

import { SyncActorContext } from './SyncActorContext';
import { useSettings } from '../queries/useSettings';
import { useIsForeground } from '../services/useIsForeground';

/** Starts a sync, if auto-sync is on and one is due, each time the caller comes into view. */
export function useAutoSync(isVisible: boolean): void {
  const syncActor = SyncActorContext.useActorRef();
  const { autoSync } = useSettings();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (autoSync && isVisible && isForeground) {
      syncActor.send({ type: 'autoSyncRequested' });
    }
  }, [syncActor, autoSync, isVisible, isForeground]);
}
