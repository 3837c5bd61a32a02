import { readAreasFile, readCountriesFile } from '~/data/coverage';
import { getArea, listAreas } from '../api/areas';
import { areaEntrySchema } from '../model/area';
import { countCountries, groupByRegion, searchAreas } from '../util/groupAreas';
import { sortAreasByDistance } from '../util/sortAreasByDistance';

const areas = listAreas();

test('areas.json matches its schema', () => {
  expect(areaEntrySchema.array().safeParse(readAreasFile()).error).toBeUndefined();
});

test('area codes are unique', () => {
  expect(new Set(areas.map(area => area.code)).size).toBe(areas.length);
});

test('countries.json names exactly the countries that have an area', () => {
  expect(new Set(Object.keys(readCountriesFile()))).toEqual(
    new Set(areas.map(area => area.country)),
  );
});

test('at least 80 countries and territories are covered', () => {
  expect(countCountries(areas)).toBeGreaterThanOrEqual(80);
});

test('a country on two seas is listed under both regions', () => {
  expect(groupByRegion(searchAreas(areas, 'spain')).map(group => group.region)).toEqual([
    'Atlantic Europe and islands',
    'Mediterranean and Black Sea',
  ]);
});

test('searchAreas ignores accents and case', () => {
  expect(searchAreas(areas, ' CADIZ ')).toEqual([getArea('es-cadiz')]);
});

test('sortAreasByDistance starts with the origin, then its neighbour', () => {
  const [first, second] = sortAreasByDistance(areas, getArea('je'));
  expect([first.code, second.code]).toEqual(['je', 'gg']);
});
