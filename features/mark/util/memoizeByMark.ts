import type { Mark } from '../model/mark';

/** Marks are immutable, so a key derived from one is computed once, however often it is read. */
export function memoizeByMark(computeKey: (mark: Mark) => string): (mark: Mark) => string {
  const keys = new WeakMap<Mark, string>();
  return function getKey(mark) {
    let key = keys.get(mark);
    if (key === undefined) {
      key = computeKey(mark);
      keys.set(mark, key);
    }
    return key;
  };
}
