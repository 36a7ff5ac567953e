import type { ReactNode } from 'react';

import { Sheet } from './Sheet';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { OverlayHeading } from '../../../ui/OverlayHeading';
import { Text } from '../../../ui/Text';

interface OutOfRangeSheetProps {
  onDiscard: () => void;
  onNewRun: () => void;
}

/** Replaces the result sheet for an offset that cannot be saved. */
export function OutOfRangeSheet({ onDiscard, onNewRun }: OutOfRangeSheetProps): ReactNode {
  return (
    <Sheet footer={<ButtonRow primary={{ title: 'Try again', onPress: onDiscard }} />}>
      <OverlayHeading variant="figure" color="error" align="center">
        Check the target time
      </OverlayHeading>
      <Text color="textMuted" align="center">
        It is more than an hour from the reference time. If your watch really shows it, the watch
        has probably stopped.
      </Text>
      <Button variant="secondary" title="Set the watch and start a new run" onPress={onNewRun} />
    </Sheet>
  );
}
