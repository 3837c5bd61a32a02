import { isPlaceName } from '../isPlaceName';

it.each([
  'Penarth',
  'Pier 39',
  'Montauk 11954',
  'CF64 3AU',
  'Cwmffrwd',
  'Penarth+Pier',
  'West',
  '東京',
  'मुंबई',
])('sends %j to the place search', text => {
  expect(isPlaceName(text)).toBe(true);
});

it.each([
  '',
  '51.5, -3',
  'N51 30 W3',
  'Lat 51.53 Lon',
  'lat 51 lon 3',
  'Bass reef 51 30 15 N 3 12 30 W',
  '51 deg 30 min 15 sec N 3 deg 12 min 30 sec',
  'Wreck 513015N 0031230W',
  'GR22+2X Cardiff',
  '9C3RGR22',
  'https://goo.gl/a',
])('keeps %j on the phone', text => {
  expect(isPlaceName(text)).toBe(false);
});
