import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { estimateRunRate } from '../../../domain/estimateRate';
import { findCurrentRun, getLastMeasurement } from '../../../domain/historyLookups';
import { formatCount, formatOffset } from '../../../domain/numberFormats';
import type { WatchOverview } from '../../../domain/types';
import { ButtonRow } from '../../../ui/ButtonRow';
import { CardRow } from '../../../ui/CardRow';
import { List } from '../../../ui/List';
import { RateText } from '../../../ui/RateText';
import { Screen } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { SplitRow } from '../../../ui/SplitRow';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';

export type BatchOutcome = 'measured' | 'skipped';

interface BatchSummaryProps {
  overviews: readonly WatchOverview[];
  /** One for each of `overviews`, in the same order. */
  outcomes: readonly BatchOutcome[];
}

export function BatchSummary({ overviews, outcomes }: BatchSummaryProps): ReactNode {
  const navigation = useNavigation();
  const measuredCount = outcomes.filter(outcome => outcome === 'measured').length;
  return (
    <Screen>
      <ScreenHeader title="Summary" backTitle="Close" />
      <List
        data={overviews}
        keyExtractor={({ watch }) => watch.id}
        ListHeaderComponent={
          <Text variant="title" style={styles.row}>
            Measured {measuredCount} of {formatCount(overviews.length, 'watch', 'watches')}
          </Text>
        }
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === overviews.length - 1}>
            <SummaryRow overview={item} outcome={outcomes[index]} />
          </CardRow>
        )}
      />
      <ButtonRow primary={{ title: 'Done', onPress: () => navigation.goBack() }} />
    </Screen>
  );
}

function SummaryRow({
  overview,
  outcome,
}: {
  overview: WatchOverview;
  outcome: BatchOutcome;
}): ReactNode {
  const measuredRun = outcome === 'measured' ? findCurrentRun(overview) : undefined;
  return (
    <View accessible style={styles.row}>
      <SplitRow
        leading={
          <>
            <Text variant="headline">{overview.watch.name}</Text>
            <Text variant="caption" color="textMuted">
              {measuredRun
                ? `Offset ${formatOffset(getLastMeasurement(measuredRun).offsetSec, 2)}`
                : 'Skipped'}
            </Text>
          </>
        }
        trailing={
          measuredRun && (
            <RateText variant="headline" estimate={estimateRunRate(measuredRun.measurements)} />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
