import { AppState } from 'react-native';
import { MINUTE_MS } from '~/lib/time';

export interface Clock {
  /** Epoch milliseconds. */
  getNow: () => number;
  /** Calls `onTick` whenever the minute may have changed. Returns the unsubscribe function. */
  subscribe: (onTick: () => void) => () => void;
}

const TICK_INTERVAL_MS = MINUTE_MS / 4;

export const systemClock: Clock = {
  getNow: () => Date.now(),
  subscribe(onTick) {
    const timer = setInterval(onTick, TICK_INTERVAL_MS);
    // Timers do not run in the background, and the app may come back on another day.
    const appStateSubscription = AppState.addEventListener('change', onTick);
    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
    };
  },
};
