import { cacheHistory } from './cacheHistory';
import { defineHistoryQuery, defineSettingsQuery } from './queryDefinitions';
import { type DatabaseMutation, useDatabaseMutation } from './useDatabaseMutation';
import { addMeasurement, type MeasurementEntry } from '../domain/addMeasurement';
import { writeHistoryChanges } from '../storage/historyWrites';

/** Stores a measurement, and its position as `lastPosition`, in one transaction. */
export function useAddMeasurement(watchId: string): DatabaseMutation<MeasurementEntry> {
  return useDatabaseMutation(async (entry, dependencies) => {
    const { services, queryClient } = dependencies;
    const before = await queryClient.fetchQuery(defineHistoryQuery(services, watchId));
    const after = addMeasurement(before, entry, () => services.random.createUuid());
    const settingsQuery = defineSettingsQuery(services);
    const settings = {
      ...(await queryClient.fetchQuery(settingsQuery)),
      lastPosition: entry.position,
    };
    await writeHistoryChanges(services.database, [{ before, after }], settings);
    cacheHistory(after, dependencies);
    queryClient.setQueryData(settingsQuery.queryKey, settings);
  });
}
