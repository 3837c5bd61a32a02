import { MAX_SEARCH_LENGTH } from '~/contract';
import type { Species } from '../model/species';
import { createSearchKey, MATCH_RANKS, rankLiteralMatch, type SearchKey } from '../util/matchName';
import { createTypoFilter, rankTypoMatch } from '../util/matchTypo';
import { loadSearchIndex, type SearchEntry } from './searchIndex';

export interface SpeciesMatch {
  species: Species;
  /** The common name if a word of it matches, or else the name that matches best. */
  matchedName: string;
  /** The best of `MATCH_RANKS` over all its names. */
  rank: number;
}

type RankMatch = (name: SearchKey, query: SearchKey) => number | null;

/** Nearly every species has one in some name, so it is matched against common names only. */
const SINGLE_LATIN_LETTER = /^[a-z]$/;

function findBestMatch(
  { species, names }: SearchEntry,
  query: SearchKey,
  rankMatch: RankMatch,
): SpeciesMatch | null {
  const candidateNames = SINGLE_LATIN_LETTER.test(query.text) ? names.slice(0, 1) : names;
  let bestRank = Infinity;
  let matchedName: string | null = null;
  let matchesCommonName = false;
  for (const { name, key } of candidateNames) {
    const rank = rankMatch(key, query);
    if (rank === null || rank >= bestRank) continue;
    bestRank = rank;
    if (!matchesCommonName) matchedName = name;
    matchesCommonName ||= name === species.commonName && rank !== MATCH_RANKS.substring;
  }
  return matchedName === null ? null : { species, matchedName, rank: bestRank };
}

function findLiteralMatches(query: SearchKey): SpeciesMatch[] {
  return loadSearchIndex()
    .filter(entry => query.words.every(word => entry.allText.includes(word)))
    .flatMap(entry => findBestMatch(entry, query, rankLiteralMatch) ?? []);
}

function findTypoMatches(query: SearchKey, excludedSpecies: Set<Species>): SpeciesMatch[] {
  const isCandidate = createTypoFilter(query);
  if (!isCandidate) return [];
  const rankMatch: RankMatch = name => (isCandidate(name.text) ? rankTypoMatch(name, query) : null);
  return loadSearchIndex()
    .filter(entry => isCandidate(entry.allText) && !excludedSpecies.has(entry.species))
    .flatMap(entry => findBestMatch(entry, query, rankMatch) ?? []);
}

function isCommonNameMatch({ species, matchedName }: SpeciesMatch): boolean {
  return matchedName === species.commonName;
}

function compareMatches(first: SpeciesMatch, second: SpeciesMatch): number {
  return (
    first.rank - second.rank || Number(isCommonNameMatch(second)) - Number(isCommonNameMatch(first))
  );
}

/**
 * The species with a name that matches `text`, best first. A typo is assumed only if no word of
 * any name starts with `text`.
 */
export function searchSpecies(text: string): SpeciesMatch[] {
  if (text.length > MAX_SEARCH_LENGTH) return [];
  const query = createSearchKey(text);
  if (query.text === '') return [];
  const matches = findLiteralMatches(query);
  if (!matches.some(match => match.rank <= MATCH_RANKS.wordPrefix)) {
    matches.push(...findTypoMatches(query, new Set(matches.map(match => match.species))));
  }
  return matches.sort(compareMatches);
}
