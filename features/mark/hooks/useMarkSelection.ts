import { useCallback, useMemo, useState } from 'react';
import { toggleMember } from '~/lib/toggleMember';
import type { Mark } from '../model/mark';
import { useSavedMarks } from './useSavedMarks';

export interface MarkSelection {
  /** `null` outside selection mode. */
  checkedIds: ReadonlySet<string> | null;
  checkedMarks: readonly Mark[];
  /** This and `toggleMark` enter selection mode. */
  checkMarks: (marks: readonly Mark[]) => void;
  toggleMark: (mark: Mark) => void;
  endSelection: () => void;
}

export function useMarkSelection(): MarkSelection {
  const savedMarks = useSavedMarks();
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string> | null>(null);
  return {
    checkedIds,
    checkedMarks: useMemo(
      () => savedMarks.filter(mark => checkedIds?.has(mark.id)),
      [savedMarks, checkedIds],
    ),
    checkMarks: marks => setCheckedIds(new Set(marks.map(mark => mark.id))),
    toggleMark: useCallback(
      mark => setCheckedIds(ids => toggleMember(ids ?? new Set(), mark.id)),
      [],
    ),
    endSelection: useCallback(() => setCheckedIds(null), []),
  };
}
