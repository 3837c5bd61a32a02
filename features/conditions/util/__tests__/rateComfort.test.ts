import { createFormatter } from '~/lib/format';
import { KNOTS_PER_METRE_PER_SECOND } from '~/lib/units';
import { explainComfort } from '../explainComfort';
import { rateComfort } from '../rateComfort';

function rateHour({ windKn = 0, gustKn = null, swellM = 0, level = 'standard' }) {
  const toMetresPerSecond = knots => (knots === null ? null : knots / KNOTS_PER_METRE_PER_SECOND);
  return rateComfort(
    { windMs: toMetresPerSecond(windKn), gustMs: toMetresPerSecond(gustKn), swellM },
    level,
  );
}

describe.each([
  ['cautious', 10, 0.5, 16, 1.2],
  ['standard', 12, 0.8, 20, 1.8],
  ['hardy', 15, 1.2, 25, 2.5],
])('%s', (level, settledWindKn, settledSwellM, mixedWindKn, mixedSwellM) => {
  test.each([
    [{ windKn: settledWindKn }, 'settled'],
    [{ windKn: settledWindKn + 0.1 }, 'mixed'],
    [{ windKn: mixedWindKn }, 'mixed'],
    [{ windKn: mixedWindKn + 0.1 }, 'rough'],
    [{ swellM: settledSwellM }, 'settled'],
    [{ swellM: settledSwellM + 0.01 }, 'mixed'],
    [{ swellM: mixedSwellM }, 'mixed'],
    [{ swellM: mixedSwellM + 0.01 }, 'rough'],
  ])('%o is %s', (weather, expectedRating) => {
    expect(rateHour({ ...weather, level }).rating).toBe(expectedRating);
  });
});

test.each([
  [15, 'settled'],
  [15.1, 'mixed'],
  [25, 'mixed'],
  [25.1, 'rough'],
])('a gust of %d kn counts at 0.8 and is %s', (gustKn, expectedRating) => {
  expect(rateHour({ windKn: 5, gustKn }).rating).toBe(expectedRating);
});

test.each([
  [0.804, 'settled'],
  [0.806, 'mixed'],
])('a swell of %d m is rounded to 0.01 m and is %s', (swellM, expectedRating) => {
  expect(rateHour({ swellM }).rating).toBe(expectedRating);
});

test('a gust below the wind is replaced by the wind', () => {
  expect(rateHour({ windKn: 14, gustKn: 9 }).gustKn).toBe(14);
});

test('an hour with no wind value has no rating', () => {
  expect(rateHour({ windKn: null, gustKn: 30, swellM: 3 })).toBeNull();
});

test('an hour with no swell value is still rough in a strong wind', () => {
  expect(rateHour({ windKn: 22, swellM: null }).rating).toBe('rough');
});

describe('explainComfort', () => {
  const metric = createFormatter({ units: 'metric', windUnit: 'kn', uses24HourClock: true });

  test.each([
    [{ windKn: 9, gustKn: 17 }, 'Mixed: gusts of 17 kn count as 13.6 kn, over your 12 kn limit.'],
    [{ windKn: 12.1 }, 'Mixed: wind of 12.1 kn, over your 12 kn limit.'],
    [{ windKn: 15, swellM: 1.81 }, 'Rough: swell of 1.81 m, over your 1.8 m limit.'],
    [
      { windKn: 8, swellM: 0.4 },
      'Settled: wind of 8 kn, within your 12 kn limit; swell of 0.4 m, within your 0.8 m limit.',
    ],
    [
      { windKn: 8, swellM: null },
      'Settled: wind of 8 kn, within your 12 kn limit. No swell forecast, so rated on wind alone.',
    ],
  ])('explains %o', (weather, expectedText) => {
    expect(explainComfort(rateHour(weather), metric)).toBe(expectedText);
  });

  test('converts the value and the limit to the chosen unit', () => {
    const imperial = createFormatter({ units: 'imperial', windUnit: 'mph', uses24HourClock: true });
    expect(explainComfort(rateHour({ windKn: 12.1 }), imperial)).toBe(
      'Mixed: wind of 13.9 mph, over your 13.8 mph limit.',
    );
  });
});
