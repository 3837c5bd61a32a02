import type { Place } from '~/contract/geocode';
import { getDistanceKm, type Position } from '~/lib/geo';
import { joinDetails } from '~/lib/text';
import { getCountryName, getCountyName, getStateName } from '~/server/gazetteer/regions';
import { takeDistinct } from '~/server/util/takeDistinct';
import { toSearchKey } from './searchKey';
import type { GazetteerPlace } from './stationPlace';
import { MAX_PLACE_COUNT } from './placeSource';
import { loadPlaceIndex } from './placeIndex';
import { rankPlaces } from './rankPlaces';

type NamedPosition = Position & { name: string };

/** Namesakes this close are one place, such as a town and its tide gauge. */
const SAME_PLACE_DISTANCE_KM = 10;

export function isSamePlace(first: NamedPosition, second: NamedPosition): boolean {
  return (
    getDistanceKm(first, second) < SAME_PLACE_DISTANCE_KM &&
    toSearchKey(first.name) === toSearchKey(second.name)
  );
}

/** The state, preceded by the county where `results` has a namesake in the same state. */
function describeRegion(place: GazetteerPlace, results: readonly GazetteerPlace[]): string {
  const stateName = getStateName(place);
  const hasNamesake = results.some(
    other => other !== place && other.name === place.name && getStateName(other) === stateName,
  );
  return joinDetails([hasNamesake ? getCountyName(place) : undefined, stateName], ', ');
}

export async function searchGazetteer(text: string): Promise<Place[]> {
  const rankedPlaces = rankPlaces(await loadPlaceIndex(), text);
  const results = takeDistinct<GazetteerPlace>(rankedPlaces, MAX_PLACE_COUNT, isSamePlace);
  return results.map(place => ({
    name: place.name,
    region: describeRegion(place, results),
    country: getCountryName(place.countryCode),
    lat: place.lat,
    lon: place.lon,
  }));
}
