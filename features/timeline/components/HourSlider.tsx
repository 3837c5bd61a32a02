import { View, type AccessibilityActionEvent } from 'react-native';
import { Text } from '~/components/ui';
import { HOUR_MS } from '~/lib/time';
import type { Reading } from '../hooks/useReading';
import type { Highlight } from '../model/scene';
import { moveReadingLine, type ReadingStore } from '../store/readingStore';
import { describeHourAloud } from '../util/describeHour';
import { getDaysInterval } from '../util/findHour';

export interface HourSliderProps {
  store: ReadingStore;
  reading: Reading;
  highlights: readonly Highlight[];
}

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Names the hour. To a screen reader it is the timeline: an adjustable control that reads each hour. */
export function HourSlider({ store, reading, highlights }: HourSliderProps) {
  const { hour, description } = reading;
  const interval = getDaysInterval(reading.conditions.days);

  function handleAction({ nativeEvent }: AccessibilityActionEvent) {
    const time = nativeEvent.actionName === 'increment' ? hour.end : hour.start - 1;
    moveReadingLine(store, time);
  }

  return (
    <View
      accessible
      // iOS gives `role='slider'` no trait, so VoiceOver could not adjust it.
      accessibilityRole='adjustable'
      aria-label='Hour'
      aria-valuemin={0}
      aria-valuemax={Math.ceil((interval.end - interval.start) / HOUR_MS) - 1}
      aria-valuenow={Math.floor((hour.start - interval.start) / HOUR_MS)}
      aria-valuetext={describeHourAloud(reading, description, highlights)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={handleAction}
    >
      <Text variant='figure'>{description.title}</Text>
      <Text variant='caption'>{description.subtitle}</Text>
    </View>
  );
}
