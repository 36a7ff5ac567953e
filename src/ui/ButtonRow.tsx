import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { SPACING } from './theme';

interface ButtonRowProps {
  secondary?: ButtonProps;
  primary: ButtonProps;
}

/** A screen's main actions. It lies below the scrolling content, never over it. */
export function ButtonRow({ secondary, primary }: ButtonRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {secondary && (
        <View style={styles.secondary}>
          <Button variant="secondary" {...secondary} />
        </View>
      )}
      <View style={styles.primary}>
        <Button {...primary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  secondary: { flexGrow: 1, maxWidth: '100%' },
  primary: { flexGrow: 2, maxWidth: '100%' },
});
