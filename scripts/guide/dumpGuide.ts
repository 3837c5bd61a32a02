import { listAreas } from '~/features/coverage/api/areas';
import { listSpecies } from '~/features/species/api/profiles';
import { listAreaSeasons } from '~/features/species/api/seasons';
import type { Species } from '~/features/species/model/species';
import { listBestMonths, listMonthsInSeason } from '~/features/species/util/calendar';
import { listOtherNames } from '~/features/species/util/names';

function toSpeciesRow(species: Species) {
  const { id, commonName, scientificName, usualCm, gear, methods, baits, shore, boat } = species;
  return {
    id,
    commonName,
    scientificName,
    otherNames: listOtherNames(species),
    sizeRange: `${usualCm.join('–')} cm`,
    gear,
    methods,
    baits,
    shore,
    boat,
    hazards: species.hazards ?? [],
  };
}

function listSpeciesAreaRows(species: Species) {
  return listAreaSeasons(species, listAreas()).map(({ area, season }) => ({
    speciesId: species.id,
    areaCode: area.code,
    months: listMonthsInSeason(season),
    bestMonths: listBestMonths(season),
    primeTide: season.prime?.tide,
    primeLight: season.prime?.light?.join(', '),
  }));
}

/** The guide as flat tables, with each zone's seasons expanded to its areas. */
export function dumpGuide() {
  return {
    species: listSpecies().map(toSpeciesRow),
    speciesAreas: listSpecies().flatMap(listSpeciesAreaRows),
    areas: listAreas().map(({ code, country, name }) => ({ code, country, name })),
  };
}
