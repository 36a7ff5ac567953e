import { Switch, useTheme } from '@rneui/themed';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { SPACING } from './theme';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, since the system's switch alone is too small a touch target. */
export function SwitchRow({ title, description, value, onChange }: SwitchRowProps): ReactNode {
  const { colors, mode } = useTheme().theme;
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text>{title}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          color={mode === 'dark' ? colors.text : colors.surface}
          trackColor={{ false: colors.textMuted, true: colors.accent }}
          ios_backgroundColor={colors.textMuted}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
