import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MeasurementRowData } from './listMeasurementRows';
import { formatIntervalRate, formatOffset, NO_VALUE } from '../../../domain/numberFormats';
import { formatPositionInline, POSITION_LABELS } from '../../../domain/positionLabels';
import { useDateFormatter } from '../../../ui/DateFormatterContext';
import type { WatchNavigation } from '../../../ui/routes';
import { SplitRow } from '../../../ui/SplitRow';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { UnsyncedBadge } from '../../../ui/UnsyncedBadge';

export function MeasurementRow({ measurement, interval }: MeasurementRowData): ReactNode {
  const navigation = useNavigation<WatchNavigation>();
  const { formatDateTime } = useDateFormatter();
  const { id, watchId, referenceAt, offsetSec, position, note, syncState } = measurement;
  return (
    <Touchable
      onPress={() => navigation.navigate('MeasurementEdit', { watchId, measurementId: id })}
      style={styles.row}
    >
      <SplitRow
        leading={<Text>{formatDateTime(referenceAt)}</Text>}
        trailing={<Text variant="headline">{formatOffset(offsetSec, 2)}</Text>}
      />
      <SplitRow
        leading={
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {POSITION_LABELS[position]}
            {note !== null && ` · ${note}`}
          </Text>
        }
        trailing={
          <Text variant="caption" color="textMuted">
            {interval
              ? `${formatIntervalRate(interval)} ${formatPositionInline(interval.start.position)}`
              : NO_VALUE}
          </Text>
        }
      />
      {syncState === 'unsynced' && <UnsyncedBadge />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: SPACING.md },
});
