import { StackActions } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import {
  createDeleteCommand,
  createSplitOrJoinCommand,
  type MeasurementCommand,
} from './measurementCommands';
import { MeasurementTimes } from './MeasurementTimes';
import { locateMeasurement, type MeasurementLocation } from '../../../domain/historyLookups';
import { updateMeasurement } from '../../../domain/measurementEdits';
import { measurementFormSchema } from '../../../domain/schemas';
import type { WatchHistory } from '../../../domain/types';
import { useEditHistory } from '../../../queries/useEditHistory';
import { useServices } from '../../../services/ServicesContext';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { FormScreen } from '../../../ui/FormScreen';
import { FormTextField } from '../../../ui/FormTextField';
import { PositionPicker } from '../../../ui/PositionPicker';
import type { WatchScreenProps } from '../../../ui/routes';
import { Text } from '../../../ui/Text';
import { useLeaveGuard } from '../../../ui/useLeaveGuard';
import { useSchemaForm } from '../../../ui/useSchemaForm';
import { WatchHistoryLoader } from '../../../ui/WatchHistoryLoader';

const POSITION_QUESTION = 'Position until the next measurement';

export function MeasurementEditScreen({
  route: { params },
}: WatchScreenProps<'MeasurementEdit'>): ReactNode {
  return (
    <WatchHistoryLoader watchId={params.watchId}>
      {history => <MeasurementSnapshot history={history} measurementId={params.measurementId} />}
    </WatchHistoryLoader>
  );
}

/** Keeps the measurement as it was opened, so that the form outlives its deletion until it closes. */
function MeasurementSnapshot({
  history,
  measurementId,
}: {
  history: WatchHistory;
  measurementId: string;
}): ReactNode {
  const [location] = useState(() => locateMeasurement(history, measurementId));
  return location && <MeasurementForm location={location} />;
}

function MeasurementForm({ location }: { location: MeasurementLocation }): ReactNode {
  const { random } = useServices();
  const { id, watchId, position, note } = location.measurement;
  const form = useSchemaForm(measurementFormSchema, { position, note: note ?? '' });
  const {
    field: { value: selectedPosition, onChange: selectPosition },
  } = useController({ control: form.control, name: 'position' });
  const leaveGuard = useLeaveGuard(form.formState.isDirty);
  const editHistory = useEditHistory(watchId);
  const commandEdit = useEditHistory(watchId);
  const [pendingCommand, setPendingCommand] = useState<MeasurementCommand | null>(null);
  const splitOrJoinCommand = createSplitOrJoinCommand(location, () => random.createUuid());
  const deleteCommand = createDeleteCommand(location);

  const saveChanges = form.handleSubmit(changes =>
    editHistory.mutate(history => updateMeasurement(history, id, changes), {
      onSuccess: () => leaveGuard.leaveScreen(),
    }),
  );

  /** Asks to confirm `command`, extended to save the position and the note too. */
  function confirmWithChanges(command: MeasurementCommand): void {
    void form.handleSubmit(changes =>
      setPendingCommand({
        ...command,
        edit: history => command.edit(updateMeasurement(history, id, changes)),
      }),
    )();
  }

  function executeCommand({ edit }: MeasurementCommand): void {
    commandEdit.mutate(edit, {
      onSuccess: history => {
        const { runId } = (locateMeasurement(history, id) ?? location).measurement;
        leaveGuard.leaveScreen(StackActions.popTo('RunDetail', { watchId, runId }));
      },
    });
  }

  const commandDialog = pendingCommand && (
    <ConfirmDialog
      title={`${pendingCommand.title}?`}
      message={pendingCommand.consequence}
      action={{ ...pendingCommand.confirmButton, onPress: () => executeCommand(pendingCommand) }}
      mutation={commandEdit}
      onCancel={() => setPendingCommand(null)}
    />
  );

  return (
    <FormScreen
      title="Measurement"
      onSave={saveChanges}
      saveStatus={editHistory.status}
      dialog={leaveGuard.dialog ?? commandDialog}
    >
      <MeasurementTimes measurement={location.measurement} />
      <Text variant="label">{POSITION_QUESTION}</Text>
      <PositionPicker
        accessibilityLabel={POSITION_QUESTION}
        value={selectedPosition}
        onChange={selectPosition}
      />
      <FormTextField control={form.control} name="note" label="Note" multiline />
      {splitOrJoinCommand && (
        <Button
          variant="secondary"
          title={splitOrJoinCommand.title}
          onPress={() => confirmWithChanges(splitOrJoinCommand)}
        />
      )}
      <Button
        variant="destructive"
        title={deleteCommand.title}
        onPress={() => setPendingCommand(deleteCommand)}
      />
    </FormScreen>
  );
}
