import type { ReactNode } from 'react';

import { WatchCapture } from './WatchCapture';
import type { RootScreenProps } from '../../ui/routes';
import { WatchHistoryLoader } from '../../ui/WatchHistoryLoader';

export function CaptureScreen({ navigation, route }: RootScreenProps<'Capture'>): ReactNode {
  return (
    <WatchHistoryLoader watchId={route.params.watchId}>
      {history => <WatchCapture history={history} onSaved={() => navigation.goBack()} />}
    </WatchHistoryLoader>
  );
}
