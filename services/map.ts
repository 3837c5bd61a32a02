import type { ReactElement } from 'react';
import type { Position } from '~/lib/geo';

/** A centre, and the degrees shown around it from edge to edge. */
export interface MapRegion extends Position {
  latSpan: number;
  lonSpan: number;
}

export interface MapPin {
  id: string;
  position: Position;
  /** The accessible name. */
  label: string;
  /** Drawn centred on `position`, in place of the standard pin. */
  content?: ReactElement;
  onPress?: () => void;
}

/** The map fills its parent. */
export interface SatelliteMapProps {
  /** The map moves here whenever this object's identity changes, and is free to pan in between. */
  region: MapRegion;
  pins: readonly MapPin[];
  onPressMap?: (position: Position) => void;
  /** Makes the pins draggable, and receives the position at which one is dropped. */
  onDragPin?: (position: Position) => void;
  /** Receives the visible region each time the map comes to rest. */
  onRegionChange?: (region: MapRegion) => void;
}
