import { resolveLocalSpan } from '../localSpan';

function getZone(lat, lon, from = '2027-01-08', days = 1) {
  return resolveLocalSpan({ lat, lon, from, days }, 0).zone;
}

test.each([
  ['Vila Real, west of the Guadiana', 37.19, -7.415, 'Europe/Lisbon', 'PT'],
  ['Isla Canela, nearest to a Portuguese town', 37.175, -7.375, 'Europe/Madrid', 'ES'],
  ['Caminha, nearest to a Spanish town', 41.87, -8.85, 'Europe/Lisbon', 'PT'],
  ['A Guarda, north of the Minho', 41.9, -8.875, 'Europe/Madrid', 'ES'],
  ['Port St. Joe', 29.81, -85.31, 'America/New_York', 'US'],
  ['Mexico Beach', 29.94, -85.42, 'America/Chicago', 'US'],
  ['Coolangatta', -28.165, 153.535, 'Australia/Brisbane', 'AU'],
  ['Tweed Heads', -28.18, 153.55, 'Australia/Sydney', 'AU'],
  ['Lord Howe Island', -31.55, 159.08, 'Australia/Lord_Howe', 'AU'],
  ['40 km south of the Lizard', 49.6, -5.2, 'Europe/London', 'GB'],
  ['55 km off Tampa Bay', 27.7, -83.4, 'America/New_York', 'US'],
  ['55 km off Sydney', -33.9, 151.9, 'Australia/Sydney', 'AU'],
  ['Fiji at 180° east', -16.8, 180, 'Pacific/Fiji', 'FJ'],
  ['Fiji at 180° west', -16.8, -180, 'Pacific/Fiji', 'FJ'],
])('%s (%d, %d) is in %s', (_, lat, lon, name, country) => {
  expect(getZone(lat, lon)).toMatchObject({ name, country });
});

test("lists both of a year's clock changes", () => {
  expect(getZone(51.5, -3.2, '2027-01-08', 365).offsets).toEqual([
    { from: '2027-01-06T00:00:00.000Z', minutes: 0 },
    { from: '2027-03-28T01:00:00.000Z', minutes: 60 },
    { from: '2027-10-31T01:00:00.000Z', minutes: 0 },
  ]);
});

test('finds a clock change on the UTC half hour', () => {
  expect(getZone(-34.93, 138.5, '2027-04-04').offsets.at(-1)).toEqual({
    from: '2027-04-03T16:30:00.000Z',
    minutes: 570,
  });
});
