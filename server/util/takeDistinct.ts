/** The first `maxCount` items that duplicate no earlier kept item. */
export function takeDistinct<Item>(
  items: Iterable<Item>,
  maxCount: number,
  isDuplicate: (first: Item, second: Item) => boolean,
): Item[] {
  const distinctItems: Item[] = [];
  for (const item of items) {
    if (distinctItems.length === maxCount) break;
    if (!distinctItems.some(kept => isDuplicate(kept, item))) distinctItems.push(item);
  }
  return distinctItems;
}
