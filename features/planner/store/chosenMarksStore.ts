import { create } from 'zustand';
import { toggleMember } from '~/lib/toggleMember';

const useChosenMarksStore = create<{ markIds: readonly string[] }>(() => ({ markIds: [] }));

/** The marks picked for comparison since the app started. With none, the nearest are compared. */
export function useChosenMarkIds(): readonly string[] {
  return useChosenMarksStore(state => state.markIds);
}

export function toggleChosenMark(markId: string): void {
  useChosenMarksStore.setState(({ markIds }) => ({
    markIds: [...toggleMember(new Set(markIds), markId)],
  }));
}

export function clearChosenMarks(): void {
  useChosenMarksStore.setState({ markIds: [] });
}
