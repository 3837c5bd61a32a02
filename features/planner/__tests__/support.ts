import type { MarkHour } from '~/features/conditions';
import type { Replies, Site } from '~/features/forecast';
import { HOUR_MS, parseIsoDate } from '~/lib/time';
import { createTestWindow } from '~/test/fishingWindows';
import { buildTestWindowDays, createTestPrefs } from '~/test/plans';
import { createTestReplies, type TestReplyOptions } from '~/test/replies';
import type { FishingWindow } from '../model/fishingWindow';
import type { PlannerPrefs } from '../model/plannerPrefs';
import { buildPlan } from '../util/buildPlan';

/** A Saturday. */
const FIRST_DATE = '2027-01-09';
export const FIRST_DAY = parseIsoDate(FIRST_DATE);

export interface Scenario extends Partial<Omit<TestReplyOptions, 'firstDay'>> {
  date?: string;
  windows?: FishingWindow[];
  prefs?: Partial<PlannerPrefs>;
  now?: string;
  site?: Site;
  /** These replace the synthetic replies. */
  replies?: Partial<Replies>;
}

export function planScenario(scenario: Scenario) {
  const { date = FIRST_DATE, dayCount = 1, now = '2027-01-01T00:00Z' } = scenario;
  const range = { firstDay: parseIsoDate(date), dayCount };
  const replies = {
    ...createTestReplies({ ...scenario, ...range, dayCount: dayCount + 1 }),
    ...scenario.replies,
  };
  const windows = scenario.windows ?? [createTestWindow('00:00', '00:00')];
  const windowDays = buildTestWindowDays(replies, range, windows, scenario.site);
  return buildPlan(windowDays, createTestPrefs(scenario.prefs), Date.parse(now));
}

export function planFirstDay(scenario: Scenario) {
  const [plannerDay] = planScenario(scenario).days;
  if (!plannerDay) throw new RangeError('scenario must have a window on one of its days');
  return plannerDay;
}

export function toClockHours(hours: readonly MarkHour[]) {
  return hours.map(hour => hour.minuteOfDay / 60);
}

/** A cosine of amplitude 1 with a crest at `crestClock` (`HH:mm`) on `FIRST_DATE`. */
export function getWave(time: number, crestClock: string, periodHours: number) {
  const hoursAfterCrest = (time - Date.parse(`${FIRST_DATE}T${crestClock}Z`)) / HOUR_MS;
  return Math.cos((2 * Math.PI * hoursAfterCrest) / periodHours);
}

/** High water at 06:00 and 18:00, with a range of 10 m: springs at the test station. */
export function getTwiceDailyHeightM(time: number) {
  return 6 + 5 * getWave(time, '06:00', 12);
}
