import { type ReactNode, useState } from 'react';

import { convertToWatchDetails, useWatchForm } from './useWatchForm';
import { WatchFields } from './WatchFields';
import { formatIsoDateTime } from '../../../domain/formatIsoDateTime';
import { useAddWatch } from '../../../queries/useAddWatch';
import { useServices } from '../../../services/ServicesContext';
import { useReferenceClock } from '../../../time/useReferenceClock';
import { FormScreen } from '../../../ui/FormScreen';
import { useLeaveGuard } from '../../../ui/useLeaveGuard';

export function AddWatchForm(): ReactNode {
  const { random } = useServices();
  const clock = useReferenceClock();
  const form = useWatchForm();
  const leaveGuard = useLeaveGuard(form.formState.isDirty);
  const addWatch = useAddWatch();
  // Fixed for the life of the form, so that a double press on Save writes one row twice.
  const [id] = useState(() => random.createUuid());

  const saveWatch = form.handleSubmit(output => {
    const createdAt = formatIsoDateTime(clock.getTime());
    addWatch.mutate(
      { ...convertToWatchDetails(output), id, createdAt, updatedAt: createdAt, archived: false },
      { onSuccess: () => leaveGuard.leaveScreen() },
    );
  });

  return (
    <FormScreen
      title="New watch"
      onSave={saveWatch}
      saveStatus={addWatch.status}
      dialog={leaveGuard.dialog}
    >
      <WatchFields form={form} shouldFocusName />
    </FormScreen>
  );
}
