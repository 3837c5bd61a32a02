import { find as findPolygonZones, setCache } from 'geo-tz/all';
import { LRUCache } from 'lru-cache';
import type { Position } from '~/lib/geo';
import { listNearestTowns, type Town } from '~/server/gazetteer/towns';
import { getOffsetMinutes } from './zoneOffsets';

/** Enough to reach past a city's suburbs on the other side of a border. */
const COUNTRY_CANDIDATE_COUNT = 50;

// geo-tz would otherwise keep every polygon tile that it has read.
setCache({ store: new LRUCache<string, object>({ max: 200 }) });

/** Excludes nautical zones, and zones newer than Node's time zone data. */
function isUsableZone(zoneName: string): boolean {
  return !zoneName.startsWith('Etc/') && !Number.isNaN(getOffsetMinutes(zoneName, 0));
}

/**
 * Zone polygons decide on land and in territorial waters, where the nearest town can be across a
 * border. Further out the nearest town decides, because nautical zones have no summer time.
 */
export function findZone(position: Position): Pick<Town, 'zoneName' | 'countryCode'> {
  const [nearestTown] = listNearestTowns(position, 1);
  const polygonZones = findPolygonZones(position.lat, position.lon);
  if (polygonZones.includes(nearestTown.zoneName)) return nearestTown;

  const zoneName = polygonZones.find(isUsableZone);
  if (zoneName === undefined) return nearestTown;
  const towns = listNearestTowns(position, COUNTRY_CANDIDATE_COUNT);
  const { countryCode } = towns.find(town => town.zoneName === zoneName) ?? nearestTown;
  return { zoneName, countryCode };
}
