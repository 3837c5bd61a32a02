import { matchRegion } from './matchRegion';
import { parseSearch, type ParsedSearch } from './parseSearch';
import { getEntryPlace, type PlaceEntry, type PlaceIndex } from './placeIndex';
import type { GazetteerPlace } from './stationPlace';

interface Match {
  entry: PlaceEntry;
  score: number;
}

// A score is the sum of these and log10 of the population, so a point is a tenfold population.
const MATCH_SCORES = { exact: 12, wholeWords: 7.5, prefix: 6, similar: 0 };
const KIND_SCORES = { name: 0, alias: -3.5, suffix: -4.5 };
const REGION_SCORES = { exact: 0, partial: -5, none: -Infinity };
const COAST_SCORE = 4.5;

/** Bounds the work for a name like "San". No whole name has this many namesakes. */
const MAX_CANDIDATE_COUNT = 300;

function classifyMatch(key: string, name: string): keyof typeof MATCH_SCORES {
  if (key === name) return 'exact';
  if (!key.startsWith(name)) return 'similar';
  return key[name.length] === ' ' ? 'wholeWords' : 'prefix';
}

function scoreName({ key, kind, population, isOnCoast }: PlaceEntry, name: string): number {
  const prominence = Math.log10(population) + (isOnCoast ? COAST_SCORE : 0);
  return MATCH_SCORES[classifyMatch(key, name)] + KIND_SCORES[kind] + prominence;
}

function scoreRegion(entry: PlaceEntry, qualifiers: readonly string[]): number {
  if (qualifiers.length === 0) return 0;
  const place = getEntryPlace(entry);
  return qualifiers.reduce((sum, text) => sum + REGION_SCORES[matchRegion(place, text)], 0);
}

function compareMatches(first: Match, second: Match): number {
  return second.score - first.score;
}

function findMatches(
  placeIndex: PlaceIndex,
  { name, qualifiers, allowsPrefix }: ParsedSearch,
): Match[] {
  const prefixEntries = allowsPrefix ? placeIndex.findByPrefix(name) : [];
  const entries = new Set([...prefixEntries, ...placeIndex.findSimilar(name)]);
  return [...entries]
    .map(entry => ({ entry, score: scoreName(entry, name) }))
    .sort(compareMatches)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ entry, score }) => ({ entry, score: score + scoreRegion(entry, qualifiers) }))
    .filter(({ score }) => score > -Infinity);
}

/** Ignores trailing words that name no known region, so that "Penarth Pier" still finds Penarth. */
function findUnqualifiedMatches(
  placeIndex: PlaceIndex,
  searches: readonly ParsedSearch[],
): Match[] {
  for (const { name } of searches) {
    const matches = findMatches(placeIndex, { name, qualifiers: [], allowsPrefix: false });
    if (matches.length > 0) return matches;
  }
  return [];
}

/** Best first. A place appears once for each of its names that matches. */
export function* rankPlaces(placeIndex: PlaceIndex, text: string): Generator<GazetteerPlace> {
  const searches = parseSearch(text);
  const qualifiedMatches = searches
    .flatMap(search => findMatches(placeIndex, search))
    .sort(compareMatches);
  const matches =
    qualifiedMatches.length > 0 ? qualifiedMatches : findUnqualifiedMatches(placeIndex, searches);
  for (const { entry } of matches) yield getEntryPlace(entry);
}
