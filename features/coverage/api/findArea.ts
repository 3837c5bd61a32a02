import whichPolygon from 'which-polygon';
import { readCoastFile } from '~/data/coverage';
import { createLazyGetter } from '~/lib/createLazyGetter';
import { getDistanceKm, RADIANS_PER_DEGREE, type Position } from '~/lib/geo';
import { findFirstIndex } from '~/lib/sortedArray';
import type { Area } from '../model/area';
import {
  getBandIndex,
  KM_PER_LATITUDE_DEG,
  MAX_INLAND_KM,
  MAX_OFFSHORE_KM,
  type CoastFile,
} from '../model/coast';
import { getArea } from './areas';

/** The search widens in steps, since the full radius can hold 500 points. */
const SEARCH_STEP_KM = MAX_OFFSHORE_KM / 5;

/** A search that crosses the antimeridian is repeated one turn to either side. */
const LONGITUDE_SHIFTS_DEG = [-360, 0, 360];

interface CoastPoint extends Position {
  areaCode: string | null;
}

/** The coast points in an ellipse that holds the circle of `radiusKm`. */
function listCoastPoints({ lat, lon }: Position, radiusKm: number): CoastPoint[] {
  const { areaCodes, bands } = readCoastFile() as CoastFile;
  const latRadius = radiusKm / KM_PER_LATITUDE_DEG;
  const polewardLat = Math.min(90, Math.abs(lat) + latRadius);
  const lonRadius = latRadius / Math.cos(polewardLat * RADIANS_PER_DEGREE);
  const centerLons = LONGITUDE_SHIFTS_DEG.map(shift => lon + shift).filter(
    center => Math.abs(center) - lonRadius <= 180,
  );
  const nearbyBands = bands.slice(
    Math.max(0, getBandIndex(lat - latRadius)),
    getBandIndex(lat + latRadius) + 1,
  );

  const points: CoastPoint[] = [];
  for (const { lons, lats, areaIndexes } of nearbyBands) {
    for (const centerLon of centerLons) {
      const startIndex = findFirstIndex(lons, pointLon => pointLon >= centerLon - lonRadius);
      const endIndex = findFirstIndex(lons, pointLon => pointLon > centerLon + lonRadius);
      for (let index = startIndex; index < endIndex; index += 1) {
        const pointLat = lats[index] ?? NaN;
        const pointLon = lons[index] ?? NaN;
        if (Math.hypot((pointLat - lat) / latRadius, (pointLon - centerLon) / lonRadius) > 1)
          continue;
        const areaCode = areaCodes[areaIndexes[index] ?? NaN] ?? null;
        points.push({ lat: pointLat, lon: pointLon, areaCode });
      }
    }
  }
  return points;
}

function findNearestCoast(position: Position, radiusKm: number) {
  let nearestPoint = null;
  let nearestKm = radiusKm;
  for (const point of listCoastPoints(position, radiusKm)) {
    const distanceKm = getDistanceKm(position, point);
    if (distanceKm > nearestKm) continue;
    nearestPoint = point;
    nearestKm = distanceKm;
  }
  return nearestPoint;
}

const loadLandQuery = createLazyGetter(() =>
  whichPolygon({
    type: 'FeatureCollection',
    features: [{ type: 'Feature', properties: {}, geometry: (readCoastFile() as CoastFile).land }],
  }),
);

function isOnLand({ lat, lon }: Position): boolean {
  return loadLandQuery()([lon, lat]) !== null;
}

/** The area of the nearest coast; `null` on an uncovered coast, far inland or in mid-ocean. */
export function findArea(position: Position): Area | null {
  for (let radiusKm = SEARCH_STEP_KM; radiusKm <= MAX_OFFSHORE_KM; radiusKm += SEARCH_STEP_KM) {
    const coast = findNearestCoast(position, radiusKm);
    if (!coast) continue;
    const isFarInland = getDistanceKm(position, coast) > MAX_INLAND_KM && isOnLand(position);
    return isFarInland ? null : getArea(coast.areaCode);
  }
  return null;
}
