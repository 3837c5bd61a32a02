import { createValueStore } from '~/lib/persistence';
import { storedPrefsSchema, type PlannerPrefs } from '../model/plannerPrefs';

export const prefsStore = createValueStore({
  name: 'planner-prefs',
  version: 1,
  rowSchema: storedPrefsSchema,
});

export const plannerPrefsTable = prefsStore.table;

export function usePlannerPrefs(): PlannerPrefs {
  return prefsStore.useValue(prefs => prefs);
}
