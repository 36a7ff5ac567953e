import { makeStyles, Chip as ThemedChip } from '@rneui/themed';
import type { ReactNode } from 'react';

import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADII, SPACING } from './theme';

interface ChipProps {
  title: string;
  onPress: () => void;
  /** Makes the chip a radio button. Without it the chip is a plain button. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function Chip({ title, onPress, isSelected, accessibilityLabel }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <ThemedChip
      type="outline"
      radius={RADII.chip}
      onPress={onPress}
      accessibilityRole={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      containerStyle={styles.container}
      buttonStyle={[styles.chip, isSelected && styles.selected]}
    >
      <Text variant="label" color={isSelected ? 'onAccent' : 'text'} style={styles.title}>
        {title}
      </Text>
    </ThemedChip>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: { maxWidth: '100%' },
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  title: { fontWeight: '500' },
}));
