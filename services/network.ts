import NetInfo from '@react-native-community/netinfo';

export interface NetworkMonitor {
  /** Reports the current state, then each change. Returns the unsubscribe function. */
  subscribe: (onChange: (isOnline: boolean) => void) => () => void;
}

export function createNetInfoMonitor(): NetworkMonitor {
  // NetInfo's reachability probe contacts a third party, so only `isConnected` is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: onChange => NetInfo.addEventListener(state => onChange(state.isConnected !== false)),
  };
}
