import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { IconButton, Text } from '~/components/ui';
import { useLayoutSize, type Size } from '~/hooks/useLayoutSize';
import type { SatelliteMapProps } from '~/services/map';
import { BrowserPin } from './BrowserPin';
import { fitCamera, fromPixel, getVisibleRegion, panCamera, toPixel, zoomCamera } from './camera';
import { CoastlineCanvas } from './CoastlineCanvas';
import { useDrag } from './useDrag';

const ZOOM_BUTTONS = [
  { label: 'Zoom in', icon: Plus, factor: 2 },
  { label: 'Zoom out', icon: Minus, factor: 0.5 },
];

function MeasuredMap({
  size,
  region,
  pins,
  onPressMap,
  onDragPin,
  onRegionChange,
}: SatelliteMapProps & { size: Size }) {
  const [fittedRegion, setFittedRegion] = useState(region);
  const [camera, setCamera] = useState(() => fitCamera(region, size));
  if (region !== fittedRegion) {
    setFittedRegion(region);
    setCamera(fitCamera(region, size));
  }

  const { offset, handlers } = useDrag({
    onTap: pixel => onPressMap?.(fromPixel(camera, size, pixel)),
    onDrop: finalOffset => setCamera(panCamera(camera, finalOffset)),
  });
  const draggedCamera = useMemo(() => panCamera(camera, offset), [camera, offset]);

  useEffect(() => onRegionChange?.(getVisibleRegion(camera, size)), [camera, size, onRegionChange]);

  return (
    <>
      <div style={{ cursor: 'grab', touchAction: 'none' }} {...handlers}>
        <CoastlineCanvas camera={draggedCamera} size={size} />
      </div>
      {pins.map(pin => (
        <BrowserPin
          key={pin.id}
          pin={pin}
          pixel={toPixel(draggedCamera, size, pin.position)}
          onDrop={onDragPin && (pixel => onDragPin(fromPixel(camera, size, pixel)))}
        />
      ))}
      <View className='absolute right-2 top-2 gap-2'>
        {ZOOM_BUTTONS.map(({ factor, ...button }) => (
          <IconButton
            key={button.label}
            isOutlined
            onPress={() => setCamera(zoomCamera(camera, factor))}
            {...button}
          />
        ))}
      </View>
      <Text variant='caption' className='absolute left-0 top-0 rounded-br-lg bg-card px-2.5 py-0.5'>
        Preview map · Natural Earth
      </Text>
    </>
  );
}

/** Stands in for the satellite map, with packaged coastlines and no tile service. */
export function BrowserMap(props: SatelliteMapProps) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View
      role='group'
      aria-label='Map'
      className='absolute inset-0 overflow-clip'
      onLayout={handleLayout}
    >
      {size && <MeasuredMap size={size} {...props} />}
    </View>
  );
}
