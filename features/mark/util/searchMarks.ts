import { foldText } from '~/lib/text';
import type { Mark } from '../model/mark';
import { memoizeByMark } from './memoizeByMark';

const getSearchKey = memoizeByMark(mark => foldText(`${mark.name} ${mark.notes ?? ''}`));

/** The marks whose name or notes contain every word of `query`. */
export function searchMarks(marks: readonly Mark[], query: string): readonly Mark[] {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') return marks;
  const words = foldedQuery.split(' ');
  return marks.filter(mark => words.every(word => getSearchKey(mark).includes(word)));
}
