import type { ReactNode } from 'react';

import { renameRun } from '../../../domain/runEdits';
import { runFormSchema } from '../../../domain/schemas';
import type { WatchHistory } from '../../../domain/types';
import { useEditHistory } from '../../../queries/useEditHistory';
import { FormScreen } from '../../../ui/FormScreen';
import { FormTextField } from '../../../ui/FormTextField';
import type { WatchScreenProps } from '../../../ui/routes';
import { useLeaveGuard } from '../../../ui/useLeaveGuard';
import { useSchemaForm } from '../../../ui/useSchemaForm';
import { WatchHistoryLoader } from '../../../ui/WatchHistoryLoader';

export function RunFormScreen({ route: { params } }: WatchScreenProps<'RunForm'>): ReactNode {
  return (
    <WatchHistoryLoader watchId={params.watchId}>
      {history => <RunForm history={history} runId={params.runId} />}
    </WatchHistoryLoader>
  );
}

interface RunFormProps {
  history: WatchHistory;
  runId: string;
}

function RunForm({ history: { watch, runs }, runId }: RunFormProps): ReactNode {
  const form = useSchemaForm(runFormSchema, {
    label: runs.find(({ run }) => run.id === runId)?.run.label ?? '',
  });
  const leaveGuard = useLeaveGuard(form.formState.isDirty);
  const editHistory = useEditHistory(watch.id);

  const saveLabel = form.handleSubmit(({ label }) =>
    editHistory.mutate(history => renameRun(history, runId, label), {
      onSuccess: () => leaveGuard.leaveScreen(),
    }),
  );

  return (
    <FormScreen
      title="Rename run"
      onSave={saveLabel}
      saveStatus={editHistory.status}
      dialog={leaveGuard.dialog}
    >
      <FormTextField
        control={form.control}
        name="label"
        label="Run name"
        placeholder="For example: After service"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void saveLabel()}
      />
    </FormScreen>
  );
}
