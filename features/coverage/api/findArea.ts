import KDBush from 'kdbush';
import whichPolygon from 'which-polygon';
import { readCoastFile } from '~/data/coverage';
import { createLazyGetter } from '~/lib/createLazyGetter';
import { getDistanceKm, RADIANS_PER_DEGREE, type Position } from '~/lib/geo';
import type { Area } from '../model/area';
import {
  getBandIndex,
  KM_PER_LATITUDE_DEG,
  MAX_INLAND_KM,
  MAX_OFFSHORE_KM,
  type CoastFile,
  type CoastSection,
} from '../model/coast';
import { getArea } from './areas';

/** The search widens in steps, since a box of the full radius can hold 500 points. */
const SEARCH_STEP_KM = MAX_OFFSHORE_KM / 5;

/** A box that crosses the antimeridian is also searched one turn to either side. */
const LONGITUDE_SHIFTS_DEG = [-360, 0, 360];

function buildBandTree(sections: CoastSection[]) {
  const points = sections.flatMap(section => {
    const area = getArea(section.areaCode);
    return section.points.map(point => ({ lon: point[0], lat: point[1], area }));
  });
  const tree = new KDBush(points.length);
  for (const point of points) tree.add(point.lon, point.lat);
  return { points, tree: tree.finish() };
}

const listBandLoaders = createLazyGetter(() =>
  (readCoastFile() as CoastFile).bands.map(sections =>
    createLazyGetter(() => buildBandTree(sections)),
  ),
);

/** The coast points in a box that holds the circle of `radiusKm`. */
function listCoastPoints({ lat, lon }: Position, radiusKm: number) {
  const latRadius = radiusKm / KM_PER_LATITUDE_DEG;
  const polewardLat = Math.min(90, Math.abs(lat) + latRadius);
  const lonRadius = latRadius / Math.cos(polewardLat * RADIANS_PER_DEGREE);
  const centerLons = LONGITUDE_SHIFTS_DEG.map(shift => lon + shift).filter(
    center => Math.abs(center) - lonRadius <= 180,
  );
  return listBandLoaders()
    .slice(Math.max(0, getBandIndex(lat - latRadius)), getBandIndex(lat + latRadius) + 1)
    .flatMap(loadBand => {
      const { points, tree } = loadBand();
      return centerLons
        .flatMap(center =>
          tree.range(center - lonRadius, lat - latRadius, center + lonRadius, lat + latRadius),
        )
        .flatMap(index => points[index] ?? []);
    });
}

function findNearestCoast(position: Position, radiusKm: number) {
  let nearestPoint = null;
  let nearestKm = radiusKm;
  for (const point of listCoastPoints(position, radiusKm)) {
    if (Math.abs(point.lat - position.lat) * KM_PER_LATITUDE_DEG > nearestKm) continue;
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
    return isFarInland ? null : coast.area;
  }
  return null;
}
