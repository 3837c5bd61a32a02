import { createTableStore } from '~/lib/persistence';
import { storedWindowSchema, type FishingWindow } from '../model/fishingWindow';

export const windowsTable = createTableStore({
  name: 'fishing-windows',
  version: 1,
  rowSchema: storedWindowSchema,
});

export function useFishingWindows(): readonly FishingWindow[] {
  return windowsTable.useStore(state => state.rows);
}
