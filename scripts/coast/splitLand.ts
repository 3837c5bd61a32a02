import type { MultiPolygon } from 'geojson';
import { clipPolygon, type BoundingBox, type Point } from 'lineclip';
import { roundTo } from '~/lib/math';

const STRIP_HEIGHT_DEG = 10;
const COORDINATE_DECIMALS = 3;

/** Wider than the world, for rings that continue past the antimeridian. */
const STRIPS = Array.from({ length: 180 / STRIP_HEIGHT_DEG }, (_, index): BoundingBox => {
  const minLat = -90 + index * STRIP_HEIGHT_DEG;
  return [-360, minLat, 360, minLat + STRIP_HEIGHT_DEG];
});

function clipRings(rings: Point[][], strip: BoundingBox): number[][][] {
  return rings
    .map(ring => clipPolygon(ring, strip))
    .filter(ring => ring.length > 0)
    .map(ring => ring.map(point => point.map(degrees => roundTo(degrees, COORDINATE_DECIMALS))));
}

/** Cuts the land into strips of latitude, so that a point test does not walk a whole continent. */
export function splitLand(land: MultiPolygon): MultiPolygon {
  const coordinates = land.coordinates
    .flatMap(rings => STRIPS.map(strip => clipRings(rings as Point[][], strip)))
    .filter(rings => rings.length > 0);
  return { type: 'MultiPolygon', coordinates };
}
