import { createStore, type StoreApi } from 'zustand';

interface ReadingState {
  /** An instant in the hour under the reading line. */
  time: number;
  /** The latest request to move the line. Each request is a new object. */
  target: { time: number } | null;
}

/** Kept outside React state, so that a scroll re-renders only the components that subscribe. */
export type ReadingStore = StoreApi<ReadingState>;

export function createReadingStore(time: number): ReadingStore {
  return createStore<ReadingState>(() => ({ time, target: null }));
}

export function moveReadingLine(store: ReadingStore, time: number): void {
  // `time` is set too, so that the move survives a change of days that interrupts the scroll.
  store.setState({ time, target: { time } });
}
