import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  defineClockSyncQuery,
  defineOverviewsQuery,
  defineSettingsQuery,
} from './queryDefinitions';
import { useServices } from '../services/ServicesContext';
import { migrateDatabase, type MigrationResult } from '../storage/migrateDatabase';

/**
 * Migrates the database and loads what the first screen needs. The suspense hooks then find their
 * data in the cache, which avoids the 300 ms for which React holds a Suspense fallback.
 */
export function useDatabaseStartup(): UseQueryResult<MigrationResult> {
  const services = useServices();
  return useQuery({
    queryKey: ['startup'],
    queryFn: async ({ client }) => {
      const result = await migrateDatabase(services.database);
      if (result.status === 'ready') {
        await Promise.all([
          client.fetchQuery(defineSettingsQuery(services)),
          client.fetchQuery(defineClockSyncQuery(services)),
          client.fetchQuery(defineOverviewsQuery(services)),
        ]);
      }
      return result;
    },
  });
}
