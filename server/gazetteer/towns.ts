import type { Credit } from '~/contract/common';
import type { Position } from '~/lib/geo';
import { createNearestSearch } from '~/server/util/nearestSearch';
import { readTownCell, TOWN_COUNT } from './townTable';

export interface Town extends Position {
  name: string;
  countryCode: string;
  /** GeoNames codes of the first and second administrative levels. */
  stateCode: string;
  countyCode: string;
  zoneName: string;
}

export const GAZETTEER_CREDIT: Credit = {
  text: 'Places: GeoNames, CC BY 4.0',
  url: 'https://www.geonames.org/',
};

const lats = new Float64Array(TOWN_COUNT).map((_, row) => Number(readTownCell(row, 'lat')));
const lons = new Float64Array(TOWN_COUNT).map((_, row) => Number(readTownCell(row, 'lon')));
const findNearestRows = createNearestSearch(lats, lons);

export function getTownPosition(row: number): Position {
  return { lat: lats[row] ?? NaN, lon: lons[row] ?? NaN };
}

export function getTown(row: number): Town {
  return {
    name: readTownCell(row, 'name'),
    countryCode: readTownCell(row, 'countryCode'),
    stateCode: readTownCell(row, 'stateCode'),
    countyCode: readTownCell(row, 'countyCode'),
    zoneName: readTownCell(row, 'zoneName'),
    ...getTownPosition(row),
  };
}

export function listNearestTowns(position: Position, count: number): [Town, ...Town[]] {
  const [nearestRow = NaN, ...otherRows] = findNearestRows(position, count);
  return [getTown(nearestRow), ...otherRows.map(getTown)];
}
