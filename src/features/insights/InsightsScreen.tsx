import { useMutation } from '@tanstack/react-query';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AllRunsCard } from './AllRunsCard';
import { formatReport } from './formatReport';
import { OvernightCard } from './OvernightCard';
import { PositionRatesCard } from './PositionRatesCard';
import { adviseOvernightPosition } from '../../domain/adviseOvernightPosition';
import { computeInsights, type Insights } from '../../domain/computeInsights';
import type { WatchHistory } from '../../domain/types';
import { useServices } from '../../services/ServicesContext';
import { CardRow } from '../../ui/CardRow';
import { useDateFormatter } from '../../ui/DateFormatterContext';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { List } from '../../ui/List';
import { MessageView } from '../../ui/MessageView';
import type { WatchScreenProps } from '../../ui/routes';
import { RunSummary } from '../../ui/RunSummary';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { WatchHistoryLoader } from '../../ui/WatchHistoryLoader';

export function InsightsScreen({ route }: WatchScreenProps<'Insights'>): ReactNode {
  return (
    <WatchHistoryLoader watchId={route.params.watchId}>
      {history => <WatchInsights history={history} />}
    </WatchHistoryLoader>
  );
}

function WatchInsights({ history }: { history: WatchHistory }): ReactNode {
  const { files } = useServices();
  const { formatDateWithYear } = useDateFormatter();
  const insights = useMemo(() => computeInsights(history), [history]);
  const shareText = useMutation({ mutationFn: (text: string) => files.shareText(text) });
  const shareAction = insights && {
    title: 'Share',
    onPress: () => shareText.mutate(formatReport(history, insights, formatDateWithYear)),
  };

  return (
    <Screen>
      <ScreenHeader title={history.watch.name} backTitle="Back" action={shareAction ?? undefined} />
      {shareText.isError && <ErrorBanner>Couldn't share the report. Try again.</ErrorBanner>}
      {insights ? (
        <InsightList history={history} insights={insights} />
      ) : (
        <MessageView
          Icon={ChartBar}
          title="Not enough data"
          message="Insights need two measurements in one run, at least 6 hours apart."
        />
      )}
    </Screen>
  );
}

function InsightList({
  history,
  insights: { allRunsRate, positionRates },
}: {
  history: WatchHistory;
  insights: Insights;
}): ReactNode {
  return (
    <List
      data={[...history.runs].reverse()}
      keyExtractor={({ run }) => run.id}
      ListHeaderComponent={
        <View style={styles.cards}>
          <AllRunsCard watch={history.watch} estimate={allRunsRate} />
          <OvernightCard advice={adviseOvernightPosition(positionRates)} />
          {positionRates.length > 0 && <PositionRatesCard positionRates={positionRates} />}
        </View>
      }
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === history.runs.length - 1}>
          {index === 0 && (
            <Text role="heading" variant="caption" color="textMuted" style={styles.runsTitle}>
              By run
            </Text>
          )}
          <View accessible>
            <RunSummary history={history} runHistory={item} />
          </View>
        </CardRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md, paddingBottom: SPACING.md },
  runsTitle: { paddingTop: SPACING.lg },
});
