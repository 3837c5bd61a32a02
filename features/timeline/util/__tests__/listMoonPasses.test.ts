import { HOUR_MS } from '~/lib/time';
import { listMoonPasses } from '../listMoonPasses';

const UTC = { name: 'UTC', initialOffsetMs: 0, transitions: [] };

/** Each day is `[isMoonUpAtStart, moonrise, moonset]`, in hours since the first midnight. */
function listPassHours(...days) {
  const toTime = hour => (hour === null ? null : hour * HOUR_MS);
  const skyDays = days.map(([isMoonUpAtStart, rise, set], day) => ({
    day,
    isMoonUpAtStart,
    moonrise: toTime(rise),
    moonset: toTime(set),
  }));
  return listMoonPasses(skyDays, UTC).map(({ start, end }) => [start / HOUR_MS, end / HOUR_MS]);
}

test('a pass continues into a day that has no moonrise', () => {
  expect(listPassHours([false, 23.5, null], [true, null, 35])).toEqual([[23.5, 35]]);
});

test('a moon that sets and rises again on one day makes two passes', () => {
  expect(listPassHours([true, 18, 7])).toEqual([
    [0, 7],
    [18, 24],
  ]);
});

test('a moon that stays up for days makes one pass', () => {
  expect(listPassHours([false, 10, null], [true, null, null], [true, null, 60])).toEqual([
    [10, 60],
  ]);
});

test('a moon that never rises makes no pass', () => {
  expect(listPassHours([false, null, null])).toEqual([]);
});
