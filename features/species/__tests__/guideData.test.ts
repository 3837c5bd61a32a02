import { readdirSync } from 'node:fs';
import { readProfileFiles, readSeasonFiles } from '~/data/guide';
import vocabulary from '~/data/guide/vocabulary.json';
import { listAreas } from '~/features/coverage/api/areas';
import { getSpecies, listSpecies } from '../api/profiles';
import { countAreaSpecies, listAreaSeasons } from '../api/seasons';
import { BODY_FORMS } from '../model/bodyForm';
import { LANGUAGES } from '../model/language';
import { zoneSeasonsSchema } from '../model/season';
import { profileSchema } from '../model/species';
import releasedSpeciesIds from './releasedSpeciesIds.json';

const allSpecies = listSpecies();
const areas = listAreas();
const seasonEntries = Object.entries(readSeasonFiles()).flatMap(([zone, seasons]) =>
  Object.entries(seasons).map(([speciesId, entry]) => ({ zone, speciesId, ...entry })),
);

function listFileStems(directory) {
  return new Set(readdirSync(`data/guide/${directory}`).map(file => file.replace('.json', '')));
}

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('profiles', () => {
  test.each(Object.entries(readProfileFiles()))('%s.json matches the schema', (_, profiles) => {
    expect(profileSchema.array().safeParse(profiles).error).toBeUndefined();
  });

  test('every file is a body form', () => {
    expect(listFileStems('species')).toEqual(new Set(BODY_FORMS));
  });

  test('there are at least 650', () => {
    expect(allSpecies.length).toBeGreaterThanOrEqual(650);
  });

  test.each(['id', 'scientificName', 'commonName', 'gear'])('no two share a %s', field => {
    expect(findDuplicates(allSpecies.map(species => species[field]))).toEqual([]);
  });

  test.each(['methods', 'baits'])('%s are those of vocabulary.json', field => {
    expect(new Set(allSpecies.flatMap(species => species[field]))).toEqual(
      new Set(vocabulary[field]),
    );
  });

  test('every id that a release could have starred still exists', () => {
    expect(releasedSpeciesIds.filter(speciesId => !getSpecies(speciesId))).toEqual([]);
  });

  test('every id is recorded in releasedSpeciesIds.json', () => {
    expect(
      allSpecies.map(species => species.id).filter(id => !releasedSpeciesIds.includes(id)),
    ).toEqual([]);
  });

  test('every species is listed in an area', () => {
    expect(allSpecies.filter(species => listAreaSeasons(species, areas).length === 0)).toEqual([]);
  });

  test('no gear advice calls anything safe or goes by the moon', () => {
    expect(allSpecies.filter(species => /\bsafe|\bmoon/i.test(species.gear))).toEqual([]);
  });
});

describe('seasons', () => {
  test.each(Object.entries(readSeasonFiles()))('%s.json matches the schema', (_, seasons) => {
    expect(zoneSeasonsSchema.safeParse(seasons).error).toBeUndefined();
  });

  test('every file is the zone of an area', () => {
    expect(listFileStems('seasons')).toEqual(new Set(areas.map(area => area.zone)));
  });

  test('every entry has a profile', () => {
    expect(seasonEntries.filter(entry => !getSpecies(entry.speciesId))).toEqual([]);
  });

  test('every override names an area of its own zone', () => {
    const zoneByAreaCode = new Map(areas.map(area => [area.code, area.zone]));
    const invalidEntries = seasonEntries.filter(entry =>
      Object.keys(entry.areas ?? {}).some(code => zoneByAreaCode.get(code) !== entry.zone),
    );
    expect(invalidEntries).toEqual([]);
  });

  test('every englishName is a searchable name of its species', () => {
    const invalidEntries = seasonEntries.filter(
      ({ speciesId, englishName }) =>
        englishName && !getSpecies(speciesId).names.en?.includes(englishName),
    );
    expect(invalidEntries).toEqual([]);
  });

  test('every area has at least 15 species', () => {
    expect(areas.filter(area => countAreaSpecies(area) < 15)).toEqual([]);
  });

  test('every language of an area is a language of the guide', () => {
    expect(areas.filter(area => area.language && !LANGUAGES.includes(area.language))).toEqual([]);
  });
});
