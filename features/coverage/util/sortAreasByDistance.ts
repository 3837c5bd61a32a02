import { getDistanceKm, type Position } from '~/lib/geo';
import type { Area } from '../model/area';

function getMiddleAnchor({ anchors }: Area): Position {
  const [lat, lon] = anchors[Math.floor(anchors.length / 2)] ?? anchors[0];
  return { lat, lon };
}

/** Nearest to `origin` first, starting with `origin` itself. */
export function sortAreasByDistance(areas: readonly Area[], origin: Area): Area[] {
  const originAnchor = getMiddleAnchor(origin);
  return areas
    .map(area => ({ area, distanceKm: getDistanceKm(originAnchor, getMiddleAnchor(area)) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ area }) => area);
}
