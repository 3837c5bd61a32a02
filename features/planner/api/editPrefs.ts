import type { PlannerPrefs } from '../model/plannerPrefs';
import { prefsStore } from '../store/prefsStore';
import { assertPlannerAccess } from './assertPlannerAccess';

export async function editPrefs(changes: Partial<PlannerPrefs>): Promise<void> {
  assertPlannerAccess();
  await prefsStore.editValue(changes);
}
