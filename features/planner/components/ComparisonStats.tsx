import { useWindowDimensions, View } from 'react-native';
import { Stat } from '~/components/ui';
import { useFormatter } from '~/features/settings';
import { MISSING_VALUE } from '~/lib/format';
import { joinDetails } from '~/lib/text';
import type { TimeZone } from '~/lib/timeZone';
import type { MarkComparison } from '../model/comparison';
import { usePlannerPrefs } from '../store/prefsStore';
import {
  describeNearestTurns,
  describeSizeOfHours,
  describeTideDirections,
} from '../util/describeTide';
import {
  describeShoreWinds,
  describeSwellDetail,
  describeWindDetail,
  findPeakWeather,
} from '../util/summarizeWeather';
import { toWish } from '../util/toWish';

const MAX_THREE_COLUMN_FONT_SCALE = 1.4;

export interface ComparisonStatsProps {
  comparison: MarkComparison;
  zone: TimeZone;
}

export function ComparisonStats({
  comparison: { mark, hours, plannerDay },
  zone,
}: ComparisonStatsProps) {
  const formatter = useFormatter();
  const isStacked = useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE;
  // Equal columns line up the figures of all the marks.
  const statClasses = isStacked ? 'w-full' : 'shrink grow basis-[4.5rem]';
  const context = { wish: toWish(usePlannerPrefs()), zone, formatter };
  const tideDetails = [
    describeNearestTurns(hours, context),
    describeSizeOfHours(hours, plannerDay?.markDays ?? []),
  ];
  const windDetails = [describeWindDetail(hours, formatter), describeShoreWinds(hours, mark)];
  return (
    <View className='flex-row flex-wrap gap-2'>
      <Stat
        label='Tide'
        value={describeTideDirections(hours) ?? MISSING_VALUE}
        detail={joinDetails(tideDetails, '\n')}
        className={statClasses}
      />
      <Stat
        label='Wind'
        value={formatter.wind.format(findPeakWeather(hours, 'windMs')?.windMs)}
        detail={joinDetails(windDetails, '\n')}
        className={statClasses}
      />
      <Stat
        label='Swell'
        value={formatter.height.format(findPeakWeather(hours, 'swellM')?.swellM)}
        detail={describeSwellDetail(hours, formatter)}
        className={statClasses}
      />
    </View>
  );
}
