import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '.';
import { createHttpBackend } from './backend';
import { systemClock } from './clock';
import { nativeDevice } from './device';
import { nativeFiles } from './files';
import { createNetInfoMonitor } from './network';
import storageLimits from './storageLimits.json';

export function createNativeServices(backendUrl: string): Services {
  return {
    backend: createHttpBackend(backendUrl),
    cacheBudgetChars: storageLimits.cacheBudgetChars,
    clock: systemClock,
    device: nativeDevice,
    files: nativeFiles,
    network: createNetInfoMonitor(),
    storage: AsyncStorage,
  };
}
