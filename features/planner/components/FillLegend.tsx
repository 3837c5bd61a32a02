import { View } from 'react-native';
import { Text } from '~/components/ui';
import { FILL_LABELS } from '../model/plannerDay';
import { FillRing, type FillRingProps } from './FillRing';

const RING_SIZE = 16;

const EXAMPLES: FillRingProps[] = [
  { fill: 'whole', fraction: 1 },
  { fill: 'most', fraction: 0.75 },
  { fill: 'part', fraction: 0.25 },
  { fill: 'none', fraction: 0 },
  { fill: 'unknown', fraction: 0 },
];

export function FillLegend({ showsUnknown }: { showsUnknown: boolean }) {
  return (
    <View aria-hidden className='flex-row flex-wrap justify-center gap-x-4 gap-y-1 px-2'>
      {EXAMPLES.filter(({ fill }) => showsUnknown || fill !== 'unknown').map(example => (
        <View key={example.fill} className='flex-row items-center gap-1.5'>
          <FillRing {...example} size={RING_SIZE} />
          <Text variant='caption'>{FILL_LABELS[example.fill]}</Text>
        </View>
      ))}
    </View>
  );
}
