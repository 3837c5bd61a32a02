import { MAX_WINDOW_COUNT, storedWindowSchema, type FishingWindow } from '../model/fishingWindow';
import { windowsTable } from '../store/windowsTable';
import { assertPlannerAccess } from './assertPlannerAccess';

/** Replaces the window with the same id, or adds one. */
export function saveWindow(fishingWindow: FishingWindow): Promise<void> {
  return windowsTable.update(windows => {
    assertPlannerAccess();
    const row = storedWindowSchema.parse(fishingWindow);
    if (windows.some(saved => saved.id === row.id)) {
      return windows.map(saved => (saved.id === row.id ? row : saved));
    }
    if (windows.length >= MAX_WINDOW_COUNT) {
      throw new RangeError(`The window count must not exceed ${MAX_WINDOW_COUNT}`);
    }
    return [...windows, row];
  });
}

export function removeWindow(windowId: string): Promise<void> {
  return windowsTable.update(windows => windows.filter(saved => saved.id !== windowId));
}
