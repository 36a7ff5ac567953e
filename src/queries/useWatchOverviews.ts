import { useSuspenseQuery } from '@tanstack/react-query';

import { defineOverviewsQuery } from './queryDefinitions';
import type { WatchOverview } from '../domain/types';
import { useServices } from '../services/ServicesContext';

export interface WatchOverviews {
  active: WatchOverview[];
  archived: WatchOverview[];
}

/** Returns the watches in the order in which they were added. */
export function useWatchOverviews(): WatchOverviews {
  return useSuspenseQuery({ ...defineOverviewsQuery(useServices()), select: partitionOverviews })
    .data;
}

function partitionOverviews(overviews: WatchOverview[]): WatchOverviews {
  return {
    active: overviews.filter(({ watch }) => !watch.archived),
    archived: overviews.filter(({ watch }) => watch.archived),
  };
}
