import { showSaveError } from '~/components/ui';
import type { PlannerPrefs } from '../model/plannerPrefs';
import { editPrefs } from './editPrefs';

/** `editPrefs` for a control that saves as it changes. A failed write is reported in a toast. */
export function applyPrefs(changes: Partial<PlannerPrefs>): void {
  editPrefs(changes).catch(showSaveError);
}
