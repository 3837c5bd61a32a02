import { findMarineForecast } from '../marineForecasts';

it.each([
  ['GB', 'Met Office'],
  ['IE', 'Met Éireann'],
  ['PR', 'National Weather Service'],
  ['SO', 'World Meteorological Organization'],
  [undefined, 'World Meteorological Organization'],
])('points country %s to %s', (country, expectedIssuer) => {
  expect(findMarineForecast(country).issuer).toBe(expectedIssuer);
});
