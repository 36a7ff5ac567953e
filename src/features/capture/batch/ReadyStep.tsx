import WatchIcon from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';

import type { BatchStep } from './BatchStep';
import { findCurrentRun } from '../../../domain/historyLookups';
import type { WatchHistory } from '../../../domain/types';
import { ButtonRow } from '../../../ui/ButtonRow';
import { Card } from '../../../ui/Card';
import { MessageView } from '../../../ui/MessageView';
import { Screen } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { SwitchRow } from '../../../ui/SwitchRow';
import { SyncStatus } from '../../../ui/SyncStatus';
import type { WatchZone } from '../useWatchZone';

interface ReadyStepProps extends BatchStep {
  history: WatchHistory;
  zone: WatchZone;
  onReady: () => void;
}

export function ReadyStep({
  history,
  zone,
  watchIndex,
  watchCount,
  onReady,
  onSkip,
}: ReadyStepProps): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={`${watchIndex + 1} of ${watchCount}`} backTitle="Close" />
      <MessageView
        Icon={WatchIcon}
        title={history.watch.name}
        message="Pick it up, then press Ready. You get a time that is 5 to 10 seconds away."
      >
        <SyncStatus />
        {findCurrentRun(history) && (
          <Card>
            <SwitchRow
              title="I set it since last time"
              description="Starts a new run"
              value={zone.wasSetAgain}
              onChange={zone.setWasSetAgain}
            />
          </Card>
        )}
      </MessageView>
      <ButtonRow
        secondary={{ title: 'Skip', onPress: onSkip }}
        primary={{ title: 'Ready', onPress: onReady }}
      />
    </Screen>
  );
}
