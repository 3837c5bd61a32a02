import { isWithinOneEdit } from '~/lib/text';
import { getCountryName, getCountyName, getStateName } from '~/server/gazetteer/regions';
import { MIN_SIMILAR_LENGTH } from './nameIndex';
import { toSearchKey } from './searchKey';
import type { GazetteerPlace } from './stationPlace';

/** Everyday names that are neither a country's ISO code nor its display name. */
const COUNTRY_ALIASES: Partial<Record<string, string[]>> = {
  GB: ['UK', 'Great Britain'],
  NL: ['Holland'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America'],
};

/** Two letters are a code, as in "Newport, RI", and not the start of "Riding of Yorkshire". */
const MIN_PREFIX_LENGTH = 3;

/** Bounded by the gazetteer's regions: no user text is a key. */
const regionKeys = new Map<string, string>();

function getRegionKey(regionName = ''): string {
  const key = regionKeys.get(regionName) ?? toSearchKey(regionName);
  regionKeys.set(regionName, key);
  return key;
}

function getInitials(key: string): string {
  return key.replace(/(\S)\S* ?/g, '$1');
}

function isPartialMatch(key: string, text: string): boolean {
  return (
    (text.length >= MIN_PREFIX_LENGTH && ` ${key}`.includes(` ${text}`)) ||
    (text.length >= MIN_SIMILAR_LENGTH && isWithinOneEdit(key, text))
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
  const state = getRegionKey(getStateName(place));
  const country = getRegionKey(getCountryName(place.countryCode));
  const countryAliases = (COUNTRY_ALIASES[place.countryCode] ?? []).map(getRegionKey);
  const names = [getRegionKey(getCountyName(place)), state, country, ...countryAliases];
  const codes = [place.stateCode, place.countryCode].map(getRegionKey);
  if (names.includes(qualifier) || codes.includes(qualifier)) return 'exact';

  const abbreviations = [...codes, getInitials(state), getInitials(country)];
  const isMatch = (text: string) =>
    abbreviations.includes(text) || names.some(name => isPartialMatch(name, text));
  // Each word can name a different level, as in "tx usa".
  return isMatch(qualifier) || qualifier.split(' ').every(isMatch) ? 'partial' : 'none';
}
