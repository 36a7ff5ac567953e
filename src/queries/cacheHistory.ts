import { defineHistoryQuery, defineOverviewsQuery } from './queryDefinitions';
import type { MutationDependencies } from './useDatabaseMutation';
import type { WatchHistory } from '../domain/types';

/** Shows a history that was just written on every screen, without reading it back. */
export function cacheHistory(
  history: WatchHistory,
  { services, queryClient }: MutationDependencies,
): void {
  const watchId = history.watch.id;
  queryClient.setQueryData(defineHistoryQuery(services, watchId).queryKey, history);
  queryClient.setQueryData(defineOverviewsQuery(services).queryKey, (overviews = []) =>
    overviews.some(({ watch }) => watch.id === watchId)
      ? overviews.map(overview => (overview.watch.id === watchId ? history : overview))
      : [...overviews, history],
  );
}
