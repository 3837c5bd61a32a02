import { createTimeZone } from '~/lib/timeZone';
import { METRIC_FORMATTER } from '~/test/conditions';
import { createTestWindow, SATURDAY, SUNDAY, WEDNESDAY } from '~/test/fishingWindows';
import { createTestPrefs } from '~/test/plans';
import { LONDON_ZONE } from '~/test/replies';
import { describeMatch } from '../util/describeMatch';
import { describeCriterion } from '../util/describePrefs';
import { describeWindow } from '../util/describeWindow';
import { toWish } from '../util/toWish';
import { getTwiceDailyHeightM, planFirstDay, type Scenario } from './support';

const MONDAY = 1;

test.each([
  ['Sat 05:00–09:00', createTestWindow('05:00', '09:00', [SATURDAY])],
  ['Weekends all day', createTestWindow('00:00', '00:00', [SUNDAY, SATURDAY])],
  ['Wed, Sun 22:00–02:00', createTestWindow('22:00', '02:00', [SUNDAY, WEDNESDAY])],
])('a window reads "%s"', (expectedText, fishingWindow) => {
  expect(describeWindow(fishingWindow, METRIC_FORMATTER, MONDAY)).toBe(expectedText);
});

test.each([
  [0, 0, 'At LW'],
  [2, 2, 'LW ±2 h'],
  [3, 0, '3 h before LW'],
  [0, 1, '1 h after LW'],
  [2, 1, 'LW −2 to +1 h'],
])('%i hours before and %i after low water reads "%s"', (hoursBefore, hoursAfter, expectedText) => {
  const prefs = createTestPrefs({ tideMode: 'aroundLW', hoursBefore, hoursAfter });
  expect(describeCriterion('tideMode', prefs)).toBe(expectedText);
});

describe('a match', () => {
  function describeFirstDay(scenario: Scenario) {
    const match = planFirstDay({ getHeightM: getTwiceDailyHeightM, ...scenario });
    const wish = toWish(createTestPrefs(scenario.prefs));
    const text = describeMatch(match, {
      wish,
      zone: createTimeZone(LONDON_ZONE),
      formatter: METRIC_FORMATTER,
    });
    return text.replace(/\s/g, ' ');
  }

  test('names its hours, the nearest turn and the size of the tide', () => {
    const windows = [createTestWindow('15:00', '19:00')];
    expect(describeFirstDay({ windows })).toBe('15:00–19:00 · HW 18:00 · Springs');
  });

  test('names each unbroken run of hours', () => {
    const prefs = { tideMode: 'aroundHW', hoursBefore: 1, hoursAfter: 1 } as const;
    expect(describeFirstDay({ prefs })).toBe(
      '05:00–07:00, 17:00–19:00 · HW 06:00, HW 18:00 · Springs',
    );
  });

  test('names the turn in the wish even when the other is nearer', () => {
    const windows = [createTestWindow('10:00', '11:00')];
    const prefs = { tideMode: 'aroundHW', hoursAfter: 5 } as const;
    expect(describeFirstDay({ windows, prefs })).toBe('10:00–11:00 · HW 06:00 · Springs');
  });

  test('names every turn inside a long run', () => {
    const windows = [createTestWindow('05:00', '19:00')];
    expect(describeFirstDay({ windows })).toBe(
      '05:00–19:00 · HW 06:00, LW 12:00, HW 18:00 · Springs',
    );
  });

  test('from midnight to midnight reads "All day"', () => {
    expect(describeFirstDay({})).toMatch(/^All day · /);
  });

  test('names only its hours where there are no tides', () => {
    expect(describeFirstDay({ replies: { tides: undefined }, prefs: { light: 'daylight' } })).toBe(
      '08:00–16:00',
    );
  });
});
