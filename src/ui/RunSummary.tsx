import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDateFormatter } from './DateFormatterContext';
import { RateText } from './RateText';
import { SplitRow } from './SplitRow';
import { Text } from './Text';
import { SPACING } from './theme';
import { estimateRunRate } from '../domain/estimateRate';
import { getRunDurationDays } from '../domain/historyLookups';
import { formatDuration } from '../domain/numberFormats';
import { formatRunDates, formatRunName } from '../domain/runFormats';
import type { RunHistory, WatchHistory } from '../domain/types';

interface RunSummaryProps {
  history: WatchHistory;
  runHistory: RunHistory;
}

export function RunSummary({ history, runHistory }: RunSummaryProps): ReactNode {
  const { formatDate } = useDateFormatter();
  return (
    <View style={styles.summary}>
      <SplitRow
        leading={<Text>{formatRunName(history, runHistory)}</Text>}
        trailing={
          <RateText variant="headline" estimate={estimateRunRate(runHistory.measurements)} />
        }
      />
      <SplitRow
        leading={
          <Text variant="caption" color="textMuted">
            {formatRunDates(runHistory, formatDate)}
          </Text>
        }
        trailing={
          <Text variant="caption" color="textMuted">
            {formatDuration(getRunDurationDays(runHistory))}
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, paddingVertical: SPACING.md },
});
