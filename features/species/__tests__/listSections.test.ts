import { getArea } from '~/features/coverage/api/areas';
import { listGuideSections, listPickerSections } from '../api/listSections';

const BASS_ID = 'dicentrarchus-labrax';
const walesInJuly = { area: getArea('gb-bristol'), month: 7, starredIds: new Set([BASS_ID]) };

function listSections(filters, context) {
  return listGuideSections(
    { query: '', tab: 'here', access: [], ...filters },
    { ...walesInJuly, ...context },
  );
}

function listNames(sections) {
  return sections.flatMap(section => section.data.map(item => item.species.commonName));
}

test.each([
  [7, 'At their best'],
  [5, 'In season here'],
  [1, 'Out of season'],
])('in month %d, Welsh mackerel is under %p', (month, expected) => {
  const sections = listSections({}, { month }).filter(section =>
    listNames([section]).includes('Atlantic mackerel'),
  );
  expect(sections.map(section => section.title)).toEqual([expected]);
});

test.each([
  [['shore'], false],
  [['boat'], true],
  [['shore', 'boat'], true],
])('with the filter %j, blue shark is listed: %p', (access, expected) => {
  expect(listNames(listSections({ access })).includes('Blue shark')).toBe(expected);
});

test('without an area, nothing is listed as here', () => {
  expect(listSections({}, { area: null })).toEqual([]);
});

test('My species lists a starred fish away from its own sea', () => {
  expect(listNames(listSections({ tab: 'starred' }, { area: getArea('au-nsw') }))).toEqual([
    'European sea bass',
  ]);
});

test('a search covers every species, whichever tab is chosen', () => {
  expect(listNames(listSections({ tab: 'starred', query: 'barramundi' }))).toContain('Barramundi');
});

test.each([
  ['gb-bristol', 'European whiting'],
  ['jp-west', 'Japanese whiting'],
])('in %s, "whiting" lists %s first', (areaCode, expected) => {
  expect(listNames(listSections({ query: 'whiting' }, { area: getArea(areaCode) }))[0]).toBe(
    expected,
  );
});

test('the picker lists starred fish, then those in season', () => {
  expect(listPickerSections('', walesInJuly).map(section => section.title)).toEqual([
    'My species',
    'At their best',
    'In season here',
    'Out of season',
  ]);
});

test('the picker lists a starred fish once', () => {
  const names = listNames(listPickerSections('', walesInJuly));
  expect(names.lastIndexOf('European sea bass')).toBe(0);
});
