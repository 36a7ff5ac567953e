/* eslint-disable @typescript-eslint/explicit-function-return-type --
   queryOptions infers a key that carries the data type, which an annotation would erase. */
import { queryOptions } from '@tanstack/react-query';

import { createDefaultSettings } from '../domain/createDefaultSettings';
import type { Services } from '../services/Services';
import { readClockSync } from '../storage/clockSyncRepository';
import { readHistory, readOverviews } from '../storage/historyReads';
import { readSettings } from '../storage/settingsRepository';

export const HISTORY_KEY_PREFIX = 'history';

export function defineSettingsQuery({ database, locale }: Services) {
  return queryOptions({
    queryKey: ['settings'],
    queryFn: async () =>
      (await readSettings(database)) ?? createDefaultSettings(locale.is24HourClock()),
  });
}

export function defineClockSyncQuery({ database }: Services) {
  return queryOptions({ queryKey: ['clockSync'], queryFn: () => readClockSync(database) });
}

export function defineOverviewsQuery({ database }: Services) {
  return queryOptions({ queryKey: ['overviews'], queryFn: () => readOverviews(database) });
}

export function defineHistoryQuery({ database }: Services, watchId: string) {
  return queryOptions({
    queryKey: [HISTORY_KEY_PREFIX, watchId],
    queryFn: () => readHistory(database, watchId),
  });
}
