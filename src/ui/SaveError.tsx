import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AlertText } from './AlertText';
import { SPACING } from './theme';

/** Reports a failed database write. */
export function SaveError(): ReactNode {
  return (
    <AlertText align="center" style={styles.message}>
      Couldn't save – nothing was changed. Check that your phone has free storage, then try again.
    </AlertText>
  );
}

const styles = StyleSheet.create({
  message: { flexShrink: 0, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
