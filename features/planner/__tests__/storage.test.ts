import { TierLimitError } from '~/features/plus';
import { editSettings, settingsTable } from '~/features/settings';
import { createTestWindow } from '~/test/fishingWindows';
import { createMemoryStorage } from '~/test/memoryStorage';
import { editPrefs } from '../api/editPrefs';
import { removeWindow, saveWindow } from '../api/fishingWindows';
import { MAX_WINDOW_COUNT } from '../model/fishingWindow';
import { plannerPrefsTable, prefsStore } from '../store/prefsStore';
import { windowsTable } from '../store/windowsTable';

const MORNING = createTestWindow('05:00', '09:00');
const EVENING = createTestWindow('18:00', '22:00');

let storage = createMemoryStorage();

async function loadTables() {
  await Promise.all(
    [settingsTable, windowsTable, plannerPrefsTable].map(table => table.load(storage)),
  );
}

async function reloadWindows() {
  await loadTables();
  return windowsTable.useStore.getState().rows;
}

beforeEach(async () => {
  storage = createMemoryStorage();
  await loadTables();
  await editSettings({ plus: true });
  await saveWindow(MORNING);
});

test('saving a window again replaces it in the same position', async () => {
  await saveWindow(EVENING);
  await saveWindow({ ...MORNING, end: 600 });
  expect(await reloadWindows()).toEqual([{ ...MORNING, end: 600 }, EVENING]);
});

test('removing a window keeps the others', async () => {
  await saveWindow(EVENING);
  await removeWindow(MORNING.id);
  expect(await reloadWindows()).toEqual([EVENING]);
});

test('a window with no weekday is refused', async () => {
  await expect(saveWindow({ ...EVENING, weekdays: [] })).rejects.toThrow('Pick at least one day.');
});

test('a window beyond the limit is refused', async () => {
  for (let index = 1; index < MAX_WINDOW_COUNT; index += 1) {
    await saveWindow({ ...EVENING, id: String(index) });
  }
  await expect(saveWindow(EVENING)).rejects.toThrow(RangeError);
});

describe('after a return to the free tier', () => {
  beforeEach(async () => {
    await editPrefs({ light: 'dusk' });
    await editSettings({ plus: false });
  });

  test('writes are refused', async () => {
    await expect(saveWindow(EVENING)).rejects.toThrow(TierLimitError);
    await expect(editPrefs({ light: 'dawn' })).rejects.toThrow(TierLimitError);
  });

  test('nothing is deleted', async () => {
    expect(await reloadWindows()).toEqual([MORNING]);
    expect(prefsStore.getValue().light).toBe('dusk');
  });
});
