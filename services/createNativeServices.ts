import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Services } from '.';
import { createHttpBackend } from './backend';
import { readBuildConfig } from './buildConfig';
import { systemClock } from './clock';
import { nativeDevice } from './device';
import { nativeFiles } from './files';
import { nativeLocation } from './location';
import { nativePickers } from './nativePickers';
import { NativeSatelliteMap } from './NativeSatelliteMap';
import { createNetInfoMonitor } from './network';
import { createNotificationReminders } from './reminders';
import storageLimits from './storageLimits.json';

/** All but billing, which needs a native module that Expo Go lacks. */
export function createNativeServices(backendUrl: string): Omit<Services, 'billing'> {
  const hasMap = Platform.OS !== 'android' || readBuildConfig().hasAndroidMapKey;
  return {
    backend: createHttpBackend(backendUrl),
    cacheBudgetChars: storageLimits.cacheBudgetChars,
    clock: systemClock,
    device: nativeDevice,
    files: nativeFiles,
    location: nativeLocation,
    network: createNetInfoMonitor(),
    pickers: nativePickers,
    reminders: createNotificationReminders(),
    SatelliteMap: hasMap ? NativeSatelliteMap : null,
    storage: AsyncStorage,
  };
}
