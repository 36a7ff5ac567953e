import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AlertText } from './AlertText';
import { SPACING } from './theme';

/** An error beside a screen's scrolling content, which cannot squeeze it. */
export function ErrorBanner({ children }: { children: string }): ReactNode {
  return (
    <AlertText align="center" style={styles.banner}>
      {children}
    </AlertText>
  );
}

const styles = StyleSheet.create({
  banner: { flexShrink: 0, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
