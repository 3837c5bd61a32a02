import { around } from 'geokdbush';
import KDBush from 'kdbush';
import whichPolygon from 'which-polygon';
import { readCoastFile } from '~/data/coverage';
import { getDistanceKm, type Position } from '~/lib/geo';
import { once } from '~/lib/once';
import type { Area } from '../model/area';
import { MAX_INLAND_KM, MAX_OFFSHORE_KM, type CoastFile } from '../model/coast';
import { getArea } from './areas';

/** Below KDBush's default of 64, since a nearest-point query measures every point of a leaf. */
const POINTS_PER_LEAF = 16;

const loadCoastIndex = once(() => {
  const points = (readCoastFile() as CoastFile).sections.flatMap(section => {
    const area = getArea(section.areaCode);
    return section.points.map(point => ({ lon: point[0], lat: point[1], area }));
  });
  const index = new KDBush(points.length, POINTS_PER_LEAF);
  for (const point of points) index.add(point.lon, point.lat);
  return { points, index: index.finish() };
});

const loadLandQuery = once(() =>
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
  const { points, index } = loadCoastIndex();
  const [nearestIndex] = around(index, position.lon, position.lat, 1, MAX_OFFSHORE_KM);
  const nearest = nearestIndex === undefined ? undefined : points[nearestIndex];
  if (!nearest?.area) return null;
  const isFarInland = getDistanceKm(position, nearest) > MAX_INLAND_KM && isOnLand(position);
  return isFarInland ? null : nearest.area;
}
