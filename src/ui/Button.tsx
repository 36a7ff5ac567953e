import { makeStyles, Button as ThemedButton, useTheme } from '@rneui/themed';
import type { ReactNode } from 'react';

import { Text } from './Text';
import { RADII, SPACING } from './theme';

const TITLE_COLORS = { primary: 'onAccent', secondary: 'accent', destructive: 'error' } as const;

export interface ButtonProps {
  title: string;
  onPress: () => void;
  variant?: keyof typeof TITLE_COLORS;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  title,
  onPress,
  variant = 'primary',
  isDisabled = false,
  accessibilityLabel,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const variantStyle = variant === 'primary' ? styles.filled : styles.outlined;
  const { colors } = useTheme().theme;
  return (
    <ThemedButton
      type="clear"
      radius={RADII.control}
      onPress={() => onPress()}
      disabled={isDisabled}
      accessibilityLabel={accessibilityLabel}
      buttonStyle={[styles.button, variantStyle]}
      disabledStyle={styles.disabled}
      // Android's ripple takes its colour from the title's.
      titleStyle={{ color: colors[TITLE_COLORS[variant]] }}
    >
      <Text variant="headline" color={TITLE_COLORS[variant]} align="center">
        {title}
      </Text>
    </ThemedButton>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: { minHeight: 52, paddingHorizontal: SPACING.lg, borderWidth: 1 },
  filled: { backgroundColor: colors.accent, borderColor: colors.accent },
  outlined: { borderColor: colors.border },
  disabled: { opacity: 0.5 },
}));
