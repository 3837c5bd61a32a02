import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { SendRequest } from '~/services/backend';
import { useDevSettings } from '../panel/devSettings';
import { devClock } from './devClock';

const SLOW_NETWORK_DELAY_MS = 4000;

/** The backend runs beside the bundler, so a phone reaches it at the bundler's host. */
export function getDevBackendUrl(configuredUrl: string): string {
  const bundlerHost =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return configuredUrl.replace('localhost', bundlerHost ?? 'localhost');
}

/** Applies the panel's network, and passes its weather and clock to the dev server. */
export const sendDevRequest: SendRequest = async (url, options) => {
  const { network, weather } = useDevSettings.getState();
  if (network === 'offline') throw new TypeError('Network request failed');
  if (network === 'failing') return new Response(null, { status: 503 });
  if (network === 'slow') await new Promise(resolve => setTimeout(resolve, SLOW_NETWORK_DELAY_MS));
  return fetch(`${url}&devWeather=${weather}&devNow=${devClock.getNow()}`, options);
};
