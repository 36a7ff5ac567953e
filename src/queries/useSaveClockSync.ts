import { defineClockSyncQuery } from './queryDefinitions';
import { type DatabaseMutation, useDatabaseMutation } from './useDatabaseMutation';
import type { ClockSync } from '../domain/types';
import { writeClockSync } from '../storage/clockSyncRepository';

export function useSaveClockSync(): DatabaseMutation<ClockSync> {
  return useDatabaseMutation(async (clockSync, { services, queryClient }) => {
    await writeClockSync(services.database, clockSync);
    queryClient.setQueryData(defineClockSyncQuery(services).queryKey, clockSync);
  });
}
