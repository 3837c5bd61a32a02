import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { FieldFrame } from '~/components/form';
import { ChoiceGroup, ScreenScroll, Text, type Choice } from '~/components/ui';
import type { Mark } from '~/features/mark';
import type { EpochDay } from '~/lib/time';
import { useComparedMarks } from '../hooks/useComparedMarks';
import { useComparedWindow } from '../hooks/useComparedWindow';
import { useMarkComparisons } from '../hooks/useMarkComparisons';
import type { ComparisonOrder } from '../model/comparison';
import { sortComparisons } from '../util/compareMarks';
import { ComparisonCard, type ComparisonCardProps } from './ComparisonCard';
import { ComparisonNotices } from './ComparisonNotices';
import { ComparisonPickers } from './ComparisonPickers';

const ORDER_CHOICES: Choice<ComparisonOrder>[] = [
  { value: 'distance', label: 'Nearest' },
  { value: 'fill', label: 'Fill' },
  { value: 'wind', label: 'Wind' },
  { value: 'swell', label: 'Swell' },
];

export interface ComparisonListProps extends Pick<ComparisonCardProps, 'onOpenSession'> {
  /** The mark that distances are measured from. */
  origin: Mark;
  day: EpochDay;
  onChangeDay: (day: EpochDay) => void;
}

export function ComparisonList({ origin, day, onChangeDay, onOpenSession }: ComparisonListProps) {
  const comparedMarks = useComparedMarks(origin);
  const [fishingWindow, windowChoiceProps] = useComparedWindow(day);
  const [order, setOrder] = useState<ComparisonOrder>('distance');
  const deferredOrder = useDeferredValue(order);
  const { comparisons, forecasts } = useMarkComparisons(comparedMarks.marks, {
    origin,
    day,
    fishingWindow,
  });
  const hasNoWeather = comparisons.every(
    ({ isLoading, hours }) => !isLoading && hours.every(hour => hour.weather === null),
  );

  return (
    <ScreenScroll contentContainerClassName='gap-3'>
      <ComparisonPickers day={day} comparedMarks={comparedMarks} onChangeDay={onChangeDay} />
      <FieldFrame label={windowChoiceProps.label}>
        <ChoiceGroup {...windowChoiceProps} />
      </FieldFrame>
      {comparisons.length > 1 && (
        <FieldFrame label='Sort by'>
          <ChoiceGroup label='Sort by' choices={ORDER_CHOICES} value={order} onChange={setOrder} />
        </FieldFrame>
      )}
      <ComparisonNotices forecasts={forecasts} />
      <Text variant='caption'>
        {hasNoWeather
          ? 'There’s no forecast for this window, so only tide and light are compared.'
          : 'Wind, swell and comfort are the worst in the window.'}
      </Text>
      <View role='group' aria-label='Compared marks' className='gap-2'>
        {sortComparisons(comparisons, deferredOrder).map(comparison => (
          <ComparisonCard
            key={comparison.mark.id}
            comparison={comparison}
            onOpenSession={onOpenSession}
          />
        ))}
      </View>
      {comparedMarks.sortedMarks.length === 1 && (
        <Text variant='detail'>Add another mark to see it beside this one.</Text>
      )}
    </ScreenScroll>
  );
}
