import { classifyShoreWind } from '../wind';

test.each([
  [0, 'onshore'],
  [315, 'onshore'],
  [46, 'cross-shore'],
  [134, 'cross-shore'],
  [135, 'offshore'],
  [180, 'offshore'],
])('on a shore that faces north, wind from %i degrees is %s', (windFromDeg, expected) => {
  expect(classifyShoreWind(windFromDeg, 0)).toBe(expected);
});
