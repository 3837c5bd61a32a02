import fc from 'fast-check';
import { listSpecies } from '../api/profiles';
import { searchSpecies } from '../api/searchSpecies';
import { listOtherNames } from '../util/names';

function findCommonNames(query) {
  return searchSpecies(query).map(match => match.species.commonName);
}

test.each([
  ['lubina', 'European sea bass'],
  ['  LUBINA ', 'European sea bass'],
  ['“lubina”?', 'European sea bass'],
  ['lubnia', 'European sea bass'],
  ['seabass', 'European sea bass'],
  ['bass, european', 'European sea bass'],
  ['D. labrax', 'European sea bass'],
  ['ΛΑΒΡΑΚΙ', 'European sea bass'],
  ['thorskur', 'Atlantic cod'],
  ['makerel', 'Atlantic mackerel'],
  ['hailbut', 'Atlantic halibut'],
  ['ling', 'Common ling'],
  ['スズキ', 'Japanese seabass'],
  ['すずき', 'Japanese seabass'],
  ['hapuku', 'Hāpuku'],
])('%p lists %s first', (query, expected) => {
  expect(findCommonNames(query)[0]).toBe(expected);
});

test('a name that means several fish finds them all', () => {
  expect(findCommonNames('shad')).toEqual(expect.arrayContaining(['Bluefish', 'American shad']));
});

test('a query matches inside a word', () => {
  expect(findCommonNames('robin')).toContain('Striped searobin');
});

test('a query does not match across the middle of two words', () => {
  expect(findCommonNames('ticcod')).not.toContain('Atlantic cod');
});

test('a correctly spelled word is not read as a typo: "hake" is not "haku"', () => {
  expect(findCommonNames('hake')).not.toContain('Yellowtail kingfish');
});

test('the match carries the local name that matched', () => {
  expect(searchSpecies('lubina')[0].matchedName).toBe('lubina');
});

test('the match carries the common name if that matches too', () => {
  expect(searchSpecies('cod')[0].matchedName).toBe('Atlantic cod');
});

test.each(['', ' - ', 'zzzzzz', '.*', 'bass '.repeat(10_000)])('query %# finds nothing', query => {
  expect(searchSpecies(query)).toEqual([]);
});

describe('properties', () => {
  const anySpecies = fc.constantFrom(...listSpecies());
  const parameters = { seed: 7, numRuns: 200 };

  test('every name of a species finds it', () => {
    const property = fc.property(anySpecies, species => {
      for (const name of [species.commonName, ...listOtherNames(species)]) {
        expect(findCommonNames(name)).toContain(species.commonName);
      }
    });
    fc.assert(property, parameters);
  });

  test.each([
    ['dropped', (head, tail) => head + tail.slice(1)],
    ['added', (head, tail) => `${head}q${tail}`],
    ['replaced', (head, tail) => `${head}q${tail.slice(1)}`],
    ['transposed', (head, tail) => head + tail.charAt(1) + tail.charAt(0) + tail.slice(2)],
  ])('a scientific name with a letter %s finds its species', (_, applyTypo) => {
    const property = fc.property(anySpecies, fc.nat(), ({ scientificName, commonName }, seed) => {
      const index = seed % scientificName.length;
      const query = applyTypo(scientificName.slice(0, index), scientificName.slice(index));
      expect(findCommonNames(query)).toContain(commonName);
    });
    fc.assert(property, parameters);
  });
});
