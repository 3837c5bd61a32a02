import { searchGazetteer } from '../searchGazetteer';

async function listLabels(text) {
  return (await searchGazetteer(text)).map(({ name, region }) => `${name}, ${region}`);
}

test.each([
  ['a prefix', 'Penar', 'Penarth, Wales'],
  ['no accents', 'tromso', 'Tromsø, Troms og Finnmark'],
  ['a substitution', 'Pensance', 'Penzance, England'],
  ['a wrong first letter', 'Benzance', 'Penzance, England'],
  ['a deletion', 'Brigton', 'Brighton, England'],
  ['an insertion', 'Monntauk', 'Montauk, New York'],
  ['a transposition', 'Ryhl', 'Rhyl, Wales'],
  ['"Saint" for "St"', 'Saint Ives', 'St Ives, England'],
  ['an English name', 'Gothenburg', 'Göteborg, Västra Götaland'],
  ['another script', '東京', 'Tokyo, Tokyo'],
  ['a later word', 'Isaac', 'Port Isaac, England'],
  ['a state after a comma', 'Newport, Oregon', 'Newport, Oregon'],
  ['a county', 'newport pembrokeshire', 'Newport, Wales'],
  ['a state code', 'Newport RI', 'Newport, Rhode Island'],
  ["a state's initials", 'Newport NSW', 'Newport, New South Wales'],
  ['a country', 'Boston, UK', 'Boston, England'],
  ['a state and a country', 'Portland TX USA', 'Portland, Texas'],
  ['a pier with a tide station', 'Hastings Pier', 'Hastings Pier, England'],
  ['an inlet with a tide station', 'manasquan inlet', 'Manasquan Inlet, New Jersey'],
  ['an unknown landmark in a known town', 'Penarth Pier', 'Penarth, Wales'],
])('understands %s: "%s"', async (_, text, expected) => {
  expect((await listLabels(text))[0]).toBe(expected);
});

test('ranks a coastal town above a larger inland namesake', async () => {
  const labels = await listLabels('Portland');
  expect(labels[0]).toBe('Portland, Maine');
  expect(labels).toContain('Portland, Oregon');
});

test('ranks an inland city above coastal names that only start with it', async () => {
  expect((await searchGazetteer('Paris'))[0]).toMatchObject({ name: 'Paris', country: 'France' });
});

test('tells namesakes in one state apart by county', async () => {
  expect((await listLabels('Newport, Wales')).slice(0, 2)).toEqual([
    'Newport, Newport, Wales',
    'Newport, Pembrokeshire, Wales',
  ]);
});

test('lists a town and its tide station once', async () => {
  expect(await listLabels('Penarth')).toEqual(['Penarth, Wales']);
});

test('lists ten places at most', async () => {
  expect(await searchGazetteer('San')).toHaveLength(10);
});

test.each(['qqqqzzzz', ',', '...'])('finds nothing for "%s"', async text => {
  expect(await searchGazetteer(text)).toEqual([]);
});
