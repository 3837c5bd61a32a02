import { useMemo } from 'react';
import type { Mark } from '../model/mark';
import { marksTable } from '../store/marksTable';
import { selectedMarkStore } from '../store/selectedMarkStore';

export function useSavedMarks(): readonly Mark[] {
  return marksTable.useStore(state => state.rows);
}

export function useSavedMark(markId: string | null): Mark | undefined {
  const marks = useSavedMarks();
  return useMemo(() => marks.find(mark => mark.id === markId), [marks, markId]);
}

/** The mark opened or picked last, or else the first; `undefined` only if there are no marks. */
export function useSelectedMark(): Mark | undefined {
  const marks = useSavedMarks();
  return useSavedMark(selectedMarkStore.useValue(value => value.markId)) ?? marks[0];
}
