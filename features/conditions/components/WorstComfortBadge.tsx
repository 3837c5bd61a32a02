import { View } from 'react-native';
import { Text } from '~/components/ui';
import { joinDetails } from '~/lib/text';
import type { MarkHour } from '../model/markDay';
import {
  getWorstComfort,
  getWorstWindAgainstTide,
  isRatedOnWindAlone,
} from '../util/summarizeHours';
import { ComfortBadge } from './ComfortBadge';
import { WindAgainstTideBadge } from './WindAgainstTideBadge';

export interface WorstComfortBadgeProps {
  hours: readonly MarkHour[];
  /** Shown beside the rating, such as the age of a stale forecast. */
  caveat?: string | null;
}

/** The rating of the worst of `hours`. Beyond the forecast it renders nothing. */
export function WorstComfortBadge({ hours, caveat }: WorstComfortBadgeProps) {
  const rating = getWorstComfort(hours);
  const windAgainstTide = getWorstWindAgainstTide(hours);
  if (!rating) return windAgainstTide && <WindAgainstTideBadge rating={windAgainstTide} />;

  const caveats = joinDetails([hours.some(isRatedOnWindAlone) && 'on wind alone', caveat], ', ');
  return (
    <View className='max-w-full flex-row flex-wrap items-center gap-x-2'>
      <ComfortBadge rating={rating} windAgainstTide={windAgainstTide} />
      {caveats !== '' && <Text variant='caption'>{caveats}</Text>}
    </View>
  );
}
