import { annotateMeasures } from '../util/measures';

const GEAR = 'A 9 ft rod, 20 lb braid and 60–150 g jigs in 15–45 m.';

test.each([
  ['metric', 'A 9 ft (2.7 m) rod, 20 lb (9.1 kg) braid and 60–150 g jigs in 15–45 m.'],
  ['imperial', 'A 9 ft rod, 20 lb braid and 60–150 g (2.1–5.3 oz) jigs in 15–45 m (49–150 ft).'],
])('gear advice gains %s equivalents', (units, expected) => {
  expect(annotateMeasures(GEAR, units)).toBe(expected);
});

test('hook, sinker and jig sizes are not measures', () => {
  const gear = 'Size 4 in estuaries, a 3/0 medium wire hook, a 25 gō sinker or a 3.5 glow jig.';
  expect(annotateMeasures(gear, 'imperial')).toBe(gear);
});
