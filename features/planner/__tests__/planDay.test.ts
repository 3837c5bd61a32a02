import { getDoubleHighWaterM } from '~/test/doubleHighWater';
import { createTestWindow } from '~/test/fishingWindows';
import {
  getTwiceDailyHeightM,
  getWave,
  planFirstDay,
  toClockHours,
  type Scenario,
} from './support';

function listMatchingHours(scenario: Scenario) {
  return toClockHours(planFirstDay(scenario).matchingHours);
}

describe('with daylight from 08:00 to 16:00', () => {
  test.each([
    ['08:00', '13:00', 1, 'whole'],
    ['06:00', '11:00', 0.6, 'most'],
    ['03:00', '15:00', 7 / 12, 'part'],
    ['04:00', '08:00', 0, 'none'],
  ])('%s to %s has a fraction of %d, which is %s', (start, end, fraction, fill) => {
    const windows = [createTestWindow(start, end)];
    expect(planFirstDay({ windows, prefs: { light: 'daylight' } })).toMatchObject({
      fraction,
      fill,
    });
  });
});

test('hours that have ended count and never match, while the current hour can match', () => {
  const windows = [createTestWindow('05:00', '09:00')];
  const plannerDay = planFirstDay({ windows, now: '2027-01-09T07:45Z' });
  expect(toClockHours(plannerDay.matchingHours)).toEqual([7, 8]);
  expect(plannerDay.fraction).toBe(0.5);
});

test('a gale does not change a fill', () => {
  expect(planFirstDay({ getWeather: () => ({ windMs: 25, swellM: 6 }) }).fill).toBe('whole');
});

describe('under the midnight sun', () => {
  const getSky = () => ({
    sunrise: null,
    sunset: null,
    civilDawn: null,
    civilDusk: null,
    maxSunAltitudeDeg: 43.8,
    minSunAltitudeDeg: 3.1,
  });

  test.each([
    ['daylight', 'whole'],
    ['dawn', 'none'],
    ['dusk', 'none'],
    ['dark', 'none'],
  ] as const)('the fill for %s is %s', (light, fill) => {
    expect(planFirstDay({ date: '2027-06-21', getSky, prefs: { light } }).fill).toBe(fill);
  });
});

describe('with two tides a day', () => {
  const getHeightM = getTwiceDailyHeightM;

  test('hours before and after apply to both high waters', () => {
    const prefs = { tideMode: 'aroundHW', hoursBefore: 2, hoursAfter: 1 } as const;
    expect(listMatchingHours({ getHeightM, prefs })).toEqual([4, 5, 6, 16, 17, 18]);
  });

  test('a low water at midnight matches on both sides of it', () => {
    const prefs = { tideMode: 'aroundLW', hoursBefore: 1, hoursAfter: 1 } as const;
    const windows = [createTestWindow('21:00', '03:00')];
    expect(listMatchingHours({ getHeightM, prefs, windows })).toEqual([23, 0]);
  });

  test.each([
    ['springs', 'whole'],
    ['neaps', 'none'],
  ] as const)('the fill for %s on a spring tide is %s', (tideSize, fill) => {
    expect(planFirstDay({ getHeightM, prefs: { tideSize } }).fill).toBe(fill);
  });
});

test('a single daily tide floods for twelve unbroken hours', () => {
  const matchingHours = listMatchingHours({
    getHeightM: time => getWave(time, '15:00', 24),
    prefs: { tideMode: 'state', tideState: 'flood' },
  });
  expect(matchingHours).toEqual([3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14]);
});

test('the dip in a double high water is not a low water', () => {
  const matchingHours = listMatchingHours({
    getHeightM: getDoubleHighWaterM,
    prefs: { tideMode: 'aroundLW', hoursBefore: 0, hoursAfter: 0 },
  });
  expect(matchingHours).toEqual([0, 12]);
});

test('both peaks of a double high water are high waters', () => {
  const matchingHours = listMatchingHours({
    getHeightM: getDoubleHighWaterM,
    prefs: { tideMode: 'aroundHW', hoursBefore: 0, hoursAfter: 0 },
  });
  expect(matchingHours).toEqual([4, 7, 16, 19]);
});
