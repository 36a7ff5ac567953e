import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from './theme';

const MIN_LEADING_WIDTH = 96;

interface SplitRowProps {
  leading: ReactNode;
  trailing: ReactNode;
}

/** Puts `leading` and `trailing` at the two ends of a line, or on two lines if text is too large. */
export function SplitRow({ leading, trailing }: SplitRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={[styles.leading, { flexBasis: MIN_LEADING_WIDTH * fontScale }]}>{leading}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  leading: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
