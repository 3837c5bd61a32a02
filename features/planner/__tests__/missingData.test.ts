import { NO_FLOW_STATION } from '~/features/forecast';
import { createTestWindow } from '~/test/fishingWindows';
import { PIER } from '~/test/marks';
import { createTestPrefs } from '~/test/plans';
import { createTestReplies } from '~/test/replies';
import { describeMissingData } from '../util/describeMissingData';
import { FIRST_DAY, planScenario, type Scenario } from './support';

/** Covers the first day, and the next as padding. */
const SHORT_REPLIES = createTestReplies({ firstDay: FIRST_DAY, dayCount: 1 });
const SLACK = { tideMode: 'state', tideState: 'slack' } as const;

function listFills(scenario: Scenario) {
  return planScenario({ dayCount: 3, ...scenario }).days.map(day => day.fill);
}

test('days beyond the saved light are unknown', () => {
  const fills = listFills({
    replies: { sunMoon: SHORT_REPLIES.sunMoon },
    prefs: { light: 'dusk' },
  });
  expect(fills).toEqual(['part', 'part', 'unknown']);
});

test('days beyond the saved tides are unknown', () => {
  const fills = listFills({
    replies: { tides: SHORT_REPLIES.tides },
    prefs: { tideMode: 'aroundHW' },
  });
  expect(fills).toEqual(['part', 'unknown', 'unknown']);
});

test('an overnight window that runs beyond the saved data is unknown', () => {
  const fills = listFills({
    replies: { sunMoon: SHORT_REPLIES.sunMoon },
    prefs: { light: 'dark' },
    windows: [createTestWindow('22:00', '02:00')],
  });
  expect(fills).toEqual(['whole', 'unknown', 'unknown']);
});

test('days beyond every saved reply are unknown even with no preference', () => {
  expect(listFills({ replies: SHORT_REPLIES })).toEqual(['whole', 'whole', 'unknown']);
});

test('missing tides do not affect a plan by light alone', () => {
  const fills = listFills({ replies: { tides: undefined }, prefs: { light: 'dusk' } });
  expect(fills).toEqual(['part', 'part', 'part']);
});

test('slack is unknown beyond the saved events of the flow station in use', () => {
  const site = { ...PIER, flowStationId: 'test/narrows' };
  const fills = listFills({ site, replies: { flow: SHORT_REPLIES.flow }, prefs: SLACK });
  expect(fills).toEqual(['part', 'unknown', 'unknown']);
});

test('slack is unknown until the flow reply says whether a station is near', () => {
  expect(listFills({ dayCount: 1, replies: { flow: undefined }, prefs: SLACK })).toEqual([
    'unknown',
  ]);
});

test('slack needs no flow reply at a mark with flow switched off', () => {
  const site = { ...PIER, flowStationId: NO_FLOW_STATION };
  expect(listFills({ dayCount: 1, site, replies: { flow: undefined }, prefs: SLACK })).toEqual([
    'part',
  ]);
});

test('no preference is blamed for days that have no data', () => {
  const plan = planScenario({
    dayCount: 3,
    replies: { sunMoon: undefined },
    prefs: { light: 'dusk' },
  });
  expect(plan).toMatchObject({ knownDayCount: 0, relaxations: [] });
});

test.each([
  ['tides or light', { tides: undefined, sunMoon: undefined }],
  ['tides', { tides: undefined }],
  ['sun times', { sunMoon: undefined }],
  ['slack times', { flow: undefined }],
])('a plan with no %s says so', (expectedText, replies) => {
  const prefs = { ...SLACK, light: 'dusk' };
  expect(describeMissingData(planScenario({ replies, prefs }), createTestPrefs(prefs))).toBe(
    expectedText,
  );
});

test('a plan by light alone does not ask for tides', () => {
  const prefs = createTestPrefs({ light: 'dusk' });
  const plan = planScenario({ replies: { tides: undefined, sunMoon: undefined }, prefs });
  expect(describeMissingData(plan, prefs)).toBe('sun times');
});
