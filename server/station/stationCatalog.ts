import { stationsById, type Station as StationRecord } from '@neaps/tide-database';
import type { Station } from '~/contract/common';
import { getDistanceKm, type Position } from '~/lib/geo';
import { roundTo } from '~/lib/math';
import { createNearestSearch } from '~/server/util/nearestSearch';
import { takeDistinct } from '~/server/util/takeDistinct';

export interface CatalogStation extends Position {
  id: string;
  name: string;
  record: StationRecord;
}

export interface StationCatalog {
  stations: readonly CatalogStation[];
  findById(id: string): CatalogStation | undefined;
  /** The nearest few distinct stations, nearest first. */
  listNearby(position: Position, maxDistanceKm?: number): CatalogStation[];
}

const NEARBY_COUNT = 5;

/** Enough candidates to fill the list where several agencies publish each gauge. */
const NEARBY_CANDIDATE_COUNT = 4 * NEARBY_COUNT;

const DUPLICATE_DISTANCE_KM = 0.3;
const SAME_NAME_DUPLICATE_DISTANCE_KM = 3;

function isDuplicateStation(first: CatalogStation, second: CatalogStation): boolean {
  const limitKm =
    first.name === second.name ? SAME_NAME_DUPLICATE_DISTANCE_KM : DUPLICATE_DISTANCE_KM;
  return getDistanceKm(first, second) < limitKm;
}

export function createStationCatalog(
  records: readonly StationRecord[],
  correctedNames: ReadonlyMap<string, string> = new Map(),
): StationCatalog {
  const stations = records.map(record => ({
    id: record.id,
    name: correctedNames.get(record.id) ?? record.name,
    lat: record.latitude,
    lon: record.longitude,
    record,
  }));
  const idIndex = new Map(stations.map(station => [station.id, station]));
  const findNearestIndexes = createNearestSearch(
    stations.map(station => station.lat),
    stations.map(station => station.lon),
  );

  return {
    stations,
    findById: id => idIndex.get(id),
    listNearby(position, maxDistanceKm) {
      const candidates = findNearestIndexes(position, NEARBY_CANDIDATE_COUNT, maxDistanceKm)
        .map(index => stations[index])
        .filter(station => station !== undefined);
      return takeDistinct(candidates, NEARBY_COUNT, isDuplicateStation);
    },
  };
}

/** Searches the whole database, since a subordinate's reference need not be in a catalog. */
export function getStationRecord(id: string): StationRecord {
  const record = stationsById.get(id);
  if (!record) throw new RangeError(`reference station "${id}" is not in the database`);
  return record;
}

export function toStationReply(station: CatalogStation, origin: Position): Station {
  const { id, name, lat, lon } = station;
  return { id, name, lat, lon, distanceKm: roundTo(getDistanceKm(origin, station), 3) };
}
