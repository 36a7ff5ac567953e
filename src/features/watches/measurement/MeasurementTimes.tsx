import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatOffset } from '../../../domain/numberFormats';
import { MS_PER_SECOND } from '../../../domain/timeUnits';
import type { Measurement } from '../../../domain/types';
import { formatUncertainty } from '../../../time/formatUncertainty';
import { Card } from '../../../ui/Card';
import { useDateFormatter } from '../../../ui/DateFormatterContext';
import { Text } from '../../../ui/Text';
import { UnsyncedBadge } from '../../../ui/UnsyncedBadge';

/** The values of a measurement that cannot be edited. */
export function MeasurementTimes({ measurement }: { measurement: Measurement }): ReactNode {
  const { formatDateTime } = useDateFormatter();
  const { offsetSec, referenceAt, syncState, syncUncertaintySec } = measurement;
  return (
    <Card style={styles.card}>
      <Text variant="display">{formatOffset(offsetSec, 2)}</Text>
      <Text variant="caption" color="textMuted" align="center">
        {formatDateTime(referenceAt)}
        {syncUncertaintySec !== null &&
          ` · synced ${formatUncertainty(Math.round(syncUncertaintySec * MS_PER_SECOND))}`}
      </Text>
      {syncState === 'unsynced' && <UnsyncedBadge />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 2 },
});
