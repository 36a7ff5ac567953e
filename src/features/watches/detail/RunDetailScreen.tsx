import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyRunCard } from './EmptyRunCard';
import { listMeasurementRows } from './listMeasurementRows';
import { MeasurementRow } from './MeasurementRow';
import { RunHeader } from './RunHeader';
import { findCurrentRun } from '../../../domain/historyLookups';
import type { PositionFilter, WatchHistory } from '../../../domain/types';
import { ButtonRow } from '../../../ui/ButtonRow';
import { CardRow } from '../../../ui/CardRow';
import { List } from '../../../ui/List';
import { NewRunDialog } from '../../../ui/NewRunDialog';
import { PositionFilterBar } from '../../../ui/PositionFilterBar';
import type { WatchScreenProps } from '../../../ui/routes';
import { Screen } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { SPACING } from '../../../ui/theme';
import { WatchHistoryLoader } from '../../../ui/WatchHistoryLoader';
import { ChartCard } from '../chart/ChartCard';

export function RunDetailScreen({ route: { params } }: WatchScreenProps<'RunDetail'>): ReactNode {
  return (
    <WatchHistoryLoader watchId={params.watchId}>
      {history => <RunDetail history={history} runId={params.runId} />}
    </WatchHistoryLoader>
  );
}

interface RunDetailProps {
  history: WatchHistory;
  runId?: string;
}

function RunDetail({ history, runId }: RunDetailProps): ReactNode {
  const navigation = useNavigation<WatchScreenProps<'RunDetail'>['navigation']>();
  const [filter, setFilter] = useState<PositionFilter>('all');
  const [isConfirmingNewRun, setIsConfirmingNewRun] = useState(false);
  const { watch } = history;
  const runHistory = history.runs.find(({ run }) => run.id === runId) ?? findCurrentRun(history);
  const rows = useMemo(
    () => listMeasurementRows(runHistory?.measurements ?? [], filter),
    [runHistory, filter],
  );

  /** Clears the selected run and the filter, either of which could hide the next measurement. */
  function showCurrentRun(): void {
    navigation.setParams({ runId: undefined });
    setFilter('all');
  }

  function openCapture(): void {
    showCurrentRun();
    navigation.navigate('Capture', { watchId: watch.id });
  }

  const newRunDialog = isConfirmingNewRun && (
    <NewRunDialog
      watch={watch}
      onConfirmed={() => {
        setIsConfirmingNewRun(false);
        showCurrentRun();
      }}
      onCancel={() => setIsConfirmingNewRun(false)}
    />
  );

  return (
    <Screen dialog={newRunDialog}>
      <ScreenHeader
        title={watch.name}
        backTitle="Close"
        action={{
          title: 'Edit',
          onPress: () => navigation.navigate('WatchForm', { watchId: watch.id }),
        }}
      />
      <List
        data={rows}
        keyExtractor={({ measurement }) => measurement.id}
        ListHeaderComponent={
          <View style={styles.header}>
            <RunHeader history={history} runHistory={runHistory} filter={filter} />
            {runHistory === undefined ? (
              <EmptyRunCard history={history} />
            ) : (
              <View style={styles.charts}>
                <PositionFilterBar value={filter} onChange={setFilter} />
                <ChartCard measurements={runHistory.measurements} filter={filter} />
              </View>
            )}
          </View>
        }
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === rows.length - 1}>
            <MeasurementRow {...item} />
          </CardRow>
        )}
      />
      <ButtonRow
        secondary={{ title: 'New run', onPress: () => setIsConfirmingNewRun(true) }}
        primary={{ title: 'Measure', onPress: openCapture }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  charts: { gap: SPACING.md },
});
