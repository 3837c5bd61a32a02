import { getEnclosingRegion } from '../mapRegion';

it('centres on a single position', () => {
  const region = getEnclosingRegion([{ lat: 51.5, lon: -3.25 }]);
  expect(region).toEqual({ lat: 51.5, lon: -3.25, latSpan: 0.08, lonSpan: 0.08 });
});

it('takes the short way across the date line', () => {
  const region = getEnclosingRegion([
    { lat: -17, lon: 178 },
    { lat: -17, lon: -172 },
  ]);
  expect(region).toMatchObject({ lon: -177, lonSpan: 14 });
});

it('stops short of the pole', () => {
  const region = getEnclosingRegion([
    { lat: 90, lon: 0 },
    { lat: 10, lon: 0 },
  ]);
  expect(region.lat + region.latSpan / 2).toBe(89);
});
