import { group, sort } from 'd3-array';

import { flattenRuns } from '../../domain/historyLookups';
import type { WatchHistory } from '../../domain/types';
import { foldWatchName } from '../cells/textNormalization';

/**
 * Returns, for each of `importedHistories`, the stored history with its ID, else one with its name,
 * else null. A stored watch matches only once, so two watches with one name stay two.
 */
export function matchWatches(
  storedHistories: readonly WatchHistory[],
  importedHistories: readonly WatchHistory[],
): (WatchHistory | null)[] {
  const storedById = new Map(storedHistories.map(history => [history.watch.id, history]));
  const importedIds = new Set(importedHistories.map(({ watch }) => watch.id));
  const unmatchedByName = group(
    storedHistories.filter(({ watch }) => !importedIds.has(watch.id)),
    ({ watch }) => foldWatchName(watch.name),
  );
  return importedHistories.map(imported => {
    const sameIdHistory = storedById.get(imported.watch.id);
    if (sameIdHistory !== undefined) {
      return sameIdHistory;
    }
    const name = foldWatchName(imported.watch.name);
    const [best = null, ...others] = rankCandidates(unmatchedByName.get(name) ?? [], imported);
    unmatchedByName.set(name, others);
    return best;
  });
}

/** Puts first a watch that an earlier import of the file went to, and last an archived one. */
function rankCandidates(candidates: WatchHistory[], imported: WatchHistory): WatchHistory[] {
  if (candidates.length < 2) {
    return candidates;
  }
  const importedTimes = new Set(listReferenceTimes(imported));
  return sort(
    candidates,
    candidate => !listReferenceTimes(candidate).some(time => importedTimes.has(time)),
    candidate => candidate.watch.archived,
  );
}

function listReferenceTimes({ runs }: WatchHistory): number[] {
  return flattenRuns(runs).map(({ referenceAt }) => referenceAt);
}
