import { joinList } from '~/lib/text';
import {
  CRITERIA,
  CRITERION_LABELS,
  type Criterion,
  type PlannerPrefs,
} from '../model/plannerPrefs';
import type { Plan } from './buildPlan';
import { describeCriterion } from './describePrefs';
import type { Relaxation } from './listRelaxations';

/** The criteria that some relaxation switches off. */
export function listCauses({ relaxations }: Plan): Criterion[] {
  return CRITERIA.filter(criterion =>
    relaxations.some(({ criteria }) => criteria.includes(criterion)),
  );
}

/** "Dusk rules out every day", or "Flood and Springs together rule out most days". */
export function describeCause(plan: Plan, prefs: PlannerPrefs): string {
  const causes = listCauses(plan).map(criterion => describeCriterion(criterion, prefs));
  const verb = causes.length === 1 ? 'rules out' : 'together rule out';
  const extent = plan.matchCount === 0 ? 'every day' : 'most days';
  const qualifier = plan.knownDayCount < plan.days.length ? ' with data' : '';
  return `${joinList(causes, 'and')} ${verb} ${extent}${qualifier}`;
}

/** "any light", or "any tide and light". */
export function describeRelaxation({ criteria }: Relaxation): string {
  const names = criteria.map(criterion => CRITERION_LABELS[criterion].toLowerCase());
  return `any ${joinList(names, 'and')}`;
}
