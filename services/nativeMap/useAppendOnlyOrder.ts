import { useState } from 'react';
import type { MapPin } from '../map';

/**
 * Keeps mounted pins in their order, with new ones last. On Android, react-native-maps overwrites
 * its record of the marker at an insertion's index, and duplicates that marker if it is reordered.
 */
export function useAppendOnlyOrder(pins: readonly MapPin[]): MapPin[] {
  const pinsById = new Map(pins.map(pin => [pin.id, pin]));
  const [mountedIds, setMountedIds] = useState([...pinsById.keys()]);
  const retainedIds = mountedIds.filter(id => pinsById.has(id));
  const orderedIds = [...new Set([...retainedIds, ...pinsById.keys()])];

  const hasRemovals = retainedIds.length < mountedIds.length;
  const hasAdditions = retainedIds.length < orderedIds.length;
  if (hasRemovals || hasAdditions) setMountedIds(orderedIds);

  return orderedIds.flatMap(id => pinsById.get(id) ?? []);
}
