import { useMemo } from 'react';
import { useSavedMarks, type Mark } from '~/features/mark';
import { useChosenMarkIds } from '../store/chosenMarksStore';
import { selectComparedMarks, sortMarksFrom } from '../util/selectComparedMarks';

export interface ComparedMarks {
  origin: Mark;
  /** Every saved mark, nearest `origin` first. */
  sortedMarks: readonly Mark[];
  /** The angler's choices that still exist. With none, the nearest marks are compared. */
  chosenIds: readonly string[];
  marks: readonly Mark[];
}

export function useComparedMarks(origin: Mark): ComparedMarks {
  const savedMarks = useSavedMarks();
  const storedIds = useChosenMarkIds();
  const sortedMarks = useMemo(() => sortMarksFrom(origin, savedMarks), [origin, savedMarks]);
  return useMemo(() => {
    const marks = selectComparedMarks(sortedMarks, storedIds);
    const chosenIds = marks.map(mark => mark.id).filter(id => storedIds.includes(id));
    return { origin, sortedMarks, chosenIds, marks };
  }, [origin, sortedMarks, storedIds]);
}
