import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Text } from '~/components/ui';
import { overlapsForecast, type SiteConditions, type SiteForecast } from '~/features/forecast';
import type { Mark } from '~/features/mark';
import { TIER_LIMITS, useTierLimits } from '~/features/plus';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import type { EpochDay } from '~/lib/time';
import type { Highlight } from '../model/scene';
import type { ReadingStore } from '../store/readingStore';
import { DayPicker } from './DayPicker';
import { MoreDaysButton } from './MoreDaysButton';
import { ReadoutCard } from './ReadoutCard';
import { StationButton } from './StationButton';
import { TimelineChart } from './TimelineChart';
import { TimelineNotices } from './TimelineNotices';
import { TimelineToolbar } from './TimelineToolbar';

export interface TimelineProps {
  mark: Mark;
  forecast: SiteForecast;
  conditions: SiteConditions;
  today: EpochDay;
  store: ReadingStore;
  highlights: readonly Highlight[];
  /** Leaves only the notices and the chart; the screen's header then reads the hour. */
  isFullScreen: boolean;
  /** True when the screen's header has no room to name the stations. */
  showsStations: boolean;
  speciesChip: ReactNode;
  onNowPress: () => void;
  onUnlockDays: (day?: EpochDay) => void;
}

export function Timeline({
  mark,
  forecast,
  conditions,
  today,
  store,
  highlights,
  isFullScreen,
  showsStations,
  speciesChip,
  onNowPress,
  onUnlockDays,
}: TimelineProps) {
  const [size, handleLayout] = useLayoutSize();
  const windowWidth = useWindowDimensions().width;
  const width = size?.width ?? windowWidth;
  const lockedDayCount = TIER_LIMITS.plus.forecastDays - useTierLimits().forecastDays;
  const hasLockedDays = lockedDayCount > 0;
  const isWithinForecast = overlapsForecast(conditions.days, today);

  // A short window scrolls vertically, and the old offset would hide the sky in the other layout.
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isFullScreen]);

  return (
    <ScrollView ref={scrollRef} contentContainerClassName='grow gap-2' onLayout={handleLayout}>
      {showsStations && <StationButton mark={mark} replies={forecast.replies} />}
      <TimelineNotices
        mark={mark}
        forecast={forecast}
        conditions={conditions}
        isWithinForecast={isWithinForecast}
      />
      {!isFullScreen && (
        <>
          <DayPicker
            days={conditions.days}
            today={today}
            lockedDayCount={lockedDayCount}
            store={store}
            availableWidth={width}
            onLockedDayPress={onUnlockDays}
          />
          <ReadoutCard
            conditions={conditions}
            store={store}
            highlights={highlights}
            facing={mark.facing}
            availableWidth={width}
          />
        </>
      )}
      <TimelineChart
        conditions={conditions}
        store={store}
        latitude={mark.lat}
        highlights={highlights}
        isWithinForecast={isWithinForecast}
        isFullScreen={isFullScreen}
        endContent={
          hasLockedDays ? (
            <MoreDaysButton onPress={onUnlockDays} />
          ) : (
            <Text variant='detail' className='text-center'>
              For later days, open the planner.
            </Text>
          )
        }
      />
      {!isFullScreen && (
        <TimelineToolbar
          conditions={conditions}
          replies={forecast.replies}
          speciesChip={speciesChip}
          onNowPress={onNowPress}
          onUnlockDays={hasLockedDays ? onUnlockDays : undefined}
        />
      )}
    </ScrollView>
  );
}
