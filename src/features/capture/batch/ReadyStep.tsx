import WatchIcon from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';

import type { BatchStep } from './BatchStep';
import type { Watch } from '../../../domain/types';
import { ButtonRow } from '../../../ui/ButtonRow';
import { MessageView } from '../../../ui/MessageView';
import { Screen } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { SyncStatus } from '../../../ui/SyncStatus';

interface ReadyStepProps extends BatchStep {
  watch: Watch;
  onReady: () => void;
}

export function ReadyStep({
  watch,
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
        title={watch.name}
        message="Pick it up, then press Ready. You get a time that is 5 to 10 seconds away."
      >
        <SyncStatus />
      </MessageView>
      <ButtonRow
        secondary={{ title: 'Skip', onPress: onSkip }}
        primary={{ title: 'Ready', onPress: onReady }}
      />
    </Screen>
  );
}
