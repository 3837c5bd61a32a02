import { setImmediate } from 'node:timers/promises';
import { transform } from 'topojson-client';
import type { Topology } from 'topojson-specification';
import { createLazyGetter } from '~/lib/createLazyGetter';
import type { Position } from '~/lib/geo';
import { interpolateLinear } from '~/lib/math';
import { createBitSet, type BitSet } from '~/server/util/bitSet';
import { readPackageJson } from '~/server/util/packageData';

/** About 5.5 km of latitude. */
const CELL_DEG = 0.05;
const CELLS_PER_ROW = 360 / CELL_DEG;
const ROW_COUNT = 180 / CELL_DEG;
const NEIGHBOUR_OFFSETS = [-CELLS_PER_ROW, 0, CELLS_PER_ROW].flatMap(row => [
  row - 1,
  row,
  row + 1,
]);

/** Requests are served between slices, so many small slices would delay search on a busy server. */
const ARCS_PER_SLICE = 500;

function getCellId(lat: number, lon: number): number {
  return Math.floor((lat + 90) / CELL_DEG) * CELLS_PER_ROW + Math.floor((lon + 180) / CELL_DEG);
}

function addSegmentCells(cells: BitSet, from: Position, to: Position): void {
  const lengthDeg = Math.max(Math.abs(to.lon - from.lon), Math.abs(to.lat - from.lat));
  const crossesAntimeridian = lengthDeg > 180;
  if (crossesAntimeridian) return;
  for (let fraction = 0; fraction < 1; fraction += CELL_DEG / lengthDeg) {
    const lat = interpolateLinear(from.lat, to.lat, fraction);
    const lon = interpolateLinear(from.lon, to.lon, fraction);
    cells.add(getCellId(lat, lon));
  }
}

/** The grid cells that Natural Earth's 1:10 million coastline passes through. */
export const loadCoastCells = createLazyGetter(async (): Promise<BitSet> => {
  const land = readPackageJson('world-atlas/land-10m.json') as Topology;
  const decodePoint = transform(land.transform ?? null);
  const cells = createBitSet(ROW_COUNT * CELLS_PER_ROW);
  for (const [arcIndex, arc] of land.arcs.entries()) {
    if (arcIndex % ARCS_PER_SLICE === 0) await setImmediate();
    let previous: Position | undefined;
    for (const point of arc) {
      const [lon = NaN, lat = NaN] = decodePoint(point, previous !== undefined);
      if (previous) addSegmentCells(cells, previous, { lat, lon });
      previous = { lat, lon };
    }
  }
  return cells;
});

/** Whether the coastline crosses the position's grid cell or an adjacent one. */
export function isCoastal(coastCells: BitSet, { lat, lon }: Position): boolean {
  const cellId = getCellId(lat, lon);
  return NEIGHBOUR_OFFSETS.some(offset => coastCells.has(cellId + offset));
}
