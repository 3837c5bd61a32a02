import { View } from 'react-native';
import { TextColumn } from '~/components/ui';
import { useReading } from '../hooks/useReading';
import { ComfortButton } from './ComfortButton';
import { HourSlider } from './HourSlider';
import type { ReadoutCardProps } from './ReadoutCard';

/** The read-out of the full-screen timeline: the hour and its comfort. */
export function CompactReadout({
  conditions,
  store,
  highlights,
  facing,
}: Omit<ReadoutCardProps, 'availableWidth'>) {
  const reading = useReading(store, conditions, facing);
  return (
    <View
      role='region'
      aria-label='Read-out'
      className='min-h-11 flex-row flex-wrap items-center px-4'
    >
      <TextColumn minWidth={112}>
        <HourSlider store={store} reading={reading} highlights={highlights} />
      </TextColumn>
      <ComfortButton reading={reading} />
    </View>
  );
}
