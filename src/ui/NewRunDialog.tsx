import type { ReactNode } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { ReferenceTime } from './ReferenceTime';
import { SyncStatus } from './SyncStatus';
import { endCurrentRun } from '../domain/runEdits';
import type { Watch } from '../domain/types';
import { useEditHistory } from '../queries/useEditHistory';
import { useReferenceClock } from '../time/useReferenceClock';

interface NewRunDialogProps {
  watch: Watch;
  onConfirmed: () => void;
  onCancel: () => void;
}

export function NewRunDialog({ watch, onConfirmed, onCancel }: NewRunDialogProps): ReactNode {
  const clock = useReferenceClock();
  const editHistory = useEditHistory(watch.id);

  function endRun(): void {
    editHistory.mutate(history => endCurrentRun(history, clock.getTime()), {
      onSuccess: onConfirmed,
    });
  }

  return (
    <ConfirmDialog
      title="Reset after setting the watch?"
      message={`Confirm once ${watch.name} is set. Its next measurement starts a new run, and earlier runs are kept.`}
      action={{ title: 'Start new run', onPress: endRun }}
      mutation={editHistory}
      onCancel={onCancel}
    >
      <ReferenceTime precision="seconds" fontSize={34} />
      <SyncStatus />
    </ConfirmDialog>
  );
}
