import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Position } from '~/lib/geo';
import { withTimeout } from '~/lib/withTimeout';

export type LocationResult =
  | { status: 'found'; position: Position; accuracyM: number | null }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface LocationService {
  /** Asks for foreground permission, then reads the position once. It never rejects. */
  requestPosition: () => Promise<LocationResult>;
}

/** Counted from the permission's answer. A first fix with no mobile signal can take this long. */
const FIX_TIMEOUT_MS = 30_000;

export const nativeLocation: LocationService = {
  async requestPosition() {
    try {
      const permission = await requestForegroundPermissionsAsync();
      if (!permission.granted) return { status: 'denied' };
      const fix = getCurrentPositionAsync({ accuracy: Accuracy.High });
      const { latitude, longitude, accuracy } = (await withTimeout(fix, FIX_TIMEOUT_MS)).coords;
      return { status: 'found', position: { lat: latitude, lon: longitude }, accuracyM: accuracy };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
