import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Position } from '~/lib/geo';

export interface SpatialIndex<Item> {
  /** Nearest first, by great-circle distance. */
  listNearest(position: Position, maxCount: number, maxDistanceKm?: number): Item[];
  getNearest(position: Position): Item;
}

export function createSpatialIndex<Item extends Position>(
  items: readonly Item[],
): SpatialIndex<Item> {
  const tree = new KDBush(items.length);
  for (const { lat, lon } of items) tree.add(lon, lat);
  tree.finish();

  function listNearest({ lat, lon }: Position, maxCount: number, maxDistanceKm?: number): Item[] {
    return around(tree, lon, lat, maxCount, maxDistanceKm)
      .map(index => items[index])
      .filter(item => item !== undefined);
  }

  function getNearest(position: Position): Item {
    const [nearest] = listNearest(position, 1);
    if (!nearest) throw new RangeError('items of a spatial index must not be empty');
    return nearest;
  }

  return { listNearest, getNearest };
}
