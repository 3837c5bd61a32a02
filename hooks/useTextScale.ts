import { useWindowDimensions } from 'react-native';

/** The system's text size as a factor for widths. Never below 1, so touch targets keep their size. */
export function useTextScale(): number {
  return Math.max(1, useWindowDimensions().fontScale);
}
