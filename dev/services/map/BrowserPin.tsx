import MapPinIcon from 'lucide-react-native/icons/map-pin';
import type { MapPin } from '~/services/map';
import type { Point } from './camera';
import { useDrag } from './useDrag';

export interface BrowserPinProps {
  pin: MapPin;
  pixel: Point;
  onDrop?: (pixel: Point) => void;
}

export function BrowserPin({ pin, pixel, onDrop }: BrowserPinProps) {
  const { offset, handlers } = useDrag({
    onDrop: ({ x, y }) => onDrop?.({ x: pixel.x + x, y: pixel.y + y }),
  });
  return (
    <button
      type='button'
      aria-label={pin.label}
      style={{
        position: 'absolute',
        left: pixel.x + offset.x,
        top: pixel.y + offset.y,
        // The icon's tip is at 22 of its 24 units.
        transform: `translate(-50%, ${pin.content ? '-50%' : '-92%'})`,
        cursor: onDrop ? 'move' : 'pointer',
        touchAction: 'none',
      }}
      onClick={pin.onPress}
      {...(onDrop && handlers)}
    >
      {pin.content ?? (
        <MapPinIcon aria-hidden size={44} color='#FFFFFF' fill='#E5484D' strokeWidth={1.25} />
      )}
    </button>
  );
}
