import { useTheme } from '@rneui/themed';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { RADII, SPACING } from './theme';
import type { RateTag } from '../domain/getRateTag';

export function Tag({ text, severity }: RateTag): ReactNode {
  const { colors } = useTheme().theme;
  return (
    <View style={[styles.tag, { backgroundColor: colors[`${severity}Surface`] }]}>
      <Text variant="tag" color={severity}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
});
