import { useTheme } from '@rneui/themed';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { SPACING } from './theme';

interface MessageViewProps {
  Icon: LucideIcon;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills a screen with an empty state, an error or a question. */
export function MessageView({ Icon, title, message, children }: MessageViewProps): ReactNode {
  const { colors } = useTheme().theme;
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View style={styles.description}>
        <Icon size={56} strokeWidth={1.25} color={colors.accent} />
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, padding: SPACING.xl },
  description: { alignItems: 'center', gap: SPACING.md },
  actions: { gap: SPACING.sm },
});
