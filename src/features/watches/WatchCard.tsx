import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { estimateRunRate } from '../../domain/estimateRate';
import {
  findCurrentRun,
  findLastEndedRun,
  findLatestMeasurement,
} from '../../domain/historyLookups';
import { formatEstimate, formatOffset } from '../../domain/numberFormats';
import type { WatchOverview } from '../../domain/types';
import { Card } from '../../ui/Card';
import { useDateFormatter } from '../../ui/DateFormatterContext';
import { RateText } from '../../ui/RateText';
import type { RootNavigation } from '../../ui/routes';
import { SplitRow } from '../../ui/SplitRow';
import { StatusTag } from '../../ui/StatusTag';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { WatchTitle } from '../../ui/WatchTitle';

interface WatchCardProps {
  overview: WatchOverview;
}

/** Memoised, so that a change to one watch computes no other watch's rate again. */
export const WatchCard = memo(function WatchCard({ overview }: WatchCardProps): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { formatDateTime } = useDateFormatter();
  const { watch } = overview;
  const estimate = estimateRunRate(findCurrentRun(overview)?.measurements ?? []);
  const latest = findLatestMeasurement(overview);

  return (
    <Touchable
      onPress={() => navigation.navigate('WatchDetail', { watchId: watch.id })}
      style={styles.card}
    >
      <Card>
        <SplitRow
          leading={<WatchTitle watch={watch} />}
          trailing={<RateText variant="figure" estimate={estimate} />}
        />
        <SplitRow
          leading={
            <Text variant="caption" color="textMuted">
              {latest
                ? `${formatOffset(latest.offsetSec, 1)} · ${formatDateTime(latest.referenceAt)}`
                : 'No measurements yet'}
            </Text>
          }
          trailing={
            estimate ? (
              <StatusTag watch={watch} estimate={estimate} />
            ) : (
              <LastRunRate overview={overview} />
            )
          }
        />
      </Card>
    </Touchable>
  );
});

function LastRunRate({ overview }: WatchCardProps): ReactNode {
  const estimate = estimateRunRate(findLastEndedRun(overview)?.measurements ?? []);
  return (
    estimate && (
      <Text variant="caption" color="textMuted">
        Last run {formatEstimate(estimate)}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md },
});
