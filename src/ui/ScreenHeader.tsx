import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';
import { MAX_BAR_FONT_SCALE, SPACING } from './theme';

interface ScreenHeaderProps {
  title: string;
  /** The title of the button that leaves the screen. */
  backTitle: 'Back' | 'Cancel' | 'Close';
  action?: TextButtonProps;
}

export function ScreenHeader({ title, backTitle, action }: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <TextButton
          title={backTitle}
          onPress={() => navigation.goBack()}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        />
      </View>
      <Text
        role="heading"
        variant="headline"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.trailing]}>
        {action && <TextButton maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
  },
  side: { minWidth: 72, alignItems: 'flex-start' },
  trailing: { alignItems: 'flex-end' },
  title: { flex: 1 },
});
