import type { NetworkMonitor } from '~/services/network';
import { useDevSettings } from '../panel/devSettings';

/** Offline when either the real network or the panel says so. */
export function createDevNetwork(realNetwork: NetworkMonitor): NetworkMonitor {
  return {
    subscribe(onChange) {
      let isReallyOnline = true;
      function reportState() {
        onChange(isReallyOnline && useDevSettings.getState().network !== 'offline');
      }
      const unsubscribePanel = useDevSettings.subscribe(reportState);
      const unsubscribeNetwork = realNetwork.subscribe(isOnline => {
        isReallyOnline = isOnline;
        reportState();
      });
      return () => {
        unsubscribePanel();
        unsubscribeNetwork();
      };
    },
  };
}
