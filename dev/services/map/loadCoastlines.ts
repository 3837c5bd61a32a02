import { feature } from 'topojson-client';
import { projectPosition, type Point } from './camera';

/** A closed ring on the Web Mercator unit square, with its bounding box. */
export interface Coastline {
  points: Point[];
  min: Point;
  max: Point;
}

function projectRing(ring: number[][]): Coastline {
  const min = { x: Infinity, y: Infinity };
  const max = { x: -Infinity, y: -Infinity };
  const points: Point[] = [];

  function addPoint(x: number, y: number): void {
    points.push({ x, y });
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }

  for (const [lon = 0, lat = 0] of ring) {
    const { x, y } = projectPosition({ lat, lon });
    // A ring that crosses the date line continues past the square's edge.
    addPoint(x + Math.round((points.at(-1)?.x ?? x) - x), y);
  }

  const startX = points[0]?.x ?? 0;
  const endX = points.at(-1)?.x ?? 0;
  const circlesSouthPole = Math.abs(endX - startX) > 0.5;
  if (circlesSouthPole) for (const x of [endX, startX]) addPoint(x, 1);
  return { points, min, max };
}

const ATLAS_LOADERS = {
  '10m': () => import('world-atlas/land-10m.json'),
  '50m': () => import('world-atlas/land-50m.json'),
};

/** Natural Earth's land polygons, from the world-atlas package. */
export async function loadCoastlines(resolution: keyof typeof ATLAS_LOADERS): Promise<Coastline[]> {
  const { default: topology } = await ATLAS_LOADERS[resolution]();
  return feature(topology, topology.objects.land)
    .features.flatMap(({ geometry }) =>
      geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [],
    )
    .map(projectRing);
}
