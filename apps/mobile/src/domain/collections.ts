export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the last item with the largest value, or undefined when `items` is empty. */
export function findMaxBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item | undefined {
  let maxItem: Item | undefined;
  for (const item of items) {
    if (maxItem === undefined || getValue(item) >= getValue(maxItem)) maxItem = item;
  }
  return maxItem;
}

/** Groups `items` by key, preserving their order within each group. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns `[0, 1, …, count - 1]`. */
export function createIndices(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}
