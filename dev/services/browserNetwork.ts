import type { NetworkMonitor } from '~/services/network';

/** NetInfo listens only to `navigator.connection` in Chromium, which misses DevTools' offline mode. */
export const browserNetwork: NetworkMonitor = {
  subscribe(onChange) {
    const controller = new AbortController();
    const reportState = () => onChange(navigator.onLine);
    addEventListener('online', reportState, { signal: controller.signal });
    addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};
