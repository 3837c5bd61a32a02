import { getAngleBetween, getBearingDeg, getDistanceKm, toCompassPoint } from '../geo';

test('one degree of latitude is 111.2 km', () => {
  expect(getDistanceKm({ lat: 50, lon: 0 }, { lat: 51, lon: 0 })).toBeCloseTo(111.2, 1);
});

test('distance takes the short way across the antimeridian', () => {
  expect(getDistanceKm({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111.2, 1);
});

test.each([
  [{ lat: 1, lon: 0 }, 0],
  [{ lat: 0, lon: 1 }, 90],
  [{ lat: -1, lon: 0 }, 180],
  [{ lat: 0, lon: -1 }, 270],
])('the bearing from the origin to %o is %i', (destination, expectedDeg) => {
  expect(getBearingDeg({ lat: 0, lon: 0 }, destination)).toBeCloseTo(expectedDeg);
});

test('the angle between two directions wraps at north', () => {
  expect(getAngleBetween(350, 10)).toBe(20);
});

test.each([
  [0, 'N'],
  [22, 'N'],
  [23, 'NE'],
  [270, 'W'],
  [338, 'N'],
  [360, 'N'],
])('%i degrees is %s', (degrees, expectedPoint) => {
  expect(toCompassPoint(degrees)).toBe(expectedPoint);
});
