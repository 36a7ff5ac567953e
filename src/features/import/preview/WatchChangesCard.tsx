import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ExpandableList } from './ExpandableList';
import { formatCount, formatEstimate } from '../../../domain/numberFormats';
import { formatRunDates } from '../../../domain/runFormats';
import type { RunSummary, WatchSummary } from '../../../formats/merge/summarizeImport';
import { Card } from '../../../ui/Card';
import { useDateFormatter } from '../../../ui/DateFormatterContext';
import { RateText } from '../../../ui/RateText';
import { SplitRow } from '../../../ui/SplitRow';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';

export function WatchChangesCard({ summary }: { summary: WatchSummary }): ReactNode {
  const { watch, isNew, addedCount, runs } = summary;
  return (
    <Card>
      <SplitRow
        leading={
          <>
            <Text role="heading" variant="headline">
              {watch.name}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatCount(addedCount, 'measurement')}
              {watch.archived && ' · archived'}
            </Text>
          </>
        }
        trailing={isNew && <Tag severity="success" text="New watch" />}
      />
      <ExpandableList
        items={[...runs].reverse()}
        pluralName="runs"
        renderItem={run => <RunChanges summary={run} />}
      />
    </Card>
  );
}

function RunChanges({ summary }: { summary: RunSummary }): ReactNode {
  const styles = useStyles();
  const { formatDate } = useDateFormatter();
  const { runHistory, isNew, rateBefore, rateAfter } = summary;
  return (
    <View accessible style={styles.run}>
      <SplitRow
        leading={<Text>{getRunTitle(summary)}</Text>}
        trailing={<RateText variant="headline" estimate={rateAfter} />}
      />
      <SplitRow
        leading={
          <Text variant="caption" color="textMuted">
            {formatRunDates(runHistory, formatDate)} · {summary.addedCount} added
          </Text>
        }
        trailing={
          !isNew && (
            <Text variant="caption" color="textMuted">
              {rateBefore === null ? 'no rate before' : `was ${formatEstimate(rateBefore)}`}
            </Text>
          )
        }
      />
    </View>
  );
}

function getRunTitle({ isNew, isEndedByImport }: RunSummary): string {
  if (isEndedByImport) {
    return 'Current run will end';
  }
  return isNew ? 'New run' : 'Existing run';
}

const useStyles = makeStyles(({ colors }) => ({
  run: { gap: 2, paddingTop: SPACING.sm, borderTopWidth: 1, borderColor: colors.border },
}));
