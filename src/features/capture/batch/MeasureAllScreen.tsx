import { type ReactNode, useState } from 'react';

import { useWatchOverviews } from '../../../queries/useWatchOverviews';
import { WatchHistoryLoader } from '../../../ui/WatchHistoryLoader';
import { WatchCapture } from '../WatchCapture';
import { type BatchOutcome, BatchSummary } from './BatchSummary';

/** Steps through the watches. Each measurement is stored at its own Save. */
export function MeasureAllScreen(): ReactNode {
  const { active } = useWatchOverviews();
  const [outcomes, setOutcomes] = useState<BatchOutcome[]>([]);
  const watchIndex = outcomes.length;

  if (watchIndex >= active.length) {
    return <BatchSummary overviews={active} outcomes={outcomes} />;
  }
  return (
    <WatchHistoryLoader watchId={active[watchIndex].watch.id}>
      {history => (
        <WatchCapture
          history={history}
          batchStep={{
            watchIndex,
            watchCount: active.length,
            onSkip: () => setOutcomes([...outcomes, 'skipped']),
          }}
          onSaved={() => setOutcomes([...outcomes, 'measured'])}
        />
      )}
    </WatchHistoryLoader>
  );
}
