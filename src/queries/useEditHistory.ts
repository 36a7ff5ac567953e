import { cacheHistory } from './cacheHistory';
import { defineHistoryQuery } from './queryDefinitions';
import { type DatabaseMutation, useDatabaseMutation } from './useDatabaseMutation';
import type { WatchHistory } from '../domain/types';
import { writeHistoryChanges } from '../storage/historyWrites';

export type HistoryEdit = (history: WatchHistory) => WatchHistory;

/** Applies a pure edit from src/domain to the watch's latest history, and stores the difference. */
export function useEditHistory(watchId: string): DatabaseMutation<HistoryEdit, WatchHistory> {
  return useDatabaseMutation(async (edit, dependencies) => {
    const { services, queryClient } = dependencies;
    const before = await queryClient.fetchQuery(defineHistoryQuery(services, watchId));
    const after = edit(before);
    await writeHistoryChanges(services.database, [{ before, after }]);
    cacheHistory(after, dependencies);
    return after;
  });
}
