import { readCoastFile } from '~/data/coverage';
import { listAreas } from '../api/areas';
import { findArea } from '../api/findArea';

test.each([
  ['Newlyn', 50.1, -5.54, 'gb-southwest'],
  ['Cádiz', 36.53, -6.3, 'es-cadiz'],
  ['Chatham, Cape Cod', 41.67, -69.95, 'us-southern-new-england'],
  ['Durban', -29.87, 31.06, 'za-east'],
  ['Osaka', 34.64, 135.41, 'jp-west'],
  ['Fremantle', -32.05, 115.73, 'au-wa-south'],
  ['100 km off the Isles of Scilly', 49.3, -7.4, 'gb-southwest'],
  ['the Norwegian Sea, at the latitude of Chukotka', 67, 10.5, 'no-north'],
  ['Helsingør, 5 km from Sweden', 56.04, 12.62, 'dk-inner'],
  ['Helsingborg, 5 km from Denmark', 56.045, 12.69, 'se-west'],
  ['Gibraltar harbour', 36.14, -5.357, 'gi'],
  ['Kyrenia', 35.34, 33.32, 'cy'],
  ['Taveuni, west of the antimeridian', -16.8, 179.99, 'fj'],
  ['Taveuni, east of the antimeridian', -16.8, -179.95, 'fj'],
  ['the sea south of Crete, a latitude band away from it', 34.2, 26, 'gr-aegean'],
])('%s (%d, %d) is in %s', (_, lat, lon, expected) => {
  expect(findArea({ lat, lon })?.code).toBe(expected);
});

test.each([
  ['Sarandë, across the strait from Corfu', 39.87, 20],
  ['Mumbai', 18.9, 72.8],
  ['the Galápagos, far from their covered mainland', -0.75, -90.3],
  ['Birmingham, 100 km inland', 52.48, -1.9],
  ['Chicago, on a lake', 41.88, -87.6],
  ['the mid-Atlantic', 40, -40],
  ['the North Pole', 90, 0],
  ['the South Pole', -90, 180],
])('%s has no area', (_, lat, lon) => {
  expect(findArea({ lat, lon })).toBeNull();
});

test('coast.json has points for exactly the areas of areas.json', () => {
  const { areaCodes } = readCoastFile();
  expect(new Set(areaCodes)).toEqual(new Set([null, ...listAreas().map(area => area.code)]));
});
