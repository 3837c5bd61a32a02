import { createValueStore } from '~/lib/persistence';
import { storedSettingsSchema, type Settings } from '../model/settings';

const settingsStore = createValueStore({
  name: 'settings',
  version: 1,
  rowSchema: storedSettingsSchema,
});

export const settingsTable = settingsStore.table;
export const getSettings = settingsStore.getValue;
export const editSettings = settingsStore.editValue;

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return settingsStore.useValue(settings => settings[name]);
}

/** Saves `units` on a fresh install. Settings that are already stored are left alone. */
export async function initializeUnits(units: Settings['units']): Promise<void> {
  const { rows, hasUnreadableRows } = settingsTable.useStore.getState();
  if (rows.length === 0 && !hasUnreadableRows) await editSettings({ units });
}
