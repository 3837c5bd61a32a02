import { readProfileFiles } from '~/data/guide';
import { createLazyGetter } from '~/lib/createLazyGetter';
import { BODY_FORMS, type BodyForm } from '../model/bodyForm';
import type { Profile, Species } from '../model/species';

/** Every species, by common name. Tests validate the bundled files, so this does not. */
export const listSpecies = createLazyGetter((): readonly Species[] => {
  const profilesByForm = readProfileFiles() as Record<BodyForm, Profile[]>;
  return BODY_FORMS.flatMap(form =>
    profilesByForm[form].map(profile => ({ ...profile, form })),
  ).sort((first, second) => (first.commonName < second.commonName ? -1 : 1));
});

const loadSpeciesById = createLazyGetter(
  () => new Map(listSpecies().map(species => [species.id, species])),
);

export function getSpecies(speciesId: string): Species | null {
  return loadSpeciesById().get(speciesId) ?? null;
}
