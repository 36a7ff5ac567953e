import { defineOverviewsQuery, defineSettingsQuery, HISTORY_KEY_PREFIX } from './queryDefinitions';
import { type DatabaseMutation, useDatabaseMutation } from './useDatabaseMutation';
import { deleteAllData } from '../storage/deleteAllData';

/** Also restores the default settings. The current sync stays in use until the app restarts. */
export function useDeleteAllData(): DatabaseMutation {
  return useDatabaseMutation(async (_, { services, queryClient }) => {
    await services.files.deleteSharedFile();
    await deleteAllData(services.database);
    queryClient.removeQueries({ queryKey: [HISTORY_KEY_PREFIX] });
    queryClient.setQueryData(defineOverviewsQuery(services).queryKey, []);
    await queryClient.invalidateQueries({ queryKey: defineSettingsQuery(services).queryKey });
  });
}
