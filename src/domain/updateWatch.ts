import { formatIsoDateTime } from './formatIsoDateTime';
import type { Watch, WatchDetails, WatchHistory } from './types';

export type WatchChanges = Partial<WatchDetails & Pick<Watch, 'archived'>>;

export function updateWatch(
  history: WatchHistory,
  changes: WatchChanges,
  updatedAtMs: number,
): WatchHistory {
  return {
    ...history,
    watch: { ...history.watch, ...changes, updatedAt: formatIsoDateTime(updatedAtMs) },
  };
}
