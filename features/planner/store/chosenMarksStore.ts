import { create } from 'zustand';

const useChosenMarksStore = create<{ markIds: readonly string[] }>(() => ({ markIds: [] }));

/** The marks picked for comparison since the app started. With none, the nearest are compared. */
export function useChosenMarkIds(): readonly string[] {
  return useChosenMarksStore(state => state.markIds);
}

export function setChosenMarkIds(markIds: readonly string[]): void {
  useChosenMarksStore.setState({ markIds });
}
