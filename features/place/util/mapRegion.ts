import { normalizeDegrees, type Position } from '~/lib/geo';
import { clamp } from '~/lib/math';
import type { MapRegion } from '~/services/map';

const WORLD_REGION: MapRegion = { lat: 25, lon: -20, latSpan: 100, lonSpan: 160 };

/** About 9 km: enough coast to recognise. */
const MIN_SPAN_DEG = 0.08;
const MARGIN_FACTOR = 1.4;
/** Web Mercator ends here. */
const MAX_MAP_LATITUDE = 85;

/** The shortest eastward arc that holds every longitude. It may cross the date line. */
function getLongitudeArc(positions: readonly Position[]): { west: number; span: number } {
  const longitudes = Float64Array.from(positions, position => position.lon).sort();
  let arc = { west: 0, span: Infinity };
  for (const [index, west] of longitudes.entries()) {
    const east = longitudes.at(index - 1) ?? west;
    const span = index === 0 ? east - west : east + 360 - west;
    if (span < arc.span) arc = { west, span };
  }
  return arc;
}

/** The region that shows every position, with a margin. */
export function getEnclosingRegion(positions: readonly Position[]): MapRegion {
  if (positions.length === 0) return WORLD_REGION;
  const south = positions.reduce((min, { lat }) => Math.min(min, lat), 90);
  const north = positions.reduce((max, { lat }) => Math.max(max, lat), -90);
  const lat = clamp((south + north) / 2, -MAX_MAP_LATITUDE, MAX_MAP_LATITUDE);
  const { west, span } = getLongitudeArc(positions);
  return {
    lat,
    lon: normalizeDegrees(west + span / 2 + 180) - 180,
    // The native maps reject a region that passes a pole or wraps onto itself.
    latSpan: clamp((north - south) * MARGIN_FACTOR, MIN_SPAN_DEG, 2 * (89 - Math.abs(lat))),
    lonSpan: clamp(span * MARGIN_FACTOR, MIN_SPAN_DEG, 359),
  };
}
