import { useState } from 'react';
import { View } from 'react-native';
import { Text } from '~/components/ui';
import { useServices } from '~/hooks/useServices';
import type { Position } from '~/lib/geo';
import { formatDecimalPosition } from '../util/formatPosition';
import { getEnclosingRegion } from '../util/mapRegion';

export interface PinMapProps {
  position: Position | undefined;
  onMove: (position: Position) => void;
}

/** A satellite map with one pin, placed by a tap or a drag. It is absent in a build with no map. */
export function PinMap({ position, onMove }: PinMapProps) {
  const { SatelliteMap } = useServices();
  const positionKey = position && formatDecimalPosition(position);
  const [framedKey, setFramedKey] = useState(positionKey);
  const [region, setRegion] = useState(() => getEnclosingRegion(position ? [position] : []));

  if (position && positionKey !== framedKey) {
    setFramedKey(positionKey);
    setRegion(getEnclosingRegion([position]));
  }

  /** A pin placed on the map is already in view, so the map keeps its centre and zoom. */
  function movePin(nextPosition: Position) {
    setFramedKey(formatDecimalPosition(nextPosition));
    onMove(nextPosition);
  }

  if (!SatelliteMap) return null;
  return (
    <View className='gap-1.5'>
      <View className='h-56 overflow-hidden rounded-2xl border border-border md:h-72'>
        <SatelliteMap
          region={region}
          pins={position ? [{ id: 'pin', label: 'Your mark', position }] : []}
          onPressMap={movePin}
          onDragPin={movePin}
        />
      </View>
      <Text variant='detail'>
        {position ? 'Tap the map, or hold and drag the pin.' : 'Or tap the map to drop a pin.'}
      </Text>
    </View>
  );
}
