import { Fragment, type ReactNode, useState } from 'react';

import { TextButton } from '../../../ui/TextButton';

const INITIAL_ITEM_COUNT = 5;
const PAGE_SIZE = 50;

interface ExpandableListProps<Item> {
  items: readonly Item[];
  pluralName: string;
  renderItem: (item: Item) => ReactNode;
}

/** Shows the first few of `items`, of which a file can have thousands, and more on request. */
export function ExpandableList<Item>({
  items,
  pluralName,
  renderItem,
}: ExpandableListProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  return (
    <>
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
      {items.length > visibleCount && (
        <TextButton
          title={`Show more ${pluralName} (${items.length - visibleCount})`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
