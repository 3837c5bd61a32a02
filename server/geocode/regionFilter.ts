import { getCountryName, getCountyName, getStateName } from '~/server/gazetteer/regions';
import { isWithinOneEdit } from '~/lib/text';
import { toSearchKey } from './searchKey';
import type { GazetteerPlace } from './stationPlace';

/** Everyday names that are neither a country's ISO code nor its display name. */
const COUNTRY_ALIASES: Partial<Record<string, string[]>> = {
  AE: ['UAE'],
  GB: ['Great Britain'],
  NL: ['Holland'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America'],
};

/** In a shorter qualifier, one edit matches unrelated regions. */
const MIN_SIMILAR_LENGTH = 5;

/** Bounded by the gazetteer's regions: no user text is a key. */
const regionKeys = new Map<string, string>();

function getRegionKey(regionName: string): string {
  const key = regionKeys.get(regionName) ?? toSearchKey(regionName);
  regionKeys.set(regionName, key);
  return key;
}

function matchesRegionName(regionName: string, qualifier: string): boolean {
  const key = getRegionKey(regionName);
  const initials = key.replace(/(\S)\S* ?/g, '$1');
  // Two letters are a code, as in "Newport, RI", and not the start of "Riding of Yorkshire".
  if (qualifier.length <= 2) return initials === qualifier;
  return (
    initials === qualifier ||
    ` ${key}`.includes(` ${qualifier}`) ||
    (qualifier.length >= MIN_SIMILAR_LENGTH && isWithinOneEdit(key, qualifier))
  );
}

/**
 * How well a folded qualifier names the place's county, state or country: "wales" is an exact
 * match for Wales and a partial one for New South Wales.
 */
export function matchRegion(
  place: GazetteerPlace,
  qualifier: string,
): 'exact' | 'partial' | 'none' {
  const regionNames = [
    getCountyName(place),
    getStateName(place),
    getCountryName(place.countryCode),
    ...(COUNTRY_ALIASES[place.countryCode] ?? []),
  ].filter(name => name !== undefined);
  const namesAndCodes = [...regionNames, place.stateCode, place.countryCode];
  if (namesAndCodes.some(name => getRegionKey(name) === qualifier)) return 'exact';
  return regionNames.some(name => matchesRegionName(name, qualifier)) ? 'partial' : 'none';
}
