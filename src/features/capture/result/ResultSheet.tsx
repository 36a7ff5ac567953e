import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { type AnomalyAnswer, AnomalyQuestion } from './AnomalyQuestion';
import { OffsetSummary } from './OffsetSummary';
import { PositionQuestion } from './PositionQuestion';
import { RejectionSheet } from './RejectionSheet';
import { Sheet } from './Sheet';
import type { MeasurementEntry } from '../../../domain/addMeasurement';
import { computeOffsetSec } from '../../../domain/computeOffsetSec';
import { findRetakenMeasurement } from '../../../domain/findRetakenMeasurement';
import { findTapRejection } from '../../../domain/findTapRejection';
import { findCurrentRun, findLatestMeasurement } from '../../../domain/historyLookups';
import type { OffsetPrediction } from '../../../domain/predictOffset';
import { measurementFormSchema } from '../../../domain/schemas';
import type { ReferenceReading, WatchHistory } from '../../../domain/types';
import { useSettings } from '../../../queries/useSettings';
import { ButtonRow } from '../../../ui/ButtonRow';
import { FormTextField } from '../../../ui/FormTextField';
import { SaveError } from '../../../ui/SaveError';
import { SPACING } from '../../../ui/theme';
import { useSchemaForm } from '../../../ui/useSchemaForm';
import { DistantTargetWarning } from '../DistantTargetWarning';
import type { WatchZone } from '../useWatchZone';

interface ResultSheetProps {
  history: WatchHistory;
  zone: WatchZone;
  target: number;
  reading: ReferenceReading;
  /** Null for a run's first measurement. */
  prediction: OffsetPrediction | null;
  hasSaveFailed: boolean;
  onSave: (entry: MeasurementEntry, isRetake: boolean) => void;
  onDiscard: () => void;
  onNewRun: () => void;
}

export function ResultSheet({
  history,
  zone,
  target,
  reading,
  prediction,
  hasSaveFailed,
  onSave,
  onDiscard,
  onNewRun,
}: ResultSheetProps): ReactNode {
  const { lastPosition } = useSettings();
  const form = useSchemaForm(measurementFormSchema, {
    position: findLatestMeasurement(history)?.position ?? lastPosition,
    note: '',
  });
  const {
    field: { value: position, onChange: selectPosition },
  } = useController({ control: form.control, name: 'position' });
  const [answer, setAnswer] = useState<AnomalyAnswer | null>(null);
  const [positionCorrection, setPositionCorrection] =
    useState<MeasurementEntry['positionCorrection']>(null);

  const watchTime = answer?.type === 'misreadMinute' ? answer.watchTime : target;
  const offsetSec = computeOffsetSec(watchTime, reading.referenceAt);
  const shouldStartRun = zone.wasSetAgain || answer?.type === 'stoppedOrSet';
  const isRetake =
    findRetakenMeasurement(history, { reading, watchTime, shouldStartRun }) !== undefined;
  // The start of the interval that just ended. A retaken measurement is its end, not its start.
  const previous = shouldStartRun
    ? undefined
    : findCurrentRun(history)?.measurements.at(isRetake ? -2 : -1);

  const saveEntry = form.handleSubmit(fields =>
    onSave(
      {
        ...fields,
        reading,
        watchTime,
        watchUtcOffsetMinutes: zone.watchUtcOffsetMinutes,
        deviceUtcOffsetMinutes: zone.deviceUtcOffsetMinutes,
        shouldStartRun,
        shouldReplacePrevious: false,
        positionCorrection,
      },
      isRetake,
    ),
  );

  const rejection = findTapRejection(history, watchTime, reading.referenceAt);
  if (rejection !== null) {
    return <RejectionSheet rejection={rejection} onDiscard={onDiscard} onNewRun={onNewRun} />;
  }

  return (
    <Sheet
      footer={
        <>
          <View style={styles.note}>
            <FormTextField
              control={form.control}
              name="note"
              label="Note"
              isCompact
              returnKeyType="done"
            />
          </View>
          {hasSaveFailed && <SaveError />}
          <ButtonRow
            secondary={{ title: 'Discard', onPress: onDiscard }}
            primary={{ title: 'Save', onPress: () => void saveEntry() }}
          />
        </>
      }
    >
      <OffsetSummary point={{ ...reading, offsetSec, position }} previous={previous} />
      <DistantTargetWarning target={watchTime} referenceAt={reading.referenceAt} />
      {prediction && (
        <AnomalyQuestion
          prediction={prediction}
          target={target}
          referenceAt={reading.referenceAt}
          utcOffsetMinutes={zone.watchUtcOffsetMinutes}
          answer={answer}
          onAnswer={setAnswer}
        />
      )}
      <PositionQuestion
        position={position}
        onSelect={selectPosition}
        previousPosition={previous && (positionCorrection ?? previous).position}
        onCorrectPrevious={correctedPosition =>
          previous &&
          setPositionCorrection({ measurementId: previous.id, position: correctedPosition })
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
