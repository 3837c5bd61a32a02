import { View } from 'react-native';
import { BalancedRow, Text } from '~/components/ui';
import type { TideTurn } from '~/features/conditions';
import { useFormatter } from '~/features/settings';
import type { TimeZone } from '~/lib/timeZone';

/** Fits "12:47am". */
const MIN_TURN_WIDTH = 68;

export interface TideTurnRowProps {
  turns: readonly TideTurn[];
  zone: TimeZone;
}

/** A day's high and low waters. */
export function TideTurnRow({ turns, zone }: TideTurnRowProps) {
  const { height, formatTime } = useFormatter();
  const items = turns.map(turn => (
    <View key={turn.time} className='flex-1'>
      <Text isTabular variant='strong'>
        {formatTime(turn.time, zone)}
      </Text>
      <Text isTabular variant='caption'>
        {turn.type} {height.format(turn.heightM)}
      </Text>
    </View>
  ));
  // An even count keeps the columns aligned when the row wraps, and from one day to the next.
  if (items.length % 2 === 1) items.push(<View key='spacer' className='flex-1' />);
  return <BalancedRow items={items} minItemWidth={MIN_TURN_WIDTH} gap={4} />;
}
