import { useCallback, useEffect } from 'react';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp } from '~/lib/math';
import { HOUR_MS, type Interval } from '~/lib/time';
import type { ReadingStore } from '../store/readingStore';

/** Further than this, the timeline jumps: an animation would only be a blur of days. */
const MAX_ANIMATED_HOURS = 30;

function getHourIndex({ start, end }: Interval, time: number): number {
  return Math.floor((clamp(time, start, end - 1) - start) / HOUR_MS);
}

/**
 * Ties a scroll view to the reading store. The offset stays on the UI thread; JavaScript hears
 * only when another hour reaches the reading line.
 */
export function useTimelineScroll(
  store: ReadingStore,
  { start, end }: Interval,
  hourWidth: number,
) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const hourIndex = useSharedValue(getHourIndex({ start, end }, store.getState().time));
  /** How far the timeline is scrolled, in hours. */
  const scrolledHours = useSharedValue(getHourIndex({ start, end }, store.getState().time));
  const isMotionReduced = useReducedMotion();

  const publishHour = useCallback(
    (index: number) => store.setState({ time: start + index * HOUR_MS }),
    [store, start],
  );

  const lastHourIndex = getHourIndex({ start, end }, end);
  const handleScroll = useAnimatedScrollHandler(event => {
    const hours = event.contentOffset.x / hourWidth;
    scrolledHours.set(hours);
    const index = clamp(Math.round(hours), 0, lastHourIndex);
    if (index === hourIndex.get()) return;
    hourIndex.set(index);
    scheduleOnRN(publishHour, index);
  });

  const scrollToHour = useCallback(
    (index: number) => {
      const isNear = Math.abs(index - hourIndex.get()) <= MAX_ANIMATED_HOURS;
      scrollRef.current?.scrollTo({ x: index * hourWidth, animated: isNear && !isMotionReduced });
    },
    [hourIndex, hourWidth, isMotionReduced, scrollRef],
  );

  /** Keeps the same hour under the line after a rotation, a zoom or midnight. */
  const restoreOffset = useCallback(() => {
    const index = getHourIndex({ start, end }, store.getState().time);
    hourIndex.set(index);
    scrolledHours.set(index);
    scrollRef.current?.scrollTo({ x: index * hourWidth, animated: false });
  }, [start, end, store, hourIndex, hourWidth, scrolledHours, scrollRef]);

  useEffect(restoreOffset, [restoreOffset]);

  useEffect(
    () =>
      store.subscribe(({ target }, previous) => {
        if (target && target !== previous.target)
          scrollToHour(getHourIndex({ start, end }, target.time));
      }),
    [store, start, end, scrollToHour],
  );

  return { scrollRef, scrolledHours, handleScroll, scrollToHour, restoreOffset };
}
