import uncoveredCoasts from '~/data/coverage/uncovered.json';
import { listAreas } from '~/features/coverage/api/areas';
import { getDistanceKm, type Position } from '~/lib/geo';
import type { CountryCoast } from './readAtlas';

export interface LabelledPoint extends Position {
  areaCode: string | null;
}

/** Coast further than this from its country's anchors, such as a remote island, is uncovered. */
const MAX_ANCHOR_DISTANCE_KM = 450;

function listAnchors(country: string | undefined): LabelledPoint[] {
  return [...listAreas(), ...uncoveredCoasts.map(coast => ({ ...coast, code: null }))]
    .filter(coast => coast.country === country)
    .flatMap(({ code, anchors }) =>
      anchors.map(([lat = NaN, lon = NaN]) => ({ lat, lon, areaCode: code })),
    );
}

function findAreaCode(point: Position, anchors: LabelledPoint[]): string | null {
  let areaCode: string | null = null;
  let minDistanceKm = MAX_ANCHOR_DISTANCE_KM;
  for (const anchor of anchors) {
    const distanceKm = getDistanceKm(point, anchor);
    if (distanceKm < minDistanceKm) {
      areaCode = anchor.areaCode;
      minDistanceKm = distanceKm;
    }
  }
  return areaCode;
}

/** Gives each point the area of its own country's nearest anchor. */
export function labelCoast({ country, points }: CountryCoast): LabelledPoint[] {
  const anchors = listAnchors(country);
  return points.map(point => ({ ...point, areaCode: findAreaCode(point, anchors) }));
}
