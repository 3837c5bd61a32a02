import { toIsoDate } from '~/lib/time';
import { createTestWindow, FRIDAY, SATURDAY } from '~/test/fishingWindows';
import { getWave, planFirstDay, planScenario, toClockHours } from './support';

function listWindowHours(start: string, end: string, date?: string) {
  return toClockHours(planFirstDay({ date, windows: [createTestWindow(start, end)] }).hours);
}

test('only days on which a window starts are planned', () => {
  const windows = [createTestWindow('22:00', '02:00', [SATURDAY])];
  const { days } = planScenario({ dayCount: 14, windows });
  expect(days.map(({ day }) => toIsoDate(day))).toEqual(['2027-01-09', '2027-01-16']);
});

test.each([
  ['whole hours', '05:00', '09:00', [5, 6, 7, 8]],
  ['an hour that is exactly half inside', '05:30', '08:30', [5, 6, 7, 8]],
  ['no hour that is under half inside', '05:31', '08:29', [6, 7]],
  ['the hour of its middle, however short it is', '05:50', '06:20', [6]],
  ['hours after midnight when it ends before its start', '22:00', '02:00', [22, 23, 0, 1]],
  ['no hour of the next day when it ends at midnight', '22:00', '00:00', [22, 23]],
])('a window holds %s', (_, start, end, expectedHours) => {
  expect(listWindowHours(start, end)).toEqual(expectedHours);
});

test('a window that ends at its start lasts 24 hours', () => {
  expect(listWindowHours('06:00', '06:00')).toHaveLength(24);
});

test('overlapping windows count an hour once', () => {
  const windows = [createTestWindow('07:00', '11:00'), createTestWindow('05:00', '09:00')];
  expect(toClockHours(planFirstDay({ windows }).hours)).toEqual([5, 6, 7, 8, 9, 10]);
});

describe('when the clocks change', () => {
  test('an overnight window loses the skipped hour', () => {
    expect(listWindowHours('23:00', '04:00', '2027-03-27')).toEqual([23, 0, 2, 3]);
  });

  test('an overnight window gains the repeated hour', () => {
    expect(listWindowHours('23:00', '04:00', '2027-10-30')).toEqual([23, 0, 1, 1, 2, 3]);
  });

  test.each([
    ['2027-03-28', 23],
    ['2027-10-31', 25],
  ])('all of %s is %i hours', (date, hourCount) => {
    expect(listWindowHours('00:00', '00:00', date)).toHaveLength(hourCount);
  });

  test('a window inside the skipped hour takes the hour after it', () => {
    expect(listWindowHours('01:00', '02:00', '2027-03-28')).toEqual([2]);
  });
});

test('a high water on Saturday in UTC counts towards Friday evening at the mark', () => {
  const plannerDay = planFirstDay({
    date: '2027-07-09',
    zone: {
      name: 'America/Los_Angeles',
      country: 'US',
      offsets: [{ from: '2027-03-14T10:00:00.000Z', minutes: -420 }],
    },
    getHeightM: time => getWave(time, '02:30', 12),
    windows: [createTestWindow('18:00', '22:00', [FRIDAY])],
    prefs: { tideMode: 'aroundHW', hoursBefore: 0, hoursAfter: 0 },
  });
  expect(toClockHours(plannerDay.matchingHours)).toEqual([19]);
});
