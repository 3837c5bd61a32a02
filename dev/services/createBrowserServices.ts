import '../browser.css';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PlatformServices } from './platformServices';
import { browserDevice } from './browserDevice';
import { browserFiles } from './browserFiles';
import { browserNetwork } from './browserNetwork';
import { browserPickers } from './browserPickers';
import { browserReminders } from './browserReminders';
import { BrowserMap } from './map/BrowserMap';

/** `localStorage` holds about 5.2 million characters in all. */
const CACHE_BUDGET_CHARS = 4_800_000;

/** Browser versions of what only a phone has. */
export function createBrowserServices(): PlatformServices {
  return {
    cacheBudgetChars: CACHE_BUDGET_CHARS,
    device: browserDevice,
    files: browserFiles,
    network: browserNetwork,
    pickers: browserPickers,
    reminders: browserReminders,
    SatelliteMap: BrowserMap,
    storage: AsyncStorage,
  };
}
