import { View } from 'react-native';
import { CheckboxRow, Text } from '~/components/ui';
import { formatDecimalPosition } from '~/features/place';
import type { Waypoint } from '../../model/waypoint';

export interface WaypointRowProps {
  waypoint: Waypoint;
  /** Makes the row a checkbox. */
  choice?: { isChecked: boolean; isDisabled: boolean; onToggle: () => void };
}

export function WaypointRow({ waypoint, choice }: WaypointRowProps) {
  const position = formatDecimalPosition(waypoint);
  if (!choice) {
    return (
      <View accessible className='border-t border-border py-2'>
        <Text variant='strong'>{waypoint.name}</Text>
        <Text variant='detail'>{position}</Text>
      </View>
    );
  }
  return (
    <CheckboxRow
      isChecked={choice.isChecked}
      title={waypoint.name}
      description={position}
      disabled={choice.isDisabled}
      className='rounded-none border-t border-border px-0'
      onPress={choice.onToggle}
    />
  );
}
