import { useSuspenseQuery } from '@tanstack/react-query';

import { defineSettingsQuery } from './queryDefinitions';
import type { Settings } from '../domain/types';
import { useServices } from '../services/ServicesContext';

export function useSettings(): Settings {
  return useSuspenseQuery(defineSettingsQuery(useServices())).data;
}
