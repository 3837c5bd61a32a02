import { HOUR_MS } from '~/lib/time';
import { meetsWish } from '../meetsWish';

const HIGH_WATER = { type: 'HW', time: 10.1 * HOUR_MS, heightM: 5 };

function createHour(startHour, tide = {}) {
  return {
    start: startHour * HOUR_MS,
    end: (startHour + 1) * HOUR_MS,
    light: { dawn: true, dusk: false, daylight: true, dark: false },
    tide: tide && {
      direction: 'flood',
      isSlack: false,
      size: 'springs',
      nearbyTurns: [HIGH_WATER],
      ...tide,
    },
  };
}

function listHoursAround(turnType, hoursBefore, hoursAfter) {
  const wish = { tide: { kind: 'aroundTurn', turnType, hoursBefore, hoursAfter } };
  return [...Array(24).keys()].filter(hour => meetsWish(createHour(hour), wish));
}

test.each([
  [{}, true],
  [{ lights: ['dusk', 'dawn'] }, true],
  [{ lights: ['dark'] }, false],
  [{ tideSize: 'springs' }, true],
  [{ tideSize: 'neaps' }, false],
  [{ tide: { kind: 'state', state: 'flood' } }, true],
  [{ tide: { kind: 'state', state: 'ebb' } }, false],
  [{ tide: { kind: 'state', state: 'slack' } }, false],
  [{ lights: ['dawn'], tideSize: 'neaps' }, false],
])('a spring flood at dawn against %j is %p', (wish, expected) => {
  expect(meetsWish(createHour(7), wish)).toBe(expected);
});

test('a span around a turn takes the hours whose middle is in it', () => {
  expect(listHoursAround('HW', 2, 1)).toEqual([8, 9, 10]);
});

test('an empty span still takes the hour that holds the turn', () => {
  expect(listHoursAround('HW', 0, 0)).toEqual([10]);
});

test('a span around low water ignores high water', () => {
  expect(listHoursAround('LW', 2, 2)).toEqual([]);
});

test('an hour with no tide data meets no tide wish', () => {
  expect(meetsWish(createHour(7, null), { tide: { kind: 'state', state: 'flood' } })).toBe(false);
});
