import { getArea, listAreas } from '~/features/coverage/api/areas';
import { getSpecies } from '../api/profiles';
import { getSeason } from '../api/seasons';
import { listMonthsInSeason } from '../util/calendar';
import { describeSeason, formatMonthRuns } from '../util/formatMonths';
import { getMonthInArea } from '../util/getMonth';

const cod = getSpecies('gadus-morhua');

test("an area's calendar overrides its zone's", () => {
  expect(getSeason(cod, getArea('gb-bristol')).months).not.toBe(
    getSeason(cod, getArea('gb-channel')).months,
  );
});

test('a null override removes a species from one area of its zone', () => {
  expect(getSeason(cod, getArea('je'))).toBeNull();
});

test.each([
  ['za-east', 'shad'],
  ['au-wa-south', 'tailor'],
  ['es-cadiz', 'anjova'],
  ['us-southern-new-england', undefined],
])('the local name of bluefish in %s is %p', (areaCode, expected) => {
  expect(getSeason(getSpecies('pomatomus-saltatrix'), getArea(areaCode)).localName).toBe(expected);
});

test('best months are also in season', () => {
  expect(listMonthsInSeason({ months: 'Xo.........o' })).toEqual([1, 2, 12]);
});

test.each([
  [[5, 6, 7], 'May–Jul'],
  [[1, 2, 4, 11, 12], 'Apr, Nov–Feb'],
  [[1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12], 'all year'],
])('formatMonthRuns(%j) is %p', (months, expected) => {
  expect(formatMonthRuns(months)).toBe(expected);
});

test.each([
  [false, 'Out of season in January'],
  [true, 'Out of season in January. Season: Apr–Aug. Best: May–Jun'],
])('describeSeason with hasAllMonths %p is %p', (hasAllMonths, expected) => {
  expect(describeSeason({ months: '...oXXoo....' }, 1, hasAllMonths)).toBe(expected);
});

test.each([
  ['au-nsw', 2],
  ['gb-bristol', 1],
])('at 13:30 UTC on 31 January, the month in %s is %d', (areaCode, expected) => {
  expect(getMonthInArea(getArea(areaCode), Date.parse('2027-01-31T13:30Z'))).toBe(expected);
});

test('every area has a valid time zone', () => {
  const months = listAreas().map(area => getMonthInArea(area, Date.parse('2027-06-15')));
  expect(new Set(months)).toEqual(new Set([6]));
});
