import type { ReactNode } from 'react';

import { AddWatchForm } from './AddWatchForm';
import { EditWatchForm } from './EditWatchForm';
import type { RootScreenProps } from '../../../ui/routes';
import { WatchHistoryLoader } from '../../../ui/WatchHistoryLoader';

export function WatchFormScreen({ route: { params } }: RootScreenProps<'WatchForm'>): ReactNode {
  if (params === undefined) {
    return <AddWatchForm />;
  }
  return (
    <WatchHistoryLoader watchId={params.watchId}>
      {({ watch }) => <EditWatchForm watch={watch} />}
    </WatchHistoryLoader>
  );
}
