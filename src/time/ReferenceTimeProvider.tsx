import type { PropsWithChildren, ReactElement } from 'react';

import { SyncActorContext } from './SyncActorContext';
import { useAutoSync } from './useAutoSync';
import { useSaveClockSync } from '../queries/useSaveClockSync';
import { useStoredClockSync } from '../queries/useStoredClockSync';
import { useServices } from '../services/ServicesContext';

/** Runs the sync machine, and auto-syncs on launch and on each return to the foreground. */
export function ReferenceTimeProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const storedSync = useStoredClockSync();
  // The machine holds the sync in use, so a failed save affects only the next launch, whose status
  // then shows the older record's own age and uncertainty.
  const { mutate: saveSync } = useSaveClockSync();

  return (
    <SyncActorContext.Provider options={{ input: { services, storedSync, saveSync } }}>
      <ForegroundAutoSync />
      {children}
    </SyncActorContext.Provider>
  );
}

function ForegroundAutoSync(): null {
  useAutoSync(true);
  return null;
}
