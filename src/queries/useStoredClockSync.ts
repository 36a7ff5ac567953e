import { useSuspenseQuery } from '@tanstack/react-query';

import { defineClockSyncQuery } from './queryDefinitions';
import type { ClockSync } from '../domain/types';
import { useServices } from '../services/ServicesContext';

export function useStoredClockSync(): ClockSync | null {
  return useSuspenseQuery(defineClockSyncQuery(useServices())).data;
}
