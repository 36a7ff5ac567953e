import { useCallback } from 'react';

import { describeSyncStatus, type SyncDescription } from './describeSyncStatus';
import { SyncActorContext } from './SyncActorContext';
import { readReferenceTime } from './syncMachine';
import { useReferenceTick } from './useReferenceTick';
import { MS_PER_SECOND } from '../domain/timeUnits';

export interface SyncStatusResult extends SyncDescription {
  isSyncing: boolean;
  /** Starts a sync, however recent the last one is. Does nothing while one is running. */
  startSync: () => void;
}

/** Returns the sync status. While `isVisible`, it re-renders the caller each second as it ages. */
export function useSyncStatus(isVisible: boolean): SyncStatusResult {
  const syncActor = SyncActorContext.useActorRef();
  const context = SyncActorContext.useSelector(snapshot => snapshot.context);
  const isSyncing = SyncActorContext.useSelector(snapshot => snapshot.matches('syncing'));
  const startSync = useCallback(() => syncActor.send({ type: 'syncRequested' }), [syncActor]);
  useReferenceTick(MS_PER_SECOND, isVisible);

  const description = describeSyncStatus(readReferenceTime(context), context.hasFailed);
  return { ...description, isSyncing, startSync };
}
