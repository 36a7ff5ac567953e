import { makeStyles } from '@rneui/themed';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from './Button';
import { OverlayHeading } from './OverlayHeading';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { RADII, SPACING } from './theme';
import { useServices } from '../services/ServicesContext';

interface DialogProps {
  title: string;
  message: string;
  actions: readonly ButtonProps[];
  cancelTitle?: string;
  onCancel: () => void;
  /** Shown between the message and the actions. */
  children?: ReactNode;
}

/**
 * Goes in a Screen's `dialog` prop. It is a plain view and not a Modal, because iOS cannot present
 * or dismiss a Modal and a modal screen at once, and most dialogs here end by navigating.
 */
export function Dialog({
  title,
  message,
  actions,
  cancelTitle = 'Cancel',
  onCancel,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const { backButton } = useServices();

  useEffect(() => backButton.intercept(onCancel), [backButton, onCancel]);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <SafeAreaView style={styles.scrim}>
      <View role="dialog" onAccessibilityEscape={onCancel} style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <OverlayHeading variant="title">{title}</OverlayHeading>
          <Text color="textMuted">{message}</Text>
          {children}
          <View style={styles.actions}>
            {actions.map(action => (
              <Button key={action.title} {...action} />
            ))}
            <TextButton title={cancelTitle} onPress={onCancel} />
          </View>
        </ScrollView>
      </View>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.md },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
}));
