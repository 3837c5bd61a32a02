import { withTimeout } from '~/lib/withTimeout';
import { nativeLocation, type LocationResult, type LocationService } from '~/services/location';
import { useDevSettings } from '../panel/devSettings';

const SLOW_FIX_DELAY_MS = 6000;
/** A browser's permission prompt can stay unanswered for ever. */
const REAL_FIX_TIMEOUT_MS = 8000;

/** Mumbles Pier, Swansea Bay. */
const SAMPLE_FIX: LocationResult = {
  status: 'found',
  position: { lat: 51.5695, lon: -3.9765 },
  accuracyM: 8,
};

/** Obeys the panel. When granted, it gives the real position if there is one, or else a sample. */
export const devLocation: LocationService = {
  async requestPosition() {
    switch (useDevSettings.getState().location) {
      case 'denied':
        return { status: 'denied' };
      case 'slow':
        await new Promise(resolve => setTimeout(resolve, SLOW_FIX_DELAY_MS));
        return SAMPLE_FIX;
      case 'granted': {
        const request = withTimeout(nativeLocation.requestPosition(), REAL_FIX_TIMEOUT_MS);
        const result = await request.catch(() => SAMPLE_FIX);
        return result.status === 'found' ? result : SAMPLE_FIX;
      }
    }
  },
};
