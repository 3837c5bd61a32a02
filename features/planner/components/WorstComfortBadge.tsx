import { View } from 'react-native';
import { Text } from '~/components/ui';
import {
  ComfortBadge,
  getWorstComfort,
  getWorstWindAgainstTide,
  WindAgainstTideBadge,
  type MarkHour,
} from '~/features/conditions';

/** The rating of the worst of `hours`. Beyond the forecast it renders nothing. */
export function WorstComfortBadge({ hours }: { hours: readonly MarkHour[] }) {
  const rating = getWorstComfort(hours);
  const windAgainstTide = getWorstWindAgainstTide(hours);
  if (!rating) return windAgainstTide && <WindAgainstTideBadge rating={windAgainstTide} />;
  return (
    <View className='max-w-full flex-row flex-wrap items-center gap-x-2'>
      <ComfortBadge rating={rating} windAgainstTide={windAgainstTide} />
      {hours.some(hour => hour.comfort?.swellM === null) && (
        <Text variant='caption'>on wind alone</Text>
      )}
    </View>
  );
}
