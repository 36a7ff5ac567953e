import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';
import type { SelectionProps } from './SelectionProps';
import { SPACING } from './theme';

export function ChipGroup<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactNode {
  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={styles.group}>
      {options.map((option, index) => (
        <Chip
          key={index}
          title={option.title}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
