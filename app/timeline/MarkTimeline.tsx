import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import Share from 'lucide-react-native/icons/share-2';
import { useCallback } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton, Screen, ScreenHeader } from '~/components/ui';
import type { Mark } from '~/features/mark';
import {
  CompactReadout,
  findNearestHour,
  moveReadingLine,
  StationButton,
  Timeline,
  TimelinePlaceholder,
  useReadingLine,
  useTimelineForecast,
} from '~/features/timeline';
import type { EpochDay } from '~/lib/time';
import { getLocalNoon } from '~/lib/timeZone';
import { BackButton } from '../navigation/HeaderButtons';
import type { TimelineParams } from '../navigation/routes';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { useOpenUpgrade } from '../upgrade/useOpenUpgrade';
import { ReadingSpeciesChip } from './ReadingSpeciesChip';
import { useFullScreen } from './useFullScreen';
import { useHighlights } from './useHighlights';

export interface MarkTimelineProps {
  mark: Mark;
  session: TimelineParams['session'];
  onLeaveSession: () => void;
}

/** In a narrower header the stations would take several lines that never scroll away. */
const MIN_WIDTH_FOR_HEADER_STATIONS = 350;

export function MarkTimeline({ mark, session, onLeaveSession }: MarkTimelineProps) {
  const navigation = useRootNavigation();
  const openUpgrade = useOpenUpgrade();
  const { width, height, fontScale } = useWindowDimensions();
  const [isFullScreen, setIsFullScreen] = useFullScreen();
  const forecast = useTimelineForecast(mark, session?.day);
  const { conditions, today } = forecast;
  const { store, moveToNow } = useReadingLine(conditions?.zone, session?.start);
  const highlights = useHighlights(mark, conditions?.zone, session?.matchingHourStarts);

  const unlockDays = useCallback(
    (day?: EpochDay) =>
      openUpgrade('forecastDays', () => {
        if (conditions && day !== undefined)
          moveReadingLine(store, getLocalNoon(conditions.zone, day));
      }),
    [openUpgrade, conditions, store],
  );

  function openShare() {
    if (!conditions) return;
    const { day } = findNearestHour(conditions.days, store.getState().time);
    navigation.navigate('Share', { markId: mark.id, day: day.day, plannedDay: session?.day });
  }

  const hasHeaderStations = !conditions || width / fontScale >= MIN_WIDTH_FOR_HEADER_STATIONS;
  const isLandscape = width > height;
  const compactReadout = isFullScreen && conditions && (
    <CompactReadout
      conditions={conditions}
      store={store}
      highlights={highlights}
      facing={mark.facing}
    />
  );

  const header = (
    <ScreenHeader
      title={mark.name}
      maxTitleLines={1}
      subtitle={
        hasHeaderStations && <StationButton isUnderTitle mark={mark} replies={forecast.replies} />
      }
      leading={!isFullScreen && <BackButton />}
    >
      {isLandscape && compactReadout && <View className='w-1/2'>{compactReadout}</View>}
      <IconButton
        icon={isFullScreen ? Minimize : Maximize}
        label={isFullScreen ? 'Leave full screen' : 'Full screen'}
        onPress={() => setIsFullScreen(!isFullScreen)}
      />
      <IconButton icon={Share} label='Share' disabled={!conditions} onPress={openShare} />
    </ScreenHeader>
  );

  return (
    <Screen
      header={
        <>
          {header}
          {!isLandscape && compactReadout}
        </>
      }
    >
      {conditions && today !== null ? (
        <Timeline
          mark={mark}
          forecast={forecast}
          conditions={conditions}
          today={today}
          store={store}
          highlights={highlights}
          isFullScreen={isFullScreen}
          showsStations={!hasHeaderStations}
          speciesChip={<ReadingSpeciesChip mark={mark} days={conditions.days} store={store} />}
          onNowPress={session ? onLeaveSession : moveToNow}
          onUnlockDays={unlockDays}
        />
      ) : (
        <TimelinePlaceholder forecast={forecast} />
      )}
    </Screen>
  );
}
