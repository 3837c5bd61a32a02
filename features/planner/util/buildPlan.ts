import type { PlannerDay, WindowDay } from '../model/plannerDay';
import type { PlannerPrefs } from '../model/plannerPrefs';
import { listRelaxations, type Relaxation } from './listRelaxations';
import { isMatch, planDay } from './planDay';
import { toWish } from './toWish';

const MAX_CLOSEST_MATCHES = 10;

/** Below this share of matching days, a plan that cannot fill its list suggests relaxations. */
const FEW_MATCHES_SHARE = 0.25;

export interface Plan {
  days: PlannerDay[];
  closestMatches: PlannerDay[];
  matchCount: number;
  /** The number of days whose fill is not `unknown`. */
  knownDayCount: number;
  /** Empty unless little or nothing matches. */
  relaxations: Relaxation[];
}

export function buildPlan(
  windowDays: readonly WindowDay[],
  prefs: PlannerPrefs,
  now: number,
): Plan {
  const wish = toWish(prefs);
  const days = windowDays.map(windowDay => planDay(windowDay, wish, now));
  const knownDays = days.filter(day => day.fill !== 'unknown');
  const matches = days.filter(isMatch).sort((a, b) => b.fraction - a.fraction || a.day - b.day);
  const hasFewMatches =
    matches.length < Math.min(MAX_CLOSEST_MATCHES, knownDays.length * FEW_MATCHES_SHARE);
  return {
    days,
    closestMatches: matches.slice(0, MAX_CLOSEST_MATCHES),
    matchCount: matches.length,
    knownDayCount: knownDays.length,
    relaxations: hasFewMatches ? listRelaxations(knownDays, prefs, now, matches.length) : [],
  };
}
