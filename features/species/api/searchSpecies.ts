import { MAX_SEARCH_LENGTH } from '~/contract';
import type { Species } from '../model/species';
import {
  createSearchKey,
  listTypoFragments,
  MATCH_RANKS,
  rankLiteralMatch,
  rankTypoMatch,
  type SearchKey,
} from '../util/matchName';
import { loadSearchIndex, type SearchEntry } from './searchIndex';

export interface SpeciesMatch {
  species: Species;
  matchedName: string;
  rank: number;
}

type RankMatch = (name: SearchKey, query: SearchKey) => number | null;

function findBestMatch(entry: SearchEntry, query: SearchKey, rankMatch: RankMatch) {
  let bestMatch: SpeciesMatch | null = null;
  for (const { name, key } of entry.names) {
    const rank = rankMatch(key, query);
    if (rank !== null && (bestMatch === null || rank < bestMatch.rank)) {
      bestMatch = { species: entry.species, matchedName: name, rank };
    }
  }
  return bestMatch;
}

function findLiteralMatches(query: SearchKey): SpeciesMatch[] {
  return loadSearchIndex()
    .filter(entry => query.words.every(word => entry.allText.includes(word)))
    .flatMap(entry => findBestMatch(entry, query, rankLiteralMatch) ?? []);
}

function findTypoMatches(query: SearchKey, excludedSpecies: Set<Species>): SpeciesMatch[] {
  const fragments = listTypoFragments(query);
  const hasFragment = (text: string) => fragments.some(fragment => text.includes(fragment));
  const rankMatch: RankMatch = name => (hasFragment(name.text) ? rankTypoMatch(name, query) : null);
  return loadSearchIndex()
    .filter(entry => hasFragment(entry.allText) && !excludedSpecies.has(entry.species))
    .flatMap(entry => findBestMatch(entry, query, rankMatch) ?? []);
}

/**
 * The species with a name that matches `text`, best first. A typo is assumed only if `text` is not
 * itself a word of some name.
 */
export function searchSpecies(text: string): SpeciesMatch[] {
  if (text.length > MAX_SEARCH_LENGTH) return [];
  const query = createSearchKey(text);
  if (query.text === '') return [];
  const matches = findLiteralMatches(query);
  if (!matches.some(match => match.rank <= MATCH_RANKS.wholeWords)) {
    matches.push(...findTypoMatches(query, new Set(matches.map(match => match.species))));
  }
  return matches.sort((first, second) => first.rank - second.rank);
}
