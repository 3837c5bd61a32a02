import { View } from 'react-native';
import { LegendRow, Text } from '~/components/ui';
import { COMFORT_RATINGS, ComfortBadge, GUST_WEIGHT } from '~/features/conditions';
import { useFormatter } from '../hooks/useFormatter';
import { useSetting } from '../store/settingsStore';
import { describeComfortLimits } from '../util/describeComfortLimits';

/** What each rating means at the chosen comfort level, in the chosen units. */
export function ComfortLimits() {
  const descriptions = describeComfortLimits(useSetting('comfort'), useFormatter());
  return (
    <View className='gap-2'>
      {COMFORT_RATINGS.map(rating => (
        <LegendRow
          key={rating}
          badge={<ComfortBadge rating={rating} windAgainstTide={null} />}
          text={descriptions[rating]}
        />
      ))}
      <Text variant='detail'>
        {`Gusts count at ${GUST_WEIGHT * 100}% of their speed. A rating describes comfort, never safety.`}
      </Text>
    </View>
  );
}
