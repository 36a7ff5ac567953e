import { defineSettingsQuery } from './queryDefinitions';
import { type DatabaseMutation, useDatabaseMutation } from './useDatabaseMutation';
import type { Settings } from '../domain/types';
import { writeSettings } from '../storage/settingsRepository';

export function useUpdateSettings(): DatabaseMutation<Partial<Settings>> {
  return useDatabaseMutation(async (changes, { services, queryClient }) => {
    const settingsQuery = defineSettingsQuery(services);
    const settings = { ...(await queryClient.fetchQuery(settingsQuery)), ...changes };
    await writeSettings(services.database, settings);
    queryClient.setQueryData(settingsQuery.queryKey, settings);
  });
}
