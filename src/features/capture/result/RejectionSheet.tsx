import type { ReactNode } from 'react';

import { Sheet } from './Sheet';
import type { TapRejection } from '../../../domain/findTapRejection';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { OverlayHeading } from '../../../ui/OverlayHeading';
import { Text } from '../../../ui/Text';

const TEXTS: Record<TapRejection, { title: string; message: string }> = {
  offsetOutOfRange: {
    title: 'Check the target time',
    message:
      'It is more than an hour from the reference time. If your watch really shows it, the watch has probably stopped.',
  },
  beforeLatestMeasurement: {
    title: 'Check the date',
    message:
      "This tap is dated before the watch's last measurement. Sync, or correct your phone's date. If it is that measurement's date that is wrong, delete it.",
  },
};

interface RejectionSheetProps {
  rejection: TapRejection;
  onDiscard: () => void;
  onNewRun: () => void;
}

/** Replaces the result sheet for a tap that cannot be saved. */
export function RejectionSheet({ rejection, onDiscard, onNewRun }: RejectionSheetProps): ReactNode {
  return (
    <Sheet footer={<ButtonRow primary={{ title: 'Try again', onPress: onDiscard }} />}>
      <OverlayHeading variant="figure" color="error" align="center">
        {TEXTS[rejection].title}
      </OverlayHeading>
      <Text color="textMuted" align="center">
        {TEXTS[rejection].message}
      </Text>
      {rejection === 'offsetOutOfRange' && (
        <Button variant="secondary" title="Set the watch and start a new run" onPress={onNewRun} />
      )}
    </Sheet>
  );
}
