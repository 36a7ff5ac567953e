import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ChipGroup } from './ChipGroup';
import { POSITION_OPTIONS } from './PositionPicker';
import type { SelectionOption } from './SelectionProps';
import { SPACING } from './theme';
import type { PositionFilter } from '../domain/types';

const FILTER_OPTIONS: SelectionOption<PositionFilter>[] = [
  { value: 'all', title: 'All' },
  ...POSITION_OPTIONS,
];

interface PositionFilterBarProps {
  value: PositionFilter;
  onChange: (filter: PositionFilter) => void;
}

/** Scrolls from edge to edge, through the padding of the content that holds it. */
export function PositionFilterBar(props: PositionFilterBarProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <ChipGroup
        accessibilityLabel="Filter by position"
        options={FILTER_OPTIONS}
        shouldWrap={false}
        {...props}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { paddingHorizontal: SPACING.lg },
});
