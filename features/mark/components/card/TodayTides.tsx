import { View } from 'react-native';
import { Skeleton, Text } from '~/components/ui';
import { MAX_DEFAULT_TIDE_DISTANCE_KM } from '~/features/forecast';
import { useFormatter } from '~/features/settings';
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
  const formatter = useFormatter();
  const { conditions } = summary;
  const day = conditions?.days[0];
  if (!conditions?.curve || !day || day.tideRangeM === null) return <MissingTides {...summary} />;
  return (
    <>
      <DayCurve day={day} curve={conditions.curve} />
      {day.tideSize === null ? (
        <Text variant='detail' className='py-2.5'>
          Very little tide here
        </Text>
      ) : (
        <View className='min-h-10 flex-row flex-wrap gap-y-1'>
          {day.turns.map(turn => (
            <View key={turn.time} className='min-w-[24%] grow pr-1'>
              <Text variant='strong'>{formatter.formatTime(turn.time, conditions.zone)}</Text>
              <Text variant='caption'>
                {turn.type} {formatter.height.format(turn.heightM)}
              </Text>
            </View>
          ))}
        </View>
      )}
      <MarkClockNote zone={conditions.zone} />
    </>
  );
}
