import { useTheme } from '@rneui/themed';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from './Touchable';

interface IconButtonProps {
  Icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
}

export function IconButton({ Icon, accessibilityLabel, onPress }: IconButtonProps): ReactNode {
  const { colors } = useTheme().theme;
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.button}>
      <Icon size={22} color={colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
