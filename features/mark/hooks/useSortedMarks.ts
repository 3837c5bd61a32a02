import { useMemo } from 'react';
import type { Mark } from '../model/mark';
import { useMarkOrder } from '../store/markOrderStore';
import { searchMarks } from '../util/searchMarks';
import { sortMarks } from '../util/sortMarks';
import { useSavedMarks } from './useSavedMarks';

/** The saved marks that match `query`, in the angler's chosen order. */
export function useSortedMarks(query = ''): readonly Mark[] {
  const marks = useSavedMarks();
  const order = useMarkOrder();
  const sortedMarks = useMemo(() => sortMarks(marks, order), [marks, order]);
  return useMemo(() => searchMarks(sortedMarks, query), [sortedMarks, query]);
}
