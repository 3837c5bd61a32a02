import { toIsoInstant } from '~/lib/time';
import { createTestWindow } from '~/test/fishingWindows';
import { listMatchIntervals } from '../util/listMatchIntervals';
import { planFirstDay } from './support';

function listMatchTimes(...windowTimes) {
  const match = planFirstDay({ windows: windowTimes.map(times => createTestWindow(...times)) });
  return listMatchIntervals(match).map(({ start, end }) =>
    [start, end].map(time => toIsoInstant(time).slice(11, 16)),
  );
}

test('a match is clipped to a window that starts and ends within an hour', () => {
  expect(listMatchTimes(['22:30', '02:30'])).toEqual([['22:30', '02:30']]);
});

test('overlapping windows give one interval', () => {
  expect(listMatchTimes(['08:00', '10:00'], ['06:15', '09:00'])).toEqual([['06:15', '10:00']]);
});
