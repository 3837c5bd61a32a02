/**
 * Binary search for the first item that satisfies `isAtOrAfter`, which must be false for a prefix
 * of `items` and true for the rest. Returns `items.length` if none does.
 */
export function findFirstIndex<Item>(
  items: readonly Item[],
  isAtOrAfter: (item: Item) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isAtOrAfter(items[middle] as Item)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The items from the first that `hasStarted`, up to but excluding the first that `hasEnded`. */
export function sliceSorted<Item>(
  items: readonly Item[],
  hasStarted: (item: Item) => boolean,
  hasEnded: (item: Item) => boolean,
): Item[] {
  return items.slice(findFirstIndex(items, hasStarted), findFirstIndex(items, hasEnded));
}
