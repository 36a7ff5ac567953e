import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_LABEL_FONT_SCALE, PLOT_MARGIN, VALUE_AXIS_WIDTH } from './chartLayout';
import type { ChartScales } from './createChartScales';
import { formatSigned } from '../../../domain/numberFormats';
import { MS_PER_DAY } from '../../../domain/timeUnits';
import { useDateFormatter } from '../../../ui/DateFormatterContext';
import { Text } from '../../../ui/Text';

const LABEL_SLOT_HEIGHT = 20;

/** A shorter axis is labelled with times, since three dates would not all differ. */
const MIN_DATE_AXIS_SPAN_MS = 2 * MS_PER_DAY;

export function ValueAxisLabels({
  scales,
  unit,
}: {
  scales: ChartScales;
  unit: string;
}): ReactNode {
  return scales.valueTicks.map(tick => (
    <View
      key={tick}
      style={[
        styles.valueSlot,
        { top: PLOT_MARGIN + scales.scaleValue(tick) - LABEL_SLOT_HEIGHT / 2 },
      ]}
    >
      <AxisLabel text={tick === 0 ? `0 ${unit}` : formatSigned(tick)} />
    </View>
  ));
}

export function TimeAxisLabels({
  startTime,
  endTime,
}: {
  startTime: number;
  endTime: number;
}): ReactNode {
  const { formatDate, formatDateTime } = useDateFormatter();
  const labels =
    endTime - startTime < MIN_DATE_AXIS_SPAN_MS
      ? [...new Set([startTime, endTime])].map(formatDateTime)
      : [startTime, (startTime + endTime) / 2, endTime].map(formatDate);
  return (
    <View style={[styles.timeAxis, labels.length === 1 && styles.centered]}>
      {labels.map((label, index) => (
        <AxisLabel key={index} text={label} />
      ))}
    </View>
  );
}

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <Text color="textMuted" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} style={styles.label}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  valueSlot: { position: 'absolute', height: LABEL_SLOT_HEIGHT, justifyContent: 'center' },
  timeAxis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: PLOT_MARGIN,
    marginLeft: VALUE_AXIS_WIDTH,
    marginRight: PLOT_MARGIN,
  },
  centered: { justifyContent: 'center' },
  label: { fontSize: 11 },
});
