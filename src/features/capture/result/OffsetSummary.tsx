import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createInterval } from '../../../domain/intervals';
import { formatIntervalRate, formatOffset } from '../../../domain/numberFormats';
import type { MeasurementPoint } from '../../../domain/types';
import { OverlayHeading } from '../../../ui/OverlayHeading';
import { Text } from '../../../ui/Text';
import { UnsyncedBadge } from '../../../ui/UnsyncedBadge';

interface OffsetSummaryProps {
  point: MeasurementPoint;
  /** Undefined for a run's first measurement. */
  previous: MeasurementPoint | undefined;
}

export function OffsetSummary({ point, previous }: OffsetSummaryProps): ReactNode {
  const interval = previous && createInterval(previous, point);
  return (
    <View style={styles.summary}>
      <OverlayHeading variant="display">{formatOffset(point.offsetSec, 2)}</OverlayHeading>
      <Text variant="caption" color="textMuted" align="center">
        {describeOffset(point.offsetSec)}
        {interval && ` · ${formatIntervalRate(interval)} since last time`}
      </Text>
      {point.syncState === 'unsynced' && <UnsyncedBadge />}
    </View>
  );
}

function describeOffset(offsetSec: number): string {
  if (offsetSec === 0) {
    return 'Your watch is exactly on time';
  }
  return offsetSec > 0 ? 'Your watch is ahead' : 'Your watch is behind';
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center' },
});
