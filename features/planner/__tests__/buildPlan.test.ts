import fc from 'fast-check';
import { LIGHTS, TIDE_SIZES, TIDE_STATES } from '~/features/conditions';
import { DAY_MS, MINUTES_PER_DAY } from '~/lib/time';
import { createTestWindow } from '~/test/fishingWindows';
import { buildTestWindowDays, createTestPrefs } from '~/test/plans';
import { createTestReplies } from '~/test/replies';
import { ALL_WEEKDAYS } from '../model/fishingWindow';
import { CRITERIA, MAX_HOURS_FROM_TURN, type PlannerPrefs } from '../model/plannerPrefs';
import { buildPlan } from '../util/buildPlan';
import { describeCause } from '../util/describeRelaxations';
import { relaxCriteria } from '../util/listRelaxations';
import { FIRST_DAY, getTwiceDailyHeightM, planScenario, type Scenario } from './support';

describe('closest matches', () => {
  function listMatchOffsets(scenario: Scenario) {
    return planScenario(scenario).closestMatches.map(({ day }) => day - FIRST_DAY);
  }

  test('ties go to the earlier date, and the list stops at ten', () => {
    expect(listMatchOffsets({ dayCount: 30 })).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
  });

  test('a larger fraction comes before an earlier date', () => {
    expect(listMatchOffsets({ dayCount: 3, now: '2027-01-09T12:00Z' })).toEqual([1, 2, 0]);
  });

  test('a day with no matching hour is left out', () => {
    const windows = [createTestWindow('05:00', '09:00')];
    expect(listMatchOffsets({ dayCount: 3, windows, now: '2027-01-09T12:00Z' })).toEqual([1, 2]);
  });
});

describe('relaxations for a week of mornings on an ebbing spring tide', () => {
  function explainPlan(prefs: Partial<PlannerPrefs>) {
    const windows = [createTestWindow('07:00', '10:00')];
    const plan = planScenario({ dayCount: 7, windows, getHeightM: getTwiceDailyHeightM, prefs });
    return { relaxations: plan.relaxations, cause: describeCause(plan, createTestPrefs(prefs)) };
  }

  test('name only the preference that rules the days out', () => {
    expect(explainPlan({ light: 'dusk', tideSize: 'springs' })).toEqual({
      relaxations: [{ criteria: ['light'], matchCount: 7 }],
      cause: 'Dusk rules out every day',
    });
  });

  test('pair two preferences when dropping either alone gives nothing', () => {
    expect(explainPlan({ light: 'dusk', tideSize: 'neaps' })).toEqual({
      relaxations: [{ criteria: ['light', 'tideSize'], matchCount: 7 }],
      cause: 'Dusk and Neaps together rule out every day',
    });
  });

  test('drop all three preferences when nothing less helps', () => {
    const { relaxations } = explainPlan({ tideMode: 'state', light: 'dusk', tideSize: 'neaps' });
    expect(relaxations).toEqual([{ criteria: CRITERIA, matchCount: 7 }]);
  });

  test('are not offered when plenty matches', () => {
    expect(explainPlan({ light: 'dawn' }).relaxations).toEqual([]);
  });
});

test('a relaxation is also offered when only a few days match', () => {
  const plan = planScenario({
    dayCount: 60,
    windows: [createTestWindow('16:00', '17:00')],
    prefs: { tideMode: 'aroundHW', hoursBefore: 0, hoursAfter: 0, light: 'dusk' },
  });
  expect(plan.matchCount).toBeGreaterThan(0);
  expect(plan.relaxations).toEqual([{ criteria: ['tideMode'], matchCount: 60 }]);
});

describe('for any windows and preferences', () => {
  const range = { firstDay: FIRST_DAY, dayCount: 15 };
  const replies = createTestReplies({ ...range, dayCount: 16 });
  const now = (FIRST_DAY + 0.4) * DAY_MS;
  const minuteArbitrary = fc.nat(MINUTES_PER_DAY - 1);
  const windowArbitrary = fc.record({
    id: fc.constant('id'),
    weekdays: fc.subarray(ALL_WEEKDAYS, { minLength: 1 }),
    start: minuteArbitrary,
    end: minuteArbitrary,
  });
  const prefsArbitrary = fc
    .record({
      tideMode: fc.constantFrom('any', 'state', 'aroundHW', 'aroundLW'),
      tideState: fc.constantFrom(...TIDE_STATES),
      hoursBefore: fc.nat(MAX_HOURS_FROM_TURN - 1),
      hoursAfter: fc.nat(MAX_HOURS_FROM_TURN - 1),
      light: fc.constantFrom('any', ...LIGHTS),
      tideSize: fc.constantFrom('any', ...TIDE_SIZES),
    })
    .map(createTestPrefs);

  /** Calls `assertFractions` with each day's fraction before and after the change. */
  function checkChange(
    getChanges: (prefs: PlannerPrefs) => Partial<PlannerPrefs>,
    assertFractions: (before: number, after: number | undefined) => void,
  ) {
    const windowsArbitrary = fc.array(windowArbitrary, { minLength: 1, maxLength: 3 });
    const property = fc.property(windowsArbitrary, prefsArbitrary, (windows, prefs) => {
      const windowDays = buildTestWindowDays(replies, range, windows);
      const before = buildPlan(windowDays, prefs, now).days;
      const after = buildPlan(windowDays, { ...prefs, ...getChanges(prefs) }, now).days;
      before.forEach((day, index) => assertFractions(day.fraction, after[index]?.fraction));
    });
    fc.assert(property, { seed: 20270109, numRuns: 60 });
  }

  test.each(CRITERIA)('switching off %s never lowers a fill', criterion => {
    checkChange(
      () => relaxCriteria([criterion]),
      (before, after) => expect(after).toBeGreaterThanOrEqual(before),
    );
  });

  test.each(['hoursBefore', 'hoursAfter'] as const)('raising %s never lowers a fill', name => {
    checkChange(
      prefs => ({ [name]: prefs[name] + 1 }),
      (before, after) => expect(after).toBeGreaterThanOrEqual(before),
    );
  });

  test('showing the moon never changes a fill', () => {
    checkChange(
      () => ({ showMoon: true }),
      (before, after) => expect(after).toBe(before),
    );
  });
});
