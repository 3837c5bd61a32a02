import { foldText } from '~/lib/text';
import { MARK_KINDS, type Mark } from '../model/mark';
import type { MarkOrder } from '../model/markOrder';
import { memoizeByMark } from './memoizeByMark';

const PADDED_NUMBER_LENGTH = 12;

/** Sorts "Wreck 2" before "Wreck 10". Hermes's `Intl.Collator` makes a native call per comparison. */
const getNameKey = memoizeByMark(mark =>
  foldText(mark.name).replace(/\d+/g, digits => digits.padStart(PADDED_NUMBER_LENGTH, '0')),
);

const SORT_KEYS: Record<MarkOrder, (mark: Mark) => string | number> = {
  newest: mark => -Date.parse(mark.createdAt),
  oldest: mark => Date.parse(mark.createdAt),
  name: getNameKey,
  kind: mark => `${MARK_KINDS.indexOf(mark.kind)}${getNameKey(mark)}`,
};

/** Marks with equal keys, such as those of one import, keep their saved order. */
export function sortMarks(marks: readonly Mark[], order: MarkOrder): Mark[] {
  return marks
    .map(mark => ({ mark, key: SORT_KEYS[order](mark) }))
    .sort((a, b) => (a.key === b.key ? 0 : a.key < b.key ? -1 : 1))
    .map(entry => entry.mark);
}
