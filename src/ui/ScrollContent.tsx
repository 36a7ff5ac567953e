import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from './theme';

/** Leaves room for the focused field's error message. */
const KEYBOARD_CLEARANCE = 64;

/** A screen's padded, scrolling body. It keeps the focused field above the keyboard. */
export function ScrollContent({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} keyboardShouldPersistTaps="handled">
      <View style={styles.content}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
});
