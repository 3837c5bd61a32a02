import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Position } from '~/lib/geo';

/** Returns item indexes, nearest first by great-circle distance. */
export type NearestSearch = (
  origin: Position,
  maxCount: number,
  maxDistanceKm?: number,
) => number[];

export function createNearestSearch(
  lats: ArrayLike<number>,
  lons: ArrayLike<number>,
): NearestSearch {
  const tree = new KDBush(lats.length);
  for (let index = 0; index < lats.length; index += 1) {
    tree.add(lons[index] ?? NaN, lats[index] ?? NaN);
  }
  tree.finish();
  return ({ lat, lon }, maxCount, maxDistanceKm) => around(tree, lon, lat, maxCount, maxDistanceKm);
}
