import { useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { MarkDay } from '~/features/conditions';
import { listDays, type EpochDay } from '~/lib/time';
import { moveReadingLine, type ReadingStore } from '../store/readingStore';
import { findNearestHour } from '../util/findHour';
import { DayChip } from './DayChip';

export interface DayPickerProps {
  days: readonly MarkDay[];
  today: EpochDay;
  /** How many locked days follow `days`. */
  lockedDayCount: number;
  store: ReadingStore;
  availableWidth: number;
  onLockedDayPress: (day: EpochDay) => void;
}

export function DayPicker({
  days,
  today,
  lockedDayCount,
  store,
  availableWidth,
  onLockedDayPress,
}: DayPickerProps) {
  const scrollRef = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const isMotionReduced = useReducedMotion();
  const selectedDay = useStore(store, state => findNearestHour(days, state.time).day.day);
  const chipDays = listDays({
    firstDay: days[0]?.day ?? today,
    dayCount: days.length + lockedDayCount,
  });

  const selectedCenter = (contentWidth * (chipDays.indexOf(selectedDay) + 0.5)) / chipDays.length;
  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(0, selectedCenter - availableWidth / 2),
      animated: !isMotionReduced,
    });
  }, [selectedCenter, availableWidth, isMotionReduced]);

  /** Goes to the same time of day, so that one evening can be held against the next. */
  const openDay = useCallback(
    (day: EpochDay) => {
      const markDay = days.find(candidate => candidate.day === day);
      if (!markDay) return onLockedDayPress(day);
      const { minuteOfDay } = findNearestHour(days, store.getState().time).hour;
      const sameHour = markDay.hours.find(hour => hour.minuteOfDay >= minuteOfDay);
      moveReadingLine(store, (sameHour ?? markDay).start);
    },
    [days, store, onLockedDayPress],
  );

  return (
    <ScrollView
      ref={scrollRef}
      role='radiogroup'
      aria-label='Day'
      horizontal
      showsHorizontalScrollIndicator={false}
      className='shrink-0 grow-0'
      contentContainerClassName='gap-1.5 px-3'
      onContentSizeChange={width => setContentWidth(width)}
    >
      {chipDays.map((day, index) => (
        <DayChip
          key={day}
          day={day}
          markDay={days[index]}
          isToday={day === today}
          isSelected={day === selectedDay}
          onPress={openDay}
        />
      ))}
    </ScrollView>
  );
}
