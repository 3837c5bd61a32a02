import { HOUR_MS } from '~/lib/time';
import { createSunAltitudeCurve, describePolarDay, getHourLight, listLightPeriods } from '../light';

/** Times are in hours since midnight. */
function createSky({ maxSunAltitudeDeg = 16, minSunAltitudeDeg = -61, ...hours }) {
  const toTime = name => (name in hours ? hours[name] * HOUR_MS : null);
  return {
    civilDawn: toTime('civilDawn'),
    sunrise: toTime('sunrise'),
    sunset: toTime('sunset'),
    civilDusk: toTime('civilDusk'),
    solarNoon: 12 * HOUR_MS,
    maxSunAltitudeDeg,
    minSunAltitudeDeg,
  };
}

function listHoursWith(light, sky) {
  const periods = listLightPeriods(sky);
  return [...Array(24).keys()].filter(
    hour => getHourLight({ start: hour * HOUR_MS, end: (hour + 1) * HOUR_MS }, periods)[light],
  );
}

const winterDay = createSky({ civilDawn: 7.4, sunrise: 8.2, sunset: 16.3, civilDusk: 17.1 });
const whiteNight = createSky({
  sunrise: 2.5,
  sunset: 21.5,
  maxSunAltitudeDeg: 50,
  minSunAltitudeDeg: -3,
});
const midnightSun = createSky({ maxSunAltitudeDeg: 44, minSunAltitudeDeg: 3 });
const twilightOnly = createSky({
  civilDawn: 9.5,
  civilDusk: 14.4,
  maxSunAltitudeDeg: -3,
  minSunAltitudeDeg: -44,
});
const polarNight = createSky({ maxSunAltitudeDeg: -12, minSunAltitudeDeg: -35 });

test('dawn is every hour that overlaps 30 minutes before civil dawn to 60 after sunrise', () => {
  expect(listHoursWith('dawn', winterDay)).toEqual([6, 7, 8, 9]);
});

test('dusk is every hour that overlaps 60 minutes before sunset to 30 after civil dusk', () => {
  expect(listHoursWith('dusk', winterDay)).toEqual([15, 16, 17]);
});

test.each([
  ['dawn', 6.5, 9],
  ['dusk', 15, 17.5],
])('with twilight from 7 to 8 and from 16 to 17, %s runs from %d to %d', (kind, start, end) => {
  const sky = createSky({ civilDawn: 7, sunrise: 8, sunset: 16, civilDusk: 17 });
  expect(listLightPeriods(sky)).toContainEqual({
    kind,
    start: start * HOUR_MS,
    end: end * HOUR_MS,
  });
});

test('daylight goes by the middle of the hour', () => {
  expect(listHoursWith('daylight', winterDay)).toEqual([8, 9, 10, 11, 12, 13, 14, 15]);
});

test('dark is every hour whose middle is outside civil twilight', () => {
  expect(listHoursWith('dark', winterDay)).toEqual([
    0, 1, 2, 3, 4, 5, 6, 17, 18, 19, 20, 21, 22, 23,
  ]);
});

test('with no civil dawn, dawn is 60 minutes either side of sunrise', () => {
  expect(listHoursWith('dawn', whiteNight)).toEqual([1, 2, 3]);
});

test('a night with no civil dusk is never dark', () => {
  expect(listHoursWith('dark', whiteNight)).toEqual([]);
});

test('with no sunrise, dawn is the first half of the twilight', () => {
  expect(listHoursWith('dawn', twilightOnly)).toEqual([9, 10, 11]);
});

test.each([
  ['midnight sun', 'daylight', 24, midnightSun],
  ['midnight sun', 'dusk', 0, midnightSun],
  ['twilight only', 'daylight', 0, twilightOnly],
  ['polar night', 'dark', 24, polarNight],
  ['polar night', 'dawn', 0, polarNight],
])('a day of %s has %s in %i hours', (_name, light, expectedCount, sky) => {
  expect(listHoursWith(light, sky)).toHaveLength(expectedCount);
});

test.each([
  ['Midnight sun', midnightSun],
  ['Twilight only', twilightOnly],
  ['Polar night', polarNight],
])('describePolarDay recognises %p', (expectedText, sky) => {
  expect(describePolarDay(sky)).toBe(expectedText);
});

test.each([
  [12, 38.5],
  [18, 0],
  [24, -38.5],
])('at an equinox at 51.5° north, the sun at hour %i is at %d degrees', (hour, expectedDeg) => {
  const equinox = createSky({ maxSunAltitudeDeg: 38.5, minSunAltitudeDeg: -38.5 });
  expect(createSunAltitudeCurve(equinox)(hour * HOUR_MS)).toBeCloseTo(expectedDeg);
});
