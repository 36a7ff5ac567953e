import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';

import { computeOffsetSec } from '../../../domain/computeOffsetSec';
import { detectOffsetAnomaly } from '../../../domain/detectOffsetAnomaly';
import { formatClockTime } from '../../../domain/formatClockTime';
import { formatDuration, formatOffset } from '../../../domain/numberFormats';
import type { OffsetPrediction } from '../../../domain/predictOffset';
import { useSettings } from '../../../queries/useSettings';
import { AlertText } from '../../../ui/AlertText';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { SplitRow } from '../../../ui/SplitRow';
import { Text } from '../../../ui/Text';
import { TextButton } from '../../../ui/TextButton';
import { SPACING } from '../../../ui/theme';

export type AnomalyAnswer = { type: 'misreadMinute'; watchTime: number } | { type: 'stoppedOrSet' };

interface AnomalyQuestionProps {
  prediction: OffsetPrediction;
  target: number;
  referenceAt: number;
  /** The watch's zone. */
  utcOffsetMinutes: number;
  answer: AnomalyAnswer | null;
  onAnswer: (answer: AnomalyAnswer | null) => void;
}

/** Asks what happened if the offset is unexpected or the gap long. Otherwise it renders nothing. */
export function AnomalyQuestion({
  prediction,
  target,
  referenceAt,
  utcOffsetMinutes,
  answer,
  onAnswer,
}: AnomalyQuestionProps): ReactNode {
  const styles = useStyles();
  const { use24h } = useSettings();
  const anomaly = detectOffsetAnomaly(computeOffsetSec(target, referenceAt), prediction);
  if (anomaly === null) {
    return null;
  }

  function formatWatchTime(watchTime: number): string {
    return formatClockTime(watchTime, { utcOffsetMinutes, use24h, precision: 'seconds' });
  }

  if (answer !== null) {
    return (
      <Card style={styles.answer}>
        <SplitRow
          leading={
            <Text>
              {answer.type === 'misreadMinute'
                ? `Corrected to ${formatWatchTime(answer.watchTime)}`
                : 'This measurement starts a new run'}
            </Text>
          }
          trailing={<TextButton title="Undo" onPress={() => onAnswer(null)} />}
        />
      </Card>
    );
  }

  const correctedTime =
    anomaly.targetCorrectionMs === null ? null : target + anomaly.targetCorrectionMs;
  return (
    <Card style={styles.question}>
      <AlertText color="warning">
        {anomaly.cause === 'unexpectedOffset'
          ? `About ${formatOffset(prediction.expectedOffsetSec, 0)} was expected. What happened?`
          : `Last measured ${formatDuration(prediction.elapsedDays)} ago. Did it keep running?`}
      </AlertText>
      {correctedTime !== null && (
        <Button
          variant="secondary"
          title={`It showed ${formatWatchTime(correctedTime)}`}
          onPress={() => onAnswer({ type: 'misreadMinute', watchTime: correctedTime })}
        />
      )}
      <Button
        variant="secondary"
        title="It stopped or was set"
        onPress={() => onAnswer({ type: 'stoppedOrSet' })}
      />
      <Text variant="caption" color="textMuted">
        If the reading is right, just save it.
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  question: { borderWidth: 2, borderColor: colors.warning },
  answer: { paddingVertical: SPACING.xs },
}));
