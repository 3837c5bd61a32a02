import { AppState } from 'react-native';
import { MINUTE_MS } from '~/lib/time';

export interface Clock {
  /** Epoch milliseconds. */
  getNow: () => number;
  /** Calls `onTick` whenever the minute may have changed. Returns the unsubscribe function. */
  subscribe: (onTick: () => void) => () => void;
}

const TICK_INTERVAL_MS = MINUTE_MS / 4;

const subscribers = new Set<() => void>();
let stopTicks: (() => void) | undefined;

function notifySubscribers() {
  subscribers.forEach(onTick => onTick());
}

function startTicks(): () => void {
  const timer = setInterval(notifySubscribers, TICK_INTERVAL_MS);
  // Timers do not run in the background, and the app may come back on another day.
  const appStateSubscription = AppState.addEventListener('change', notifySubscribers);
  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
  };
}

export const systemClock: Clock = {
  getNow: () => Date.now(),
  subscribe(onTick) {
    subscribers.add(onTick);
    stopTicks ??= startTicks();
    return () => {
      subscribers.delete(onTick);
      if (subscribers.size > 0) return;
      stopTicks?.();
      stopTicks = undefined;
    };
  },
};
