import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { defineHistoryQuery } from './queryDefinitions';
import type { WatchHistory } from '../domain/types';
import { useServices } from '../services/ServicesContext';

export function useWatchHistory(watchId: string): UseQueryResult<WatchHistory> {
  return useQuery(defineHistoryQuery(useServices(), watchId));
}
