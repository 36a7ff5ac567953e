import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';
import type { SelectionProps } from './SelectionProps';
import { SPACING } from './theme';

interface ChipGroupProps<Value> extends SelectionProps<Value> {
  shouldWrap?: boolean;
}

export function ChipGroup<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  shouldWrap = true,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={[styles.group, shouldWrap && styles.wrapping]}
    >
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
  group: { flexDirection: 'row', gap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
});
