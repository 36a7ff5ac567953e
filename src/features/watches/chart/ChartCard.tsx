import { memo, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chart } from './Chart';
import { type ChartKind, createChartPoints } from './createChartPoints';
import { downsamplePoints } from './downsamplePoints';
import { formatOffset, formatRate } from '../../../domain/numberFormats';
import type { MeasurementPoint, PositionFilter } from '../../../domain/types';
import { Card } from '../../../ui/Card';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';

const CHARTS = {
  offset: {
    value: 'offset',
    title: 'Offset',
    unit: 's',
    formatValue: (offsetSec: number) => formatOffset(offsetSec, 2),
  },
  rate: { value: 'rate', title: 'Rate', unit: 's/d', formatValue: formatRate },
} as const;

interface ChartCardProps {
  measurements: readonly MeasurementPoint[];
  filter: PositionFilter;
}

export const ChartCard = memo(function ChartCard({
  measurements,
  filter,
}: ChartCardProps): ReactNode {
  const [kind, setKind] = useState<ChartKind>('offset');
  const points = useMemo(
    () => downsamplePoints(createChartPoints(measurements, kind, filter)),
    [measurements, kind, filter],
  );
  const { title, unit, formatValue } = CHARTS[kind];
  return (
    <Card>
      <SegmentedControl
        accessibilityLabel="Chart"
        options={Object.values(CHARTS)}
        value={kind}
        onChange={setKind}
      />
      {points.length > 0 ? (
        <Chart title={title} unit={unit} points={points} formatValue={formatValue} />
      ) : (
        <Text color="textMuted" align="center" style={styles.emptyMessage}>
          {filter === 'all'
            ? 'This chart needs two measurements in a row that are at least 6 hours apart.'
            : 'Leave the watch in this position for at least 6 hours between two measurements.'}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  emptyMessage: { paddingVertical: SPACING.xl },
});
