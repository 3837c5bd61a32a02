import KDBush from 'kdbush';
import { KM_PER_LATITUDE_DEG, MAX_OFFSHORE_KM } from '~/features/coverage/model/coast';
import { getDistanceKm, RADIANS_PER_DEGREE } from '~/lib/geo';
import type { LabelledPoint } from './labelCoast';

/** From coarse to fine. A cell with another area's coast within `splitKm` uses the next grid. */
const GRIDS = [
  { cellDeg: 0.25, splitKm: 45 },
  { cellDeg: 0.0625, splitKm: 10 },
  { cellDeg: 0.0125, splitKm: 0 },
];

const BORDER_TEST_CELL_DEG = 0.0625;

/** Whether coast with a different label lies within `distanceKm` of `point`. */
type BorderTest = (point: LabelledPoint, distanceKm: number) => boolean;

type Cell = [LabelledPoint, ...LabelledPoint[]];

/** Groups the points that share an area and a grid cell. */
function groupByCell(points: LabelledPoint[], cellDeg: number): Cell[] {
  const cells = new Map<string, Cell>();
  for (const point of points) {
    const key = `${point.areaCode} ${Math.floor(point.lat / cellDeg)} ${Math.floor(point.lon / cellDeg)}`;
    const cell = cells.get(key);
    if (cell) cell.push(point);
    else cells.set(key, [point]);
  }
  return [...cells.values()];
}

function createBorderTest(points: LabelledPoint[]): BorderTest {
  const samples = groupByCell(points, BORDER_TEST_CELL_DEG).map(cell => cell[0]);
  const index = new KDBush(samples.length);
  for (const sample of samples) index.add(sample.lon, sample.lat);
  index.finish();
  return (point, distanceKm) => {
    const latSpan = distanceKm / KM_PER_LATITUDE_DEG;
    const lonSpan = latSpan / Math.cos(point.lat * RADIANS_PER_DEGREE);
    return index
      .range(point.lon - lonSpan, point.lat - latSpan, point.lon + lonSpan, point.lat + latSpan)
      .some(id => {
        const sample = samples[id] ?? point;
        return sample.areaCode !== point.areaCode && getDistanceKm(point, sample) < distanceKm;
      });
  };
}

/** Keeps one point a grid cell, on a finer grid where two areas meet. */
export function thinCoast(points: LabelledPoint[]): LabelledPoint[] {
  const isNearBorder = createBorderTest(points);

  function samplePoints(cellPoints: LabelledPoint[], gridIndex: number): LabelledPoint[] {
    const grid = GRIDS[gridIndex];
    if (!grid) return cellPoints;
    return groupByCell(cellPoints, grid.cellDeg).flatMap(cell =>
      isNearBorder(cell[0], grid.splitKm) ? samplePoints(cell, gridIndex + 1) : [cell[0]],
    );
  }

  // An uncovered point matters only if some position is in range of both it and a covered point.
  return samplePoints(points, 0).filter(
    point => point.areaCode !== null || isNearBorder(point, 2 * MAX_OFFSHORE_KM),
  );
}
