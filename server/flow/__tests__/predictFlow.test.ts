import { MINUTE_MS } from '~/lib/time';
import { checkFlowStation } from '~/scripts/server/sweep/checkFlowStation';
import { flowCatalog } from '~/server/station/flowStations';
import { predictFlow } from '../predictFlow';

// NOAA CO-OPS current predictions (public domain).
test.each([
  ['Deception Pass', 'noaa/PUG1701', 'slack', '2026-06-01T00:04Z', 0],
  ['Deception Pass', 'noaa/PUG1701', 'ebb', '2026-06-01T03:33Z', -5.15],
  ['Deception Pass', 'noaa/PUG1701', 'flood', '2026-06-01T08:32Z', 3.79],
  ['San Juan Channel, in a flood of one hour', 'noaa/PUG1703', 'flood', '2026-06-02T10:56Z', 0.11],
  ['Point Bonita, a subordinate', 'noaa/PCT0236', 'slack', '2026-06-01T02:10Z', 0],
  ['Point Bonita, a subordinate', 'noaa/PCT0236', 'flood', '2026-06-01T04:42Z', 0.51],
  ['Point Bonita, a subordinate', 'noaa/PCT0236', 'slack', '2026-06-01T06:18Z', 0],
  ['Point Bonita, a subordinate', 'noaa/PCT0236', 'ebb', '2026-06-01T10:24Z', -1.78],
])('%s (%s) has its published %s at %s', (_, id, type, isoTime, speedKn) => {
  const time = Date.parse(isoTime);
  const withinOneMinute = { start: time - MINUTE_MS, end: time + MINUTE_MS + 1 };
  const { events, samples } = predictFlow(flowCatalog.findById(id).record, withinOneMinute, [time]);
  expect(events).toMatchObject([{ type }]);
  expect(Math.abs(events[0].speedKn - speedKn)).toBeLessThan(0.02);
  expect(samples[0].speedKn).toBeCloseTo(speedKn, 1);
});

test.each([
  ['a weak stream at New Year', 'noaa/SAB0805'],
  ['reversals of under two hours', 'noaa/BOS1124'],
  ['a peak at New Year', 'noaa/ACT4261'],
  ['offsets that reorder events, and a ratio of 0', 'noaa/PCT4416'],
])('a station with %s holds every invariant over a year', (_, id) => {
  expect(checkFlowStation(flowCatalog.findById(id), 2027)).toEqual([]);
});
