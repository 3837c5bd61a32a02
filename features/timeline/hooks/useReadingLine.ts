import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '~/hooks/useServices';
import { HOUR_MS } from '~/lib/time';
import { createReadingStore, moveReadingLine, type ReadingStore } from '../store/readingStore';

/**
 * The reading line, which starts at `sessionStart` or else now. After an hour or more in the
 * background it returns to now, since the angler has come back to look at the present.
 */
export function useReadingLine(sessionStart?: number): {
  store: ReadingStore;
  moveToNow: () => void;
} {
  const { clock } = useServices();
  const createLine = useCallback(
    () => ({ sessionStart, store: createReadingStore(sessionStart ?? clock.getNow()) }),
    [clock, sessionStart],
  );
  const [line, setLine] = useState(createLine);
  if (line.sessionStart !== sessionStart) setLine(createLine());
  const { store } = line;
  const moveToNow = useCallback(() => moveReadingLine(store, clock.getNow()), [clock, store]);

  useEffect(() => {
    if (sessionStart !== undefined) return;
    let lastChangeTime = clock.getNow();
    const subscription = AppState.addEventListener('change', state => {
      // A new store, not `moveToNow`: after midnight that would scroll to an offset in yesterday's
      // days, and Android finishes an animated scroll even after a later `scrollTo`.
      if (state === 'active' && clock.getNow() - lastChangeTime >= HOUR_MS) setLine(createLine());
      lastChangeTime = clock.getNow();
    });
    return () => subscription.remove();
  }, [clock, createLine, sessionStart]);

  return { store, moveToNow };
}
