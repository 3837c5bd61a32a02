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
