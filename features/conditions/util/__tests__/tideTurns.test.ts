import { HOUR_MS } from '~/lib/time';
import { selectSignificantTurns } from '../tideTurns';

const DAY_RANGE_M = 4;

function selectTurnHours(...events) {
  const turns = events.map(([type, hour, heightM]) => ({ type, time: hour * HOUR_MS, heightM }));
  return selectSignificantTurns(turns, () => DAY_RANGE_M).map(turn => turn.time / HOUR_MS);
}

test('ordinary turns are all kept', () => {
  expect(selectTurnHours(['LW', 0, 1], ['HW', 6, 5], ['LW', 12, 1])).toEqual([0, 6, 12]);
});

test('two high waters in a row are both kept, with no low water invented', () => {
  expect(selectTurnHours(['HW', 10, 4.4], ['HW', 12, 4.3], ['LW', 17, 0.8])).toEqual([10, 12, 17]);
});

test('a reversal under 10% of the range is not a turn', () => {
  expect(selectTurnHours(['HW', 6, 4.8], ['LW', 8, 4.41], ['HW', 10, 5])).toEqual([6, 10]);
});

test('a stand partway through the flood is not a high water', () => {
  expect(selectTurnHours(['LW', 0, 1], ['HW', 2, 2.5], ['LW', 4, 2.4], ['HW', 7, 5])).toEqual([
    0, 7,
  ]);
});

test('a reversal over 10% of the range is a turn', () => {
  expect(selectTurnHours(['HW', 6, 4.8], ['LW', 8, 4.39], ['HW', 10, 5])).toEqual([6, 8, 10]);
});

test('a full fall in under two hours keeps its low water', () => {
  expect(selectTurnHours(['HW', 6, 5], ['LW', 7.9, 1], ['HW', 19, 4.8])).toEqual([6, 7.9, 19]);
});
