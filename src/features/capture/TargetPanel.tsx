import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { DistantTargetWarning } from './DistantTargetWarning';
import type { WatchZone } from './useWatchZone';
import { formatUtcOffset } from '../../domain/formatClockTime';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../domain/timeUnits';
import { useReferenceTick } from '../../time/useReferenceTick';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { ClockDigits } from '../../ui/ClockDigits';
import { ReferenceTime } from '../../ui/ReferenceTime';
import { SyncStatus } from '../../ui/SyncStatus';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { SPACING } from '../../ui/theme';

const STEPS = [
  { title: '−1 min', accessibilityLabel: 'One minute earlier', stepMs: -MS_PER_MINUTE },
  { title: '−1 s', accessibilityLabel: 'One second earlier', stepMs: -MS_PER_SECOND },
  { title: '+1 s', accessibilityLabel: 'One second later', stepMs: MS_PER_SECOND },
  { title: '+1 min', accessibilityLabel: 'One minute later', stepMs: MS_PER_MINUTE },
];

const MAX_TARGET_FONT_SIZE = 68;
const TARGET_FONT_SIZE_PER_WINDOW_WIDTH = 0.16;

interface TargetPanelProps {
  target: number;
  zone: WatchZone;
  onStep: (stepMs: number) => void;
  onUseMark: () => void;
}

/** The reference time, and the target with its controls. */
export function TargetPanel({ target, zone, onStep, onUseMark }: TargetPanelProps): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      <View>
        <Text variant="caption" color="textMuted" align="center">
          Reference time
        </Text>
        <ReferenceTime precision="tenths" fontSize={34} fontWeight="500" />
        <SyncStatus />
      </View>
      <Card style={styles.card}>
        <Text align="center">Tap when your watch shows this time.</Text>
        <ClockDigits
          epochMs={target}
          utcOffsetMinutes={zone.watchUtcOffsetMinutes}
          precision="seconds"
          fontSize={Math.min(width * TARGET_FONT_SIZE_PER_WINDOW_WIDTH, MAX_TARGET_FONT_SIZE)}
          fontWeight="700"
        />
        {zone.watchUtcOffsetMinutes !== zone.deviceUtcOffsetMinutes && (
          <TextButton
            title={`Watch is on ${formatUtcOffset(zone.watchUtcOffsetMinutes)} · Change`}
            onPress={zone.reopenQuestion}
          />
        )}
        <LiveTargetWarning target={target} />
        <View style={styles.steppers}>
          {STEPS.map(({ stepMs, ...labels }) => (
            <Chip key={stepMs} onPress={() => onStep(stepMs)} {...labels} />
          ))}
        </View>
        <TextButton title="Use next 5-second mark" onPress={onUseMark} />
      </Card>
    </ScrollView>
  );
}

function LiveTargetWarning({ target }: { target: number }): ReactNode {
  const referenceAt = useReferenceTick(MS_PER_SECOND, useIsFocused());
  return <DistantTargetWarning target={target} referenceAt={referenceAt} />;
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  card: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
  steppers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.xs },
});
