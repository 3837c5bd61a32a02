import { buildSiteConditions, type Replies, type Site } from '~/features/forecast';
import type { FishingWindow } from '~/features/planner/model/fishingWindow';
import { storedPrefsSchema, type PlannerPrefs } from '~/features/planner/model/plannerPrefs';
import { listWindowDays } from '~/features/planner/util/listWindowDays';
import type { DayRange } from '~/lib/time';
import { PIER } from './marks';

export function createTestPrefs(prefs: Partial<PlannerPrefs> = {}): PlannerPrefs {
  return storedPrefsSchema.parse(prefs);
}

/** Joins `replies` and selects the hours of `windows`, as the planner does for a mark. */
export function buildTestWindowDays(
  replies: Partial<Replies>,
  { firstDay, dayCount }: DayRange,
  windows: readonly FishingWindow[],
  site: Site = PIER,
) {
  const conditions = buildSiteConditions(
    site,
    replies,
    { firstDay, dayCount: dayCount + 1 },
    'standard',
  );
  if (!conditions) throw new RangeError('replies must hold at least one reply');
  return listWindowDays(conditions, {
    windows,
    span: { firstDay, lastDay: firstDay + dayCount - 1 },
  });
}
