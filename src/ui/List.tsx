import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from './theme';

/** FlashList would otherwise follow the top row to its new index after a sort or a filter. */
const SCROLL_ANCHORING = { disabled: true };

/** A screen's padded, virtualised body. */
export function List<Item>(props: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
