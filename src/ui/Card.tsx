import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from './Text';
import { RADII, SPACING } from './theme';

interface CardProps extends ViewProps {
  title?: string;
}

export function Card({ title, style, children, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      {title !== undefined && (
        <Text role="heading" variant="caption" color="textMuted">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
