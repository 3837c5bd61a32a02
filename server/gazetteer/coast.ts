import { mesh } from 'topojson-client';
import type { Position } from '~/lib/geo';
import { interpolateLinear } from '~/lib/math';
import { readPackageJson } from '~/server/util/packageData';

type Topology = Parameters<typeof mesh>[0];

/** About 5.5 km of latitude. */
const CELL_DEG = 0.05;
const CELLS_PER_ROW = 360 / CELL_DEG;
const NEIGHBOUR_OFFSETS = [-CELLS_PER_ROW, 0, CELLS_PER_ROW].flatMap(row => [
  row - 1,
  row,
  row + 1,
]);

function getCellId(lat: number, lon: number): number {
  return Math.floor((lat + 90) / CELL_DEG) * CELLS_PER_ROW + Math.floor((lon + 180) / CELL_DEG);
}

/** The grid cells that Natural Earth's 1:10 million coastline passes through. */
function loadCoastCells(): Set<number> {
  const coastline = mesh(readPackageJson('world-atlas/land-10m.json') as Topology);
  const cellIds = new Set<number>();
  for (const line of coastline.coordinates) {
    line.forEach(([lon = 0, lat = 0], index) => {
      const [nextLon = lon, nextLat = lat] = line[index + 1] ?? [];
      const lengthDeg = Math.max(Math.abs(nextLon - lon), Math.abs(nextLat - lat));
      const crossesAntimeridian = lengthDeg > 180;
      if (crossesAntimeridian) return;
      for (let fraction = 0; fraction < 1; fraction += CELL_DEG / lengthDeg) {
        const pointLat = interpolateLinear(lat, nextLat, fraction);
        cellIds.add(getCellId(pointLat, interpolateLinear(lon, nextLon, fraction)));
      }
    });
  }
  return cellIds;
}

const coastCells = loadCoastCells();

/** Whether the coastline crosses the position's grid cell or an adjacent one. */
export function isCoastal({ lat, lon }: Position): boolean {
  const cellId = getCellId(lat, lon);
  return NEIGHBOUR_OFFSETS.some(offset => coastCells.has(cellId + offset));
}
