import { setImmediate } from 'node:timers/promises';
import { createLazyGetter } from '~/lib/createLazyGetter';
import { isCoastal, loadCoastCells } from '~/server/gazetteer/coast';
import { getTown, getTownPosition } from '~/server/gazetteer/towns';
import { readTownCell, TOWN_COUNT } from '~/server/gazetteer/townTable';
import type { CatalogStation } from '~/server/station/stationCatalog';
import { tideCatalog } from '~/server/station/tideStations';
import type { BitSet } from '~/server/util/bitSet';
import { createNameIndex, type NameIndex } from './nameIndex';
import { toSearchKey } from './searchKey';
import { toStationPlace, type GazetteerPlace } from './stationPlace';

/** One searchable name of a town or tide station. */
export interface PlaceEntry {
  key: string;
  /** A `suffix` is the name from a later word onward, so that "Isaac" finds Port Isaac. */
  kind: 'name' | 'alias' | 'suffix';
  /** A row of the town table, or a station. */
  source: number | CatalogStation;
  population: number;
  isOnCoast: boolean;
}

/** Other names are indexed only above these populations, which bounds start-up time and memory. */
const MIN_ALIAS_POPULATION = { coastal: 5000, inland: 500_000 };

/** The gazetteer's threshold, which it waives for administrative seats of unknown size. */
const MIN_TOWN_POPULATION = 500;

/** Ranks a station just below the smallest town of the same name. */
const STATION_POPULATION = 400;

/** GeoNames lists these among a town's other names, where "PEN" would outrank Penzance. */
const AIRPORT_CODE = /^[A-Z]{3}$/;

function listEntries(name: PlaceEntry, aliases: readonly string[]): PlaceEntry[] {
  const entries = [name];
  for (const alias of aliases) {
    const key = toSearchKey(alias);
    if (!entries.some(entry => entry.key === key)) entries.push({ ...name, key, kind: 'alias' });
  }
  if (name.isOnCoast) {
    for (const space of name.key.matchAll(/ /g)) {
      entries.push({ ...name, key: name.key.slice(space.index + 1), kind: 'suffix' });
    }
  }
  return entries;
}

function listTownEntries(row: number, coastCells: BitSet): PlaceEntry[] {
  const key = toSearchKey(readTownCell(row, 'name'));
  const population = Math.max(MIN_TOWN_POPULATION, Number(readTownCell(row, 'population')));
  const isOnCoast = isCoastal(coastCells, getTownPosition(row));
  const hasAliases = population >= MIN_ALIAS_POPULATION[isOnCoast ? 'coastal' : 'inland'];
  const aliases = hasAliases ? readTownCell(row, 'otherNames').split(',') : [];
  return listEntries(
    { key, kind: 'name', source: row, population, isOnCoast },
    aliases.filter(alias => !AIRPORT_CODE.test(alias)),
  );
}

function listStationEntries(station: CatalogStation): PlaceEntry[] {
  const key = toSearchKey(station.name);
  return listEntries(
    { key, kind: 'name', source: station, population: STATION_POPULATION, isOnCoast: true },
    [],
  );
}

/** About 10 ms of work, which is as long as the build may delay another request. */
const ROWS_PER_SLICE = 2000;

export type PlaceIndex = NameIndex<PlaceEntry>;

/** Takes about a second, in slices, so that the other endpoints are served meanwhile. */
export const loadPlaceIndex = createLazyGetter(async (): Promise<PlaceIndex> => {
  const coastCells = await loadCoastCells();
  const entries = tideCatalog.stations.flatMap(listStationEntries);
  for (let row = 0; row < TOWN_COUNT; row += 1) {
    if (row % ROWS_PER_SLICE === 0) await setImmediate();
    entries.push(...listTownEntries(row, coastCells));
  }
  return createNameIndex(entries);
});

export function getEntryPlace({ source }: PlaceEntry): GazetteerPlace {
  return typeof source === 'number' ? getTown(source) : toStationPlace(source);
}
