export interface Position {
  lat: number;
  lon: number;
}

/** IUGG mean radius. */
const EARTH_RADIUS_KM = 6371.0088;

export const RADIANS_PER_DEGREE = Math.PI / 180;

export const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

const DEGREES_PER_COMPASS_POINT = 360 / COMPASS_POINTS.length;

/** Great-circle distance by the haversine formula. */
export function getDistanceKm(from: Position, to: Position): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lonTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const latScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(latTerm + latScale * lonTerm)));
}

/** Initial great-circle bearing, in degrees clockwise from true north. */
export function getBearingDeg(from: Position, to: Position): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta);
  const north = Math.cos(fromLat) * Math.tan(toLat) - Math.sin(fromLat) * Math.cos(lonDelta);
  return normalizeDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** Wraps any angle into `[0, 360)`. */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** The smaller angle between two directions, from 0 to 180. */
export function getAngleBetween(firstDeg: number, secondDeg: number): number {
  const difference = normalizeDegrees(firstDeg - secondDeg);
  return Math.min(difference, 360 - difference);
}

export function toCompassPoint(degrees: number): CompassPoint {
  const index = Math.round(normalizeDegrees(degrees) / DEGREES_PER_COMPASS_POINT);
  return COMPASS_POINTS[index] ?? 'N';
}

export function fromCompassPoint(point: CompassPoint): number {
  return COMPASS_POINTS.indexOf(point) * DEGREES_PER_COMPASS_POINT;
}
