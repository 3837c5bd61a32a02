import { foldText } from '~/lib/text';
import type { Mark } from '../model/mark';

/** Marks are immutable, so each one's text is folded once however many keystrokes follow. */
const searchKeys = new WeakMap<Mark, string>();

function getSearchKey(mark: Mark): string {
  let key = searchKeys.get(mark);
  if (key === undefined) {
    key = foldText(`${mark.name} ${mark.notes ?? ''}`);
    searchKeys.set(mark, key);
  }
  return key;
}

/** The marks whose name or notes contain every word of `query`. */
export function searchMarks(marks: readonly Mark[], query: string): readonly Mark[] {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') return marks;
  const words = foldedQuery.split(' ');
  return marks.filter(mark => words.every(word => getSearchKey(mark).includes(word)));
}
