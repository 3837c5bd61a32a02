import { getDistanceKm } from '~/lib/geo';
import { listNearestTowns, type Town } from '~/server/gazetteer/towns';
import type { CatalogStation } from '~/server/station/stationCatalog';

/** A town, or a tide station described like one. */
export type GazetteerPlace = Omit<Town, 'zoneName'>;

/** Further than this, the nearest town says nothing about a station's region. */
const MAX_REGION_DISTANCE_KM = 100;

/** Takes the region from the nearest town, since the station database has no GeoNames codes. */
export function toStationPlace({ name, lat, lon, record }: CatalogStation): GazetteerPlace {
  const [town] = listNearestTowns({ lat, lon }, 1);
  const countryCode = record.country_code;
  // US state codes are the same in ISO 3166-2 and GeoNames.
  const usStateCode = record.region_code?.match(/^US-(..)$/)?.[1];
  const isInTownRegion =
    town.countryCode === countryCode &&
    town.stateCode === (usStateCode ?? town.stateCode) &&
    getDistanceKm(town, { lat, lon }) <= MAX_REGION_DISTANCE_KM;
  return {
    name,
    lat,
    lon,
    countryCode,
    stateCode: isInTownRegion ? town.stateCode : (usStateCode ?? ''),
    countyCode: isInTownRegion ? town.countyCode : '',
  };
}
