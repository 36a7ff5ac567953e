import type { ReactNode } from 'react';

import { Text } from './Text';
import type { RateEstimate } from '../domain/estimateRate';
import { formatConfidence, formatEstimateValue } from '../domain/numberFormats';

interface RateTextProps {
  estimate: RateEstimate | null;
  variant: 'display' | 'figure' | 'headline';
  shouldShowConfidence?: boolean;
}

export function RateText({
  estimate,
  variant,
  shouldShowConfidence = false,
}: RateTextProps): ReactNode {
  const isDisplay = variant === 'display';
  if (estimate === null) {
    return (
      <Text variant={isDisplay ? 'figure' : 'caption'} color="textMuted">
        Not enough data
      </Text>
    );
  }
  return (
    <Text variant={variant}>
      {formatEstimateValue(estimate)}{' '}
      <Text variant={isDisplay ? 'body' : 'caption'} color="textMuted">
        {shouldShowConfidence ? formatConfidence(estimate) : 's/d'}
      </Text>
    </Text>
  );
}
