import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '~/hooks/useServices';
import { HOUR_MS } from '~/lib/time';
import { getOffsetMs, type TimeZone } from '~/lib/timeZone';
import { createReadingStore, moveReadingLine, type ReadingStore } from '../store/readingStore';

function isSameClockHour(zone: TimeZone, firstTime: number, secondTime: number): boolean {
  const offsetMs = getOffsetMs(zone, firstTime);
  return (
    Math.floor((firstTime + offsetMs) / HOUR_MS) === Math.floor((secondTime + offsetMs) / HOUR_MS)
  );
}

/**
 * The reading line, which starts at `sessionStart` or else now. On the current hour it follows the
 * clock. After an hour or more in the background it returns to now from wherever it was left.
 */
export function useReadingLine(
  zone: TimeZone | undefined,
  sessionStart?: number,
): {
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

  useEffect(() => {
    if (sessionStart !== undefined || !zone) return;
    let lastTickTime = clock.getNow();
    return clock.subscribe(() => {
      const wasOnCurrentHour = isSameClockHour(zone, lastTickTime, store.getState().time);
      if (wasOnCurrentHour && !isSameClockHour(zone, lastTickTime, clock.getNow()))
        setLine(createLine());
      lastTickTime = clock.getNow();
    });
  }, [clock, createLine, sessionStart, store, zone]);

  return { store, moveToNow };
}
