import { useMachine } from '@xstate/react';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import type { BatchStep } from './batch/BatchStep';
import { ReadyStep } from './batch/ReadyStep';
import { CaptureHeader } from './CaptureHeader';
import { captureMachine, type TargetBasis } from './captureMachine';
import { ReplacementDialog } from './result/ReplacementDialog';
import { ResultSheet } from './result/ResultSheet';
import { TapButton } from './TapButton';
import { TargetPanel } from './TargetPanel';
import type { WatchZone } from './useWatchZone';
import { type OffsetPrediction, predictOffset } from '../../domain/predictOffset';
import type { WatchHistory } from '../../domain/types';
import { useAddMeasurement } from '../../queries/useAddMeasurement';
import { useClockCorrection } from '../../time/useClockCorrection';
import { useReferenceClock } from '../../time/useReferenceClock';
import { NewRunDialog } from '../../ui/NewRunDialog';
import { Screen } from '../../ui/Screen';
import { useLeaveGuard } from '../../ui/useLeaveGuard';

export interface CaptureSessionProps {
  history: WatchHistory;
  zone: WatchZone;
  /** Undefined outside "Measure all". */
  batchStep?: BatchStep;
  onSaved: () => void;
}

/** Connects the capture machine to its views. */
export function CaptureSession({
  history,
  zone,
  batchStep,
  onSaved,
}: CaptureSessionProps): ReactNode {
  const { watch } = history;
  const clock = useReferenceClock();
  const { mutateAsync: saveEntry } = useAddMeasurement(watch.id);

  function predictOffsetAt(referenceAt: number): OffsetPrediction | null {
    return zone.wasSetAgain ? null : predictOffset(history, referenceAt);
  }

  function readTargetBasis(): TargetBasis {
    const referenceAt = clock.getTime();
    return { referenceAt, expectedOffsetSec: predictOffsetAt(referenceAt)?.expectedOffsetSec ?? 0 };
  }

  const [initialBasis] = useState(() => (batchStep ? null : readTargetBasis()));
  const [state, send] = useMachine(captureMachine, { input: { initialBasis, saveEntry } });
  const { target, tap, hasSaveFailed } = state.context;
  const isSaved = state.matches('saved');
  const leaveGuard = useLeaveGuard(tap !== null && !isSaved, 'Discard this measurement?');

  useClockCorrection(() => send({ type: 'clockCorrected', basis: readTargetBasis() }));

  const notifySaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) {
      notifySaved();
    }
  }, [isSaved]);

  function requestMark(): void {
    send({ type: 'markRequested', basis: readTargetBasis() });
  }

  function renderQuestion(): ReactNode {
    const cancelQuestion = (): void => send({ type: 'questionCancelled' });
    if (state.matches({ reviewing: 'confirmingReplacement' })) {
      return (
        <ReplacementDialog
          onAnswer={shouldReplacePrevious =>
            send({ type: 'replacementAnswered', shouldReplacePrevious })
          }
          onCancel={cancelQuestion}
        />
      );
    }
    if (state.matches({ reviewing: 'confirmingNewRun' })) {
      return (
        <NewRunDialog
          watch={watch}
          onConfirmed={() => send({ type: 'newRunConfirmed', referenceAt: clock.getTime() })}
          onCancel={cancelQuestion}
        />
      );
    }
    return null;
  }

  if (target === null) {
    return (
      batchStep && <ReadyStep history={history} zone={zone} {...batchStep} onReady={requestMark} />
    );
  }

  const sheet = tap !== null && !state.matches('tapped') && (
    <ResultSheet
      history={history}
      zone={zone}
      target={tap.target}
      reading={tap.reading}
      prediction={predictOffsetAt(tap.reading.referenceAt)}
      hasSaveFailed={hasSaveFailed}
      onSave={(entry, isRetake) => send({ type: 'saveRequested', entry, isRetake })}
      onDiscard={() => send({ type: 'discardRequested' })}
      onNewRun={() => send({ type: 'newRunRequested' })}
    />
  );

  return (
    <Screen sheet={sheet} dialog={leaveGuard.dialog ?? renderQuestion()}>
      <CaptureHeader watch={watch} batchStep={batchStep} />
      <TargetPanel
        target={target}
        zone={zone}
        onStep={stepMs => send({ type: 'targetStepped', stepMs })}
        onUseMark={requestMark}
      />
      <TapButton
        isArmed={state.matches('armed')}
        onTapStart={reading => send({ type: 'tapStarted', tap: { target, reading } })}
        onTapEnd={() => send({ type: 'tapEnded' })}
        onTapCancel={() => send({ type: 'discardRequested' })}
      />
    </Screen>
  );
}
