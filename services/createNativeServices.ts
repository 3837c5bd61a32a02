import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '.';
import { createHttpBackend } from './backend';
import { systemClock } from './clock';
import { nativeDevice } from './device';
import { nativeFiles } from './files';
import { nativePickers } from './nativePickers';
import { createNetInfoMonitor } from './network';
import { createNotificationReminders } from './reminders';
import storageLimits from './storageLimits.json';

/** All but billing, which needs a native module that Expo Go lacks. */
export function createNativeServices(backendUrl: string): Omit<Services, 'billing'> {
  return {
    backend: createHttpBackend(backendUrl),
    cacheBudgetChars: storageLimits.cacheBudgetChars,
    clock: systemClock,
    device: nativeDevice,
    files: nativeFiles,
    network: createNetInfoMonitor(),
    pickers: nativePickers,
    reminders: createNotificationReminders(),
    storage: AsyncStorage,
  };
}
