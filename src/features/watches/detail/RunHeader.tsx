import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { estimateRunRate } from '../../../domain/estimateRate';
import { getLastMeasurement, getRunDurationDays } from '../../../domain/historyLookups';
import { formatDuration, formatOffset } from '../../../domain/numberFormats';
import { CURRENT_RUN_NAME, formatRunDates, formatRunName } from '../../../domain/runFormats';
import type { PositionFilter, RunHistory, WatchHistory } from '../../../domain/types';
import { ApproximateNotice } from '../../../ui/ApproximateNotice';
import { useDateFormatter } from '../../../ui/DateFormatterContext';
import { RateText } from '../../../ui/RateText';
import type { WatchNavigation } from '../../../ui/routes';
import { StatusTag } from '../../../ui/StatusTag';
import { Text } from '../../../ui/Text';
import { TextButton } from '../../../ui/TextButton';
import { WrappingRow } from '../../../ui/WrappingRow';

interface RunHeaderProps {
  history: WatchHistory;
  /** Undefined until a measurement opens the current run. */
  runHistory: RunHistory | undefined;
  filter: PositionFilter;
}

export function RunHeader({ history, runHistory, filter }: RunHeaderProps): ReactNode {
  const navigation = useNavigation<WatchNavigation>();
  const { formatDate } = useDateFormatter();
  const { watch } = history;
  const estimate = estimateRunRate(runHistory?.measurements ?? [], filter);
  const runName = runHistory ? formatRunName(history, runHistory) : CURRENT_RUN_NAME;

  return (
    <>
      <WrappingRow>
        <RateText variant="display" estimate={estimate} shouldShowConfidence />
        {estimate && <StatusTag watch={watch} estimate={estimate} />}
      </WrappingRow>
      {runHistory && (
        <Text variant="caption" color="textMuted">
          {[
            `Offset ${formatOffset(getLastMeasurement(runHistory).offsetSec, 1)}`,
            formatRunDates(runHistory, formatDate),
            formatDuration(getRunDurationDays(runHistory)),
          ].join(' · ')}
        </Text>
      )}
      {estimate?.isApproximate && <ApproximateNotice />}
      {history.runs.length > 0 && (
        <WrappingRow>
          <TextButton
            title={runName}
            accessibilityLabel={`${runName}, choose a run`}
            color="text"
            TrailingIcon={ChevronDown}
            onPress={() =>
              navigation.navigate('RunList', {
                watchId: watch.id,
                selectedRunId: runHistory?.run.id,
              })
            }
          />
          <TextButton
            title="Insights"
            TrailingIcon={ChevronRight}
            onPress={() => navigation.navigate('Insights', { watchId: watch.id })}
          />
        </WrappingRow>
      )}
    </>
  );
}
