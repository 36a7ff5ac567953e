import { useTheme } from '@rneui/themed';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { SPACING } from './theme';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  title: string;
  onPress: () => void;
  color?: 'accent' | 'text';
  TrailingIcon?: LucideIcon;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
}

export function TextButton({
  title,
  onPress,
  color = 'accent',
  TrailingIcon,
  isDisabled,
  accessibilityLabel,
  maxFontSizeMultiplier,
}: TextButtonProps): ReactNode {
  const { colors } = useTheme().theme;
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled}
      accessibilityLabel={accessibilityLabel}
      style={styles.button}
    >
      <Text variant="label" color={color} maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {title}
      </Text>
      {TrailingIcon && <TrailingIcon size={16} color={colors[color]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
});
