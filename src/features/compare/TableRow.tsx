import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ComparisonRow } from './comparisonRows';
import { TableColumns } from './TableColumns';
import {
  formatCount,
  formatEstimate,
  formatEstimateValue,
  NO_VALUE,
} from '../../domain/numberFormats';
import { RateText } from '../../ui/RateText';
import type { RootNavigation } from '../../ui/routes';
import { StatusTag } from '../../ui/StatusTag';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** Three numbers at this scale still fit a line of a 320 pt screen. */
const MAX_NUMBER_FONT_SCALE = 1.6;

export function TableRow({
  watch,
  estimate,
  measurementCount,
  trackedDays,
}: ComparisonRow): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const dayCount = Math.round(trackedDays);
  return (
    <Touchable
      onPress={() => navigation.navigate('WatchDetail', { watchId: watch.id })}
      style={styles.row}
    >
      <TableColumns
        watch={
          <View style={styles.watch}>
            <Text variant="headline">{watch.name}</Text>
            {estimate ? (
              <StatusTag watch={watch} estimate={estimate} />
            ) : (
              <RateText variant="headline" estimate={null} />
            )}
          </View>
        }
        rate={
          <Text
            variant="headline"
            maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
            accessibilityLabel={estimate ? formatEstimate(estimate) : 'No rate'}
          >
            {estimate ? formatEstimateValue(estimate) : NO_VALUE}
          </Text>
        }
        count={
          <Text
            maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
            accessibilityLabel={formatCount(measurementCount, 'measurement')}
          >
            {measurementCount}
          </Text>
        }
        days={
          <Text
            maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
            accessibilityLabel={formatCount(dayCount, 'day')}
          >
            {dayCount}
          </Text>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  watch: { alignItems: 'flex-start', gap: SPACING.xs },
});
