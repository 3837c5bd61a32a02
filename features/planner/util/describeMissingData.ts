import type { PlannerPrefs } from '../model/plannerPrefs';
import type { Plan } from './buildPlan';
import { dependsOnTide } from './planDay';
import { toWish } from './toWish';

/** Names what the plan's unknown days lack. A plan has no days until a reply arrives. */
export function describeMissingData({ days }: Plan, prefs: PlannerPrefs): string {
  const wish = toWish(prefs);
  const needsOnlyLight = wish.lights !== undefined && !dependsOnTide(wish);
  const unknownDays = days.filter(day => day.fill === 'unknown');
  const lacksTides = !needsOnlyLight && unknownDays.some(day => !day.hasData.tide);
  const lacksLight = unknownDays.some(day => !day.hasData.light);

  if (days.length === 0 || (lacksTides && lacksLight)) return 'tides or light';
  if (lacksTides) return 'tides';
  return lacksLight ? 'sun times' : 'slack times';
}
