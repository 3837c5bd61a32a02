import { Platform } from 'react-native';

/** The page's query parameters in a browser; none on a phone. */
export function readUrlParameters(): Record<string, string | undefined> {
  return Platform.OS === 'web' ? Object.fromEntries(new URLSearchParams(location.search)) : {};
}
