import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';

import type { ReferenceReading } from '../../domain/types';
import { useServices } from '../../services/ServicesContext';
import { useReferenceClock } from '../../time/useReferenceClock';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface TapButtonProps {
  isArmed: boolean;
  onTapStart: (reading: ReferenceReading) => void;
  onTapEnd: () => void;
  /** Called if the system takes the touch over, as Android does for its back gesture. */
  onTapCancel: () => void;
}

/** Times a tap at touch-down, by the OS's timestamp, so a busy JS thread cannot shift it. */
export function TapButton({
  isArmed,
  onTapStart,
  onTapEnd,
  onTapCancel,
}: TapButtonProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const clock = useReferenceClock();

  function startTap(touchUptimeMs?: number): void {
    if (isArmed) {
      onTapStart(clock.readTime(touchUptimeMs));
      haptics.playTapFeedback();
    }
  }

  return (
    <Touchable
      onPressIn={({ nativeEvent }) => startTap(nativeEvent.timestamp)}
      onPressOut={onTapEnd}
      onTouchCancel={onTapCancel}
      // A screen reader calls only onPress. After a touch, the button is no longer armed.
      onPress={() => {
        startTap();
        onTapEnd();
      }}
      style={styles.button}
    >
      <Text variant="display" color="onAccent" align="center">
        Tap
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    flexGrow: 1,
    minHeight: 120,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.md,
    borderRadius: RADII.sheet,
    backgroundColor: colors.accent,
  },
}));
