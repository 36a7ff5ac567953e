import { defineHistoryQuery, defineOverviewsQuery } from './queryDefinitions';
import { type DatabaseMutation, useDatabaseMutation } from './useDatabaseMutation';
import { deleteWatch } from '../storage/historyWrites';

export function useDeleteWatch(): DatabaseMutation<string> {
  return useDatabaseMutation(async (watchId, { services, queryClient }) => {
    await deleteWatch(services.database, watchId);
    queryClient.setQueryData(defineOverviewsQuery(services).queryKey, overviews =>
      overviews?.filter(({ watch }) => watch.id !== watchId),
    );
    // The watch's screens are still mounted, and a refetch would fail.
    await queryClient.invalidateQueries({
      queryKey: defineHistoryQuery(services, watchId).queryKey,
      refetchType: 'none',
    });
  });
}
