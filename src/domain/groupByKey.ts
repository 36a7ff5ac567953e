/**
 * Stands in for `Map.groupBy`, which Node 20 lacks. d3-array's `group` is too slow for measurements:
 * it subclasses Map, and React Native's Babel preset compiles each `super` call to reflection.
 */
export function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group === undefined) {
      groups.set(key, [item]);
    } else {
      group.push(item);
    }
  }
  return groups;
}
