import { around } from 'geokdbush';
import KDBush from 'kdbush';
import whichPolygon from 'which-polygon';
import { readCoastFile } from '~/data/coverage';
import { createLazyGetter } from '~/lib/createLazyGetter';
import { getDistanceKm, type Position } from '~/lib/geo';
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

/** Below KDBush's default of 64, since a nearest-point query measures every point of a leaf. */
const POINTS_PER_LEAF = 16;

const MAX_OFFSHORE_LATITUDE_DEG = MAX_OFFSHORE_KM / KM_PER_LATITUDE_DEG;

function buildBandTree(sections: CoastSection[]) {
  const points = sections.flatMap(section => {
    const area = getArea(section.areaCode);
    return section.points.map(point => ({ lon: point[0], lat: point[1], area }));
  });
  const tree = new KDBush(points.length, POINTS_PER_LEAF);
  for (const point of points) tree.add(point.lon, point.lat);
  return { points, tree: tree.finish() };
}

const listBandLoaders = createLazyGetter(() =>
  (readCoastFile() as CoastFile).bands.map(sections =>
    createLazyGetter(() => buildBandTree(sections)),
  ),
);

function findNearestCoast(position: Position) {
  const { lat, lon } = position;
  const firstBand = Math.max(0, getBandIndex(lat - MAX_OFFSHORE_LATITUDE_DEG));
  const lastBand = getBandIndex(lat + MAX_OFFSHORE_LATITUDE_DEG);
  return listBandLoaders()
    .slice(firstBand, lastBand + 1)
    .flatMap(loadBand => {
      const { points, tree } = loadBand();
      return around(tree, lon, lat, 1, MAX_OFFSHORE_KM).flatMap(index => points[index] ?? []);
    })
    .map(point => ({ area: point.area, distanceKm: getDistanceKm(position, point) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)[0];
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
  const nearest = findNearestCoast(position);
  if (!nearest?.area) return null;
  const isFarInland = nearest.distanceKm > MAX_INLAND_KM && isOnLand(position);
  return isFarInland ? null : nearest.area;
}
