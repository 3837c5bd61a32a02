import { HOUR_MS, parseIsoDate, toIsoDate, toIsoInstant } from '../time';
import {
  createTimeZone,
  getDayStart,
  getLocalDay,
  getMinuteOfDay,
  listClockHours,
} from '../timeZone';

function createZone(...offsets) {
  return createTimeZone({
    name: 'Test/Zone',
    offsets: offsets.map(([from, minutes]) => ({ from, minutes })),
  });
}

const london = createZone(
  ['2027-01-01T00:00:00Z', 0],
  ['2027-03-28T01:00:00Z', 60],
  ['2027-10-31T01:00:00Z', 0],
);

test.each([
  ['2027-03-27', 24],
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('%s has %i clock hours in London', (date, expectedCount) => {
  expect(listClockHours(london, parseIsoDate(date))).toHaveLength(expectedCount);
});

test('a time after a clock change uses the new offset', () => {
  expect(getMinuteOfDay(london, Date.parse('2027-03-28T09:40Z'))).toBe(10 * 60 + 40);
});

test('an early UTC time falls on the previous day west of Greenwich', () => {
  const sanFrancisco = createZone(['2027-07-01T00:00:00Z', -420]);
  expect(toIsoDate(getLocalDay(sanFrancisco, Date.parse('2027-07-10T02:30Z')))).toBe('2027-07-09');
});

test('a day in a half-hour zone starts on the UTC half hour', () => {
  const adelaide = createZone(['2027-01-01T00:00:00Z', 630]);
  expect(toIsoInstant(getDayStart(adelaide, parseIsoDate('2027-01-09')))).toBe(
    '2027-01-08T13:30:00.000Z',
  );
});

test('a day whose midnight is skipped starts at the transition', () => {
  const santiago = createZone(['2027-08-01T00:00:00Z', -240], ['2027-09-05T04:00:00Z', -180]);
  expect(toIsoInstant(getDayStart(santiago, parseIsoDate('2027-09-05')))).toBe(
    '2027-09-05T04:00:00.000Z',
  );
});

test('a 30-minute clock change shortens one hour and keeps the rest aligned', () => {
  const lordHowe = createZone(['2027-09-01T00:00:00Z', 630], ['2027-10-02T15:30:00Z', 660]);
  const durations = listClockHours(lordHowe, parseIsoDate('2027-10-03')).map(
    hour => (hour.end - hour.start) / HOUR_MS,
  );
  expect(durations).toEqual([1, 1, 0.5, ...Array(21).fill(1)]);
});

test('overlapping offset lists merge into one list of transitions', () => {
  const merged = createZone(
    ['2027-03-01T00:00:00Z', 0],
    ['2027-03-28T01:00:00Z', 60],
    ['2027-01-01T00:00:00Z', 0],
  );
  expect(merged.transitions).toEqual([
    { time: Date.parse('2027-03-28T01:00Z'), offsetMs: HOUR_MS },
  ]);
});
