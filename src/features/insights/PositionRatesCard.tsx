import { makeStyles } from '@rneui/themed';
import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { PositionRate } from '../../domain/computeInsights';
import { formatDuration } from '../../domain/numberFormats';
import { POSITION_LABELS } from '../../domain/positionLabels';
import { Card } from '../../ui/Card';
import { RateText } from '../../ui/RateText';
import { SplitRow } from '../../ui/SplitRow';
import { Text } from '../../ui/Text';

const MIN_BAR_AND_RATE_WIDTH = 146;
const RATE_WIDTH = 92;

export function PositionRatesCard({
  positionRates,
}: {
  positionRates: readonly PositionRate[];
}): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const rates = positionRates.map(({ estimate }) => estimate.rateSecPerDay);
  const scalePercent = scaleLinear([Math.min(0, ...rates), Math.max(0, ...rates)], [0, 100]);
  const zeroPercent = scalePercent(0);

  return (
    <Card title="By position">
      {positionRates.map(({ position, estimate }) => {
        const ratePercent = scalePercent(estimate.rateSecPerDay);
        return (
          <View key={position} accessible>
            <SplitRow
              leading={
                <>
                  <Text>{POSITION_LABELS[position]}</Text>
                  <Text variant="caption" color="textMuted">
                    {formatDuration(estimate.totalDays)}
                  </Text>
                </>
              }
              trailing={
                <View
                  style={[styles.barAndRate, { flexBasis: MIN_BAR_AND_RATE_WIDTH * fontScale }]}
                >
                  <View style={styles.track}>
                    <View style={[styles.zeroLine, { left: `${zeroPercent}%` }]} />
                    <View
                      style={[
                        styles.bar,
                        {
                          left: `${Math.min(zeroPercent, ratePercent)}%`,
                          width: `${Math.abs(ratePercent - zeroPercent)}%`,
                        },
                      ]}
                    />
                  </View>
                  <View style={[styles.rate, { width: RATE_WIDTH * fontScale }]}>
                    <RateText variant="headline" estimate={estimate} />
                  </View>
                </View>
              }
            />
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  barAndRate: { flexDirection: 'row', alignItems: 'center', flexGrow: 3, flexShrink: 1 },
  track: { flex: 1, height: 24, justifyContent: 'center' },
  zeroLine: { position: 'absolute', width: 1, height: '100%', backgroundColor: colors.textMuted },
  bar: { height: 14, borderRadius: 3, backgroundColor: colors.accent },
  rate: { alignItems: 'flex-end' },
}));
