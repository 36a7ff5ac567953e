import type { ReactNode } from 'react';

import { MS_PER_MINUTE } from '../../domain/timeUnits';
import { AlertText } from '../../ui/AlertText';

const MAX_USUAL_DISTANCE_MS = 10 * MS_PER_MINUTE;

interface DistantTargetWarningProps {
  target: number;
  referenceAt: number;
}

export function DistantTargetWarning({
  target,
  referenceAt,
}: DistantTargetWarningProps): ReactNode {
  return (
    Math.abs(target - referenceAt) > MAX_USUAL_DISTANCE_MS && (
      <AlertText variant="caption" color="warning" align="center">
        This is more than 10 minutes from the reference time. Check the minute.
      </AlertText>
    )
  );
}
