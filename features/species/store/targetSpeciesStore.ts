import { z } from 'zod';
import { createValueStore } from '~/lib/persistence';

export const targetSpeciesStore = createValueStore({
  name: 'target-species',
  version: 1,
  rowSchema: z.object({ speciesId: z.string().nullable().default(null) }),
});

export const targetSpeciesTable = targetSpeciesStore.table;

/** Picks the species whose prime time the timeline marks; `null` picks none. */
export function setTargetSpecies(speciesId: string | null): Promise<void> {
  return targetSpeciesStore.editValue({ speciesId });
}
