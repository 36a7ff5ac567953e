import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '../../../ui/theme';

interface SheetProps {
  /** Scrolls if it does not fit. */
  children: ReactNode;
  /** Always visible, above the keyboard. */
  footer: ReactNode;
}

/** Goes in the `sheet` prop of a Screen that fills the window. */
export function Sheet({ children, footer }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which then needs no padding of its own.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.scrim, { paddingTop: insets.top + SPACING.sm }]}
    >
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.xs },
}));
