import { getTierLimits, TierLimitError } from '~/features/plus';
import type { Mark } from '../model/mark';
import { marksTable } from '../store/marksTable';

export interface Removal {
  removedIds: ReadonlySet<string>;
  marksBefore: readonly Mark[];
}

/** Resolves to what `undoRemoval` needs. */
export async function removeMarks(markIds: readonly string[]): Promise<Removal> {
  const removedIds = new Set(markIds);
  let marksBefore: readonly Mark[] = [];
  await marksTable.update(marks => {
    marksBefore = marks;
    return marks.filter(mark => !removedIds.has(mark.id));
  });
  return { removedIds, marksBefore };
}

/**
 * Restores removed marks in their old order. On any tier the library may return to its earlier
 * size; it rejects with `TierLimitError` only if marks added since have taken the room.
 */
export function undoRemoval({ removedIds, marksBefore }: Removal): Promise<void> {
  return marksTable.update(marks => {
    const currentIds = new Set(marks.map(mark => mark.id));
    const earlierMarks = marksBefore.filter(({ id }) => removedIds.has(id) || currentIds.has(id));
    // A Map keeps each key's first position and last value, so later edits survive.
    const marksById = new Map([...earlierMarks, ...marks].map(mark => [mark.id, mark]));
    if (marksById.size > Math.max(getTierLimits().maxMarks, marksBefore.length)) {
      throw new TierLimitError('maxMarks');
    }
    return [...marksById.values()];
  });
}
