import { cacheHistory } from './cacheHistory';
import { type DatabaseMutation, useDatabaseMutation } from './useDatabaseMutation';
import type { WatchHistory } from '../domain/types';
import { mergeHistories } from '../formats/merge/mergeHistories';
import { readAllHistories } from '../storage/historyReads';
import { writeHistoryChanges } from '../storage/historyWrites';

/** Merges histories into the latest stored ones in one transaction, so a repeat adds nothing. */
export function useImportHistories(): DatabaseMutation<readonly WatchHistory[]> {
  return useDatabaseMutation(async (importedHistories, dependencies) => {
    const { database, random } = dependencies.services;
    const storedHistories = await readAllHistories(database);
    const changes = mergeHistories(storedHistories, importedHistories, () => random.createUuid());
    await writeHistoryChanges(database, changes);
    changes.forEach(({ after }) => cacheHistory(after, dependencies));
  });
}
