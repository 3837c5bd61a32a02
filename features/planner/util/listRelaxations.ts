import type { WindowDay } from '../model/plannerDay';
import { CRITERIA, type Criterion, type PlannerPrefs } from '../model/plannerPrefs';
import { isMatch, planDay } from './planDay';
import { toWish } from './toWish';

/** How many days would match if `criteria` were switched off. */
export interface Relaxation {
  criteria: Criterion[];
  matchCount: number;
}

/** The change to the preferences that switches `criteria` off. */
export function relaxCriteria(criteria: readonly Criterion[]): Partial<PlannerPrefs> {
  return Object.fromEntries(criteria.map(criterion => [criterion, 'any']));
}

function listSubsets<Item>(items: readonly Item[], size: number): Item[][] {
  if (size === 0) return [[]];
  return items.flatMap((item, index) =>
    listSubsets(items.slice(index + 1), size - 1).map(subset => [item, ...subset]),
  );
}

/** The smallest sets of criteria whose removal beats `currentMatchCount`, most effective first. */
export function listRelaxations(
  windowDays: readonly WindowDay[],
  prefs: PlannerPrefs,
  now: number,
  currentMatchCount: number,
): Relaxation[] {
  function evaluateRelaxation(criteria: Criterion[]): Relaxation {
    const wish = toWish({ ...prefs, ...relaxCriteria(criteria) });
    const matches = windowDays.filter(windowDay => isMatch(planDay(windowDay, wish, now)));
    return { criteria, matchCount: matches.length };
  }

  const activeCriteria = CRITERIA.filter(criterion => prefs[criterion] !== 'any');
  for (let size = 1; size <= activeCriteria.length; size += 1) {
    const relaxations = listSubsets(activeCriteria, size)
      .map(evaluateRelaxation)
      .filter(({ matchCount }) => matchCount > currentMatchCount);
    if (relaxations.length > 0) return relaxations.sort((a, b) => b.matchCount - a.matchCount);
  }
  return [];
}
