import { cacheHistory } from './cacheHistory';
import { type DatabaseMutation, useDatabaseMutation } from './useDatabaseMutation';
import type { Watch } from '../domain/types';
import { writeHistoryChanges } from '../storage/historyWrites';

export function useAddWatch(): DatabaseMutation<Watch> {
  return useDatabaseMutation(async (watch, dependencies) => {
    const after = { watch, runs: [] };
    await writeHistoryChanges(dependencies.services.database, [{ before: null, after }]);
    cacheHistory(after, dependencies);
  });
}
