import { getDailyRangeM, getHeightAt } from '../tideCurve';
import { HOUR_MS } from '../time';

function createFlatCurve(overrides) {
  const heightsM = Array.from({ length: 49 }, (_, hour) => overrides[hour] ?? 2);
  return { start: 0, stepMs: HOUR_MS, heightsM };
}

test('a height between two samples is interpolated', () => {
  expect(getHeightAt(createFlatCurve({ 1: 4 }), HOUR_MS / 4)).toBe(2.5);
});

test('a time outside the curve has no height', () => {
  expect(getHeightAt(createFlatCurve({}), -1)).toBeNull();
});

test('the daily range ignores water more than 12.5 hours from noon', () => {
  const curve = createFlatCurve({ 11: 9, 12: 4, 36: 1, 37: -9 });
  expect(getDailyRangeM(curve, 24 * HOUR_MS)).toBe(3);
});

test('a day that the curve covers in part has no range', () => {
  expect(getDailyRangeM(createFlatCurve({}), 12 * HOUR_MS)).toBeNull();
});
