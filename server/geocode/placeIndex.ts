import { getDistanceKm } from '~/lib/geo';
import { foldText } from '~/lib/text';
import { isCoastal } from '~/server/gazetteer/coast';
import { townIndex, towns, type Town } from '~/server/gazetteer/towns';
import type { CatalogStation } from '~/server/station/stationCatalog';
import { tideCatalog } from '~/server/station/tideStations';
import { createNameIndex, type NameEntry } from './nameIndex';

/** A town, or a tide station described like one. */
export interface IndexedPlace extends Omit<Town, 'zoneName'> {
  isStation?: boolean;
}

/** Other names are indexed only above these populations, which bounds start-up time and memory. */
const MIN_ALIAS_POPULATION = { coastal: 5000, inland: 500_000 };

/** Further than this, the nearest town says nothing about a station's region. */
const MAX_REGION_DISTANCE_KM = 100;

function toIndexedPlace({ name, lat, lon, record }: CatalogStation): IndexedPlace {
  const town = townIndex.getNearest({ lat, lon });
  const countryCode = record.country_code;
  // US state codes are the same in ISO 3166-2 and GeoNames.
  const usStateCode = record.region_code?.match(/^US-(..)$/)?.[1];
  const isInTownRegion =
    town.countryCode === countryCode &&
    town.stateCode === (usStateCode ?? town.stateCode) &&
    getDistanceKm(town, { lat, lon }) <= MAX_REGION_DISTANCE_KM;
  return {
    name,
    otherNames: '',
    lat,
    lon,
    countryCode,
    stateCode: isInTownRegion ? town.stateCode : (usStateCode ?? ''),
    countyCode: isInTownRegion ? town.countyCode : '',
    population: 0,
    isStation: true,
  };
}

/** Folds text, and spells "Saint" and "Sainte" as their abbreviation so that either finds both. */
export function toSearchKey(text: string): string {
  return foldText(text).replace(/\b(?:sainte?|ste)\b(?= )/g, 'st');
}

function listAliases(place: IndexedPlace, isOnCoast: boolean): string[] {
  const minPopulation = MIN_ALIAS_POPULATION[isOnCoast ? 'coastal' : 'inland'];
  return place.population >= minPopulation ? place.otherNames.split(',') : [];
}

function listNameEntries(places: readonly IndexedPlace[]): NameEntry<IndexedPlace>[] {
  const entries: NameEntry<IndexedPlace>[] = [];
  for (const item of places) {
    const key = toSearchKey(item.name);
    const isOnCoast = isCoastalPlace(item);
    entries.push({ key, kind: 'name', item });
    for (const alias of new Set(listAliases(item, isOnCoast).map(toSearchKey))) {
      if (alias !== key) entries.push({ key: alias, kind: 'alias', item });
    }
    if (!isOnCoast) continue;
    for (const space of key.matchAll(/ /g)) {
      entries.push({ key: key.slice(space.index + 1), kind: 'tail', item });
    }
  }
  return entries;
}

export function isCoastalPlace(place: IndexedPlace): boolean {
  return place.isStation ?? isCoastal(place);
}

export const placeIndex = createNameIndex(
  listNameEntries([...towns, ...tideCatalog.stations.map(toIndexedPlace)]),
);
