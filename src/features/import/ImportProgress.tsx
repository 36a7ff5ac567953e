import { useTheme } from '@rneui/themed';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ImportStep } from './ImportStep';
import { AlertText } from '../../ui/AlertText';
import { SPACING } from '../../ui/theme';

/** The indicator is native, so it keeps turning while a long step blocks the JS thread. */
export function ImportProgress({ message }: { message: string }): ReactNode {
  const { colors } = useTheme().theme;
  return (
    <ImportStep>
      <View style={styles.content}>
        <ActivityIndicator size="large" color={colors.accent} />
        <AlertText variant="body" color="textMuted" align="center">
          {message}
        </AlertText>
      </View>
    </ImportStep>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xl },
});
