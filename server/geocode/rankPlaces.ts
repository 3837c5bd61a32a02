import type { NameEntry } from './nameIndex';
import { isCoastalPlace, placeIndex, toSearchKey, type IndexedPlace } from './placeIndex';
import { matchRegion } from './regionFilter';

/** One way to split a search into a place name and the regions that qualify it. */
interface ParsedSearch {
  name: string;
  qualifiers: string[];
}

interface Match {
  place: IndexedPlace;
  score: number;
}

// A score is the sum of these and log10 of the population, so a point is a tenfold population.
const MATCH_SCORES = { exact: 12, wholeWords: 8, prefix: 6, similar: 0 };
const KIND_SCORES = { name: 0, alias: -2.5, tail: -4.5 };
const REGION_SCORES = { exact: 0, partial: -5, none: -Infinity };
const COAST_SCORE = 4.5;

/** Stands in for an unknown or tiny population. A station ranks just below the town it is in. */
const MIN_POPULATION = { town: 500, station: 400 };

/** As in "Newport New South Wales". */
const MAX_QUALIFIER_WORD_COUNT = 3;

function parseSearch(text: string): ParsedSearch[] {
  const [name, ...qualifiers] = text
    .split(/[,，、]/)
    .map(toSearchKey)
    .filter(Boolean);
  if (name === undefined) return [];
  // Without a comma, the last words can be either part of the name or a region.
  const words = name.split(' ');
  const splits = words
    .map((_, index) => ({
      name: words.slice(0, index).join(' '),
      qualifiers: [words.slice(index).join(' '), ...qualifiers],
    }))
    .slice(1)
    .slice(-MAX_QUALIFIER_WORD_COUNT);
  // Some station names contain a comma.
  const whole = { name: toSearchKey(text), qualifiers: [] };
  return qualifiers.length > 0 ? [whole, { name, qualifiers }, ...splits] : [whole, ...splits];
}

function classifyMatch(key: string, name: string): keyof typeof MATCH_SCORES {
  if (key === name) return 'exact';
  if (!key.startsWith(name)) return 'similar';
  return key[name.length] === ' ' ? 'wholeWords' : 'prefix';
}

function scoreEntry({ key, kind, item }: NameEntry<IndexedPlace>, search: ParsedSearch): number {
  let score = MATCH_SCORES[classifyMatch(key, search.name)] + KIND_SCORES[kind];
  for (const qualifier of search.qualifiers) {
    score += REGION_SCORES[matchRegion(item, qualifier)];
    if (score === -Infinity) return score;
  }
  const population = Math.max(item.population, MIN_POPULATION[item.isStation ? 'station' : 'town']);
  return score + Math.log10(population) + (isCoastalPlace(item) ? COAST_SCORE : 0);
}

function findMatches(search: ParsedSearch): Match[] {
  // Once a region follows it, the name is complete, so its last word is not a prefix.
  const isComplete = search.qualifiers.length > 0;
  const byPrefix = placeIndex
    .findByPrefix(search.name)
    .filter(({ key }) => !isComplete || classifyMatch(key, search.name) !== 'prefix');
  return [...byPrefix, ...placeIndex.findSimilar(search.name)]
    .map(entry => ({ place: entry.item, score: scoreEntry(entry, search) }))
    .filter(({ score }) => score > -Infinity);
}

/** Best first. A place appears once for each of its names that matches. */
export function rankPlaces(text: string): IndexedPlace[] {
  return parseSearch(text)
    .flatMap(findMatches)
    .sort((first, second) => second.score - first.score)
    .map(({ place }) => place);
}
