import { Platform } from 'react-native';
import type { Services } from '~/services';
import { createHttpBackend } from '~/services/backend';
import { readBuildConfig } from '~/services/buildConfig';
import { readUrlParameters } from '../readUrlParameters';
import { getDevBackendUrl, sendDevRequest } from './devBackend';
import { devBilling } from './devBilling';
import { devClock } from './devClock';
import { devLocation } from './devLocation';
import { createDevNetwork } from './devNetwork';
import type { PlatformServices } from './platformServices';

async function loadPlatformServices(backendUrl: string): Promise<PlatformServices> {
  // Metro drops the branch for the other platform, and the modules that only it imports.
  if (Platform.OS === 'web') {
    return (await import('./createBrowserServices')).createBrowserServices();
  } else {
    return (await import('~/services/createNativeServices')).createNativeServices(backendUrl);
  }
}

export async function createDevServices(): Promise<Services> {
  const backendUrl = readUrlParameters().backend ?? getDevBackendUrl(readBuildConfig().backendUrl);
  const platformServices = await loadPlatformServices(backendUrl);
  return {
    ...platformServices,
    backend: createHttpBackend(backendUrl, sendDevRequest),
    billing: devBilling,
    clock: devClock,
    location: devLocation,
    network: createDevNetwork(platformServices.network),
  };
}
