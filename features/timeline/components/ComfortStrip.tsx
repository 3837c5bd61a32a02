import { View } from 'react-native';
import { Text } from '~/components/ui';
import {
  describeRatings,
  getWorstComfort,
  getWorstWindAgainstTide,
  WIND_AGAINST_TIDE_LABELS,
  type ComfortRating,
  type MarkDay,
  type WindAgainstTide,
} from '~/features/conditions';
import { mergeClasses } from '~/lib/mergeClasses';
import { MINUTES_PER_DAY } from '~/lib/time';

const QUARTER_NAMES = ['Night', 'Morning', 'Afternoon', 'Evening'];

/** A rougher quarter is taller, so that the strip does not depend on colour. */
const SEGMENT_CLASSES: Record<ComfortRating, string> = {
  settled: 'h-1 bg-settled',
  mixed: 'h-1.5 bg-mixed',
  rough: 'h-2.5 bg-rough',
};

const WORD_CLASSES: Record<WindAgainstTide, string> = { lumpy: 'text-lumpy', steep: 'text-steep' };

function listQuarters({ hours }: MarkDay) {
  return QUARTER_NAMES.map((name, index) => {
    const quarterHours = hours.filter(
      hour => Math.floor((hour.minuteOfDay / MINUTES_PER_DAY) * QUARTER_NAMES.length) === index,
    );
    return {
      name,
      rating: getWorstComfort(quarterHours),
      windAgainstTide: getWorstWindAgainstTide(quarterHours),
    };
  });
}

export function describeDayComfort(day: MarkDay): string {
  return listQuarters(day)
    .flatMap(({ name, rating, windAgainstTide }) =>
      rating ? `${name}: ${describeRatings(rating, windAgainstTide)}.` : [],
    )
    .join(' ');
}

export interface ComfortStripProps {
  day: MarkDay;
  isOnPrimary: boolean;
}

/** The worst rating in each quarter of the day, over the day's worst wind against tide. */
export function ComfortStrip({ day, isOnPrimary }: ComfortStripProps) {
  const windAgainstTide = getWorstWindAgainstTide(day.hours);
  const quarters = listQuarters(day);
  const hasRating = quarters.some(({ rating }) => rating);
  return (
    <>
      {/* The background keeps the bars readable on the selected chip. */}
      <View
        className={mergeClasses(
          'h-3.5 flex-row items-center gap-px rounded px-[3px]',
          hasRating && 'bg-card',
        )}
      >
        {quarters.map(({ name, rating }) => (
          <View
            key={name}
            className={mergeClasses('w-2 rounded-sm', rating && SEGMENT_CLASSES[rating])}
          />
        ))}
      </View>
      {windAgainstTide && (
        <Text
          className={mergeClasses(
            'font-semibold text-[0.625rem] leading-3',
            isOnPrimary ? 'text-primary-foreground' : WORD_CLASSES[windAgainstTide],
          )}
        >
          {WIND_AGAINST_TIDE_LABELS[windAgainstTide]}
        </Text>
      )}
    </>
  );
}
