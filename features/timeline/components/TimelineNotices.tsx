import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { View } from 'react-native';
import { Banner, showSaveError, Text } from '~/components/ui';
import {
  OutageBanner,
  usesTides,
  type SiteConditions,
  type SiteForecast,
} from '~/features/forecast';
import { editMark, type Mark } from '~/features/mark';
import { useFormatter } from '~/features/settings';
import { useClockValue } from '~/hooks/useClockValue';
import { useNow } from '~/hooks/useNow';
import { describeForeignTimeZone, formatDay } from '~/lib/format';
import { getLocalDay } from '~/lib/timeZone';
import { getDaysInterval } from '../util/findHour';

export interface TimelineNoticesProps {
  mark: Mark;
  forecast: SiteForecast;
  conditions: SiteConditions;
  isWithinForecast: boolean;
}

/** What the angler must know before trusting the timeline. */
export function TimelineNotices({
  mark,
  forecast,
  conditions,
  isWithinForecast,
}: TimelineNoticesProps) {
  const formatter = useFormatter();
  const firstShownTime = Math.max(useNow(), getDaysInterval(conditions.days).start);
  // Beyond the cached replies, the zone's offset is unknown.
  const knownDays = conditions.days.filter(({ hours }) =>
    hours.some(hour => hour.light ?? hour.tide ?? hour.weather),
  );
  const zoneNote = useClockValue(() => describeForeignTimeZone(conditions.zone, knownDays));
  const firstUnknownDay = conditions.days.find(day => !knownDays.includes(day));
  const hasFailed = forecast.failedEndpoints.length > 0;
  const { tides } = forecast.replies;
  const notes = [
    isWithinForecast
      ? forecast.replies.forecast?.notice
      : `${formatDay(getLocalDay(conditions.zone, firstShownTime), 'long')} is beyond the forecast: tide and light only`,
    hasFailed && firstUnknownDay
      ? `Nothing saved from ${formatDay(firstUnknownDay.day, 'long')}`
      : null,
    zoneNote,
  ].filter(Boolean);

  return (
    <>
      <OutageBanner forecast={forecast} className='mx-3' />
      {tides && !usesTides(mark, tides) && (
        <Banner
          icon={MapPinOff}
          tone='warning'
          message={`The nearest tide station is ${formatter.describeDistance(tides.station.distanceKm)} away, too far to go by.`}
          action={{
            label: 'Show its tides anyway',
            onPress: () =>
              void editMark(mark.id, { tideStationId: tides.station.id }).catch(showSaveError),
          }}
          className='mx-3'
        />
      )}
      {notes.length > 0 && (
        <View className='-my-0.5 flex-row flex-wrap gap-x-3 px-4'>
          {notes.map(note => (
            <Text key={note} variant='caption' className='shrink font-semibold text-primary'>
              {note}
            </Text>
          ))}
        </View>
      )}
    </>
  );
}
