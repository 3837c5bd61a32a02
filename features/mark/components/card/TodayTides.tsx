import { View } from 'react-native';
import { Skeleton, Text } from '~/components/ui';
import { describeTideSize } from '~/features/conditions';
import { MAX_DEFAULT_TIDE_DISTANCE_KM, TideTurnRow } from '~/features/forecast';
import { useIsOnline } from '~/hooks/useIsOnline';
import type { MarkSummary } from '../../model/markSummary';
import { DayCurve } from './DayCurve';
import { MarkClockNote } from './MarkClockNote';

function MissingTides({ station, hasTidesFailed }: MarkSummary) {
  const isOnline = useIsOnline();

  function getMessage(): string | null {
    if (hasTidesFailed) {
      return isOnline
        ? 'Today’s tides couldn’t be fetched. They’ll fill in when the service answers.'
        : 'Today’s tides will fill in when you’re back online.';
    }
    return station && station.distanceKm > MAX_DEFAULT_TIDE_DISTANCE_KM
      ? 'No tide station is close. Open the mark to use the nearest anyway.'
      : null;
  }

  const message = getMessage();
  if (message === null) {
    return (
      <>
        <Skeleton className='h-14 rounded-lg' />
        <Skeleton className='h-10 rounded-lg' />
      </>
    );
  }
  return (
    <View className='min-h-[104px] justify-center rounded-lg bg-muted p-3'>
      <Text variant='detail' className='text-center'>
        {message}
      </Text>
    </View>
  );
}

export function TodayTides({ summary }: { summary: MarkSummary }) {
  const { conditions } = summary;
  const day = conditions?.days[0];
  if (!conditions?.curve || !day || day.tideRangeM === null) return <MissingTides {...summary} />;
  return (
    <>
      <DayCurve day={day} curve={conditions.curve} />
      {day.tideSize === null ? (
        <Text variant='detail' className='py-2.5'>
          {describeTideSize(day)}
        </Text>
      ) : (
        <TideTurnRow turns={day.turns} zone={conditions.zone} />
      )}
      <MarkClockNote conditions={conditions} />
    </>
  );
}
