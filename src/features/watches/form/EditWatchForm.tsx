import { StackActions } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { convertToWatchDetails, useWatchForm } from './useWatchForm';
import { WatchFields } from './WatchFields';
import type { WatchFormOutput } from '../../../domain/schemas';
import type { Watch } from '../../../domain/types';
import { updateWatch } from '../../../domain/updateWatch';
import { useDeleteWatch } from '../../../queries/useDeleteWatch';
import { useEditHistory } from '../../../queries/useEditHistory';
import { useReferenceClock } from '../../../time/useReferenceClock';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { FormScreen } from '../../../ui/FormScreen';
import { useLeaveGuard } from '../../../ui/useLeaveGuard';

export function EditWatchForm({ watch }: { watch: Watch }): ReactNode {
  const clock = useReferenceClock();
  const form = useWatchForm(watch);
  const leaveGuard = useLeaveGuard(form.formState.isDirty);
  const editHistory = useEditHistory(watch.id);
  const deleteWatch = useDeleteWatch();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function returnToList(): void {
    leaveGuard.leaveScreen(StackActions.popToTop());
  }

  function saveWatch(output: WatchFormOutput, archived: boolean, onSuccess: () => void): void {
    const changes = { ...convertToWatchDetails(output), archived };
    editHistory.mutate(history => updateWatch(history, changes, clock.getTime()), { onSuccess });
  }

  const saveDetails = form.handleSubmit(output =>
    saveWatch(output, watch.archived, () => leaveGuard.leaveScreen()),
  );
  const toggleArchived = form.handleSubmit(output =>
    saveWatch(output, !watch.archived, returnToList),
  );

  const deletionDialog = isConfirmingDeletion && (
    <ConfirmDialog
      title={`Delete ${watch.name}?`}
      message="All its runs and measurements are deleted too. This can't be undone."
      action={{
        title: 'Delete',
        variant: 'destructive',
        onPress: () => deleteWatch.mutate(watch.id, { onSuccess: returnToList }),
      }}
      mutation={deleteWatch}
      onCancel={() => setIsConfirmingDeletion(false)}
    />
  );

  return (
    <FormScreen
      title="Edit watch"
      onSave={saveDetails}
      saveStatus={editHistory.status}
      dialog={leaveGuard.dialog ?? deletionDialog}
    >
      <WatchFields form={form} />
      <Button
        variant="secondary"
        title={watch.archived ? 'Restore watch' : 'Archive watch'}
        onPress={() => void toggleArchived()}
      />
      <Button
        variant="destructive"
        title="Delete watch"
        onPress={() => setIsConfirmingDeletion(true)}
      />
    </FormScreen>
  );
}
