import { isPlaceName } from '../isPlaceName';

it.each(['Penarth', 'Pier 39', 'West', '東京', 'मुंबई'])('sends %j to the place search', text => {
  expect(isPlaceName(text)).toBe(true);
});

it.each(['', '51.5, -3', 'N51 30 W3', 'Lat 51.53 Lon', 'lat 51 lon 3', 'https://goo.gl/a'])(
  'keeps %j on the phone',
  text => {
    expect(isPlaceName(text)).toBe(false);
  },
);
