import { getSpecies } from '../api/profiles';
import type { Species } from '../model/species';
import { targetSpeciesStore } from '../store/targetSpeciesStore';

/** The species whose prime time the timeline marks. With none picked, the guide is not loaded. */
export function useTargetSpecies(): Species | null {
  const speciesId = targetSpeciesStore.useValue(value => value.speciesId);
  return speciesId === null ? null : getSpecies(speciesId);
}
