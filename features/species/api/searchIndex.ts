import { createLazyGetter } from '~/lib/createLazyGetter';
import type { Species } from '../model/species';
import { createSearchKey, type SearchKey } from '../util/matchName';
import { listOtherNames } from '../util/names';
import { listSpecies } from './profiles';
import { countZonesBySpecies } from './seasons';

export interface SearchEntry {
  species: Species;
  /** The common name comes first. */
  names: { name: string; key: SearchKey }[];
  /** Every key's text in one string, which rules out most species with a single scan. */
  allText: string;
}

function createSearchEntry(species: Species): SearchEntry {
  const names = [species.commonName, species.scientificName, ...listOtherNames(species)].map(
    name => ({ name, key: createSearchKey(name) }),
  );
  return { species, names, allText: names.map(({ key }) => key.text).join(' ') };
}

/** Widespread species come first, which orders the results that match equally well. */
export const loadSearchIndex = createLazyGetter((): readonly SearchEntry[] => {
  const zoneCounts = countZonesBySpecies();
  return [...listSpecies()]
    .sort((first, second) => (zoneCounts.get(second.id) ?? 0) - (zoneCounts.get(first.id) ?? 0))
    .map(createSearchEntry);
});
