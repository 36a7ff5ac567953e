import type { ReactNode } from 'react';

import type { BatchStep } from './batch/BatchStep';
import type { Watch } from '../../domain/types';
import { ScreenHeader } from '../../ui/ScreenHeader';

interface CaptureHeaderProps {
  watch: Watch;
  batchStep: BatchStep | undefined;
}

export function CaptureHeader({ watch, batchStep }: CaptureHeaderProps): ReactNode {
  return (
    <ScreenHeader
      title={watch.name}
      backTitle={batchStep ? 'Close' : 'Cancel'}
      action={batchStep && { title: 'Skip', onPress: batchStep.onSkip }}
    />
  );
}
