import { View } from 'react-native';
import {
  describeRatings,
  getWorstComfort,
  getWorstWindAgainstTide,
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

const OUTLINE_CLASSES: Record<WindAgainstTide, string> = {
  lumpy: 'border-dashed border-lumpy',
  steep: 'border-steep',
};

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

/** The worst rating in each quarter of the day, boxed where it holds wind against tide. */
export function ComfortStrip({ day }: { day: MarkDay }) {
  return (
    <View className='flex-row items-center'>
      {listQuarters(day).map(({ name, rating, windAgainstTide }) => (
        <View
          key={name}
          className={mergeClasses(
            'h-3.5 w-[0.6875rem] justify-center rounded border border-transparent',
            windAgainstTide && OUTLINE_CLASSES[windAgainstTide],
          )}
        >
          {rating && <View className={mergeClasses('rounded-sm', SEGMENT_CLASSES[rating])} />}
        </View>
      ))}
    </View>
  );
}
