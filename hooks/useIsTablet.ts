import { useWindowDimensions } from 'react-native';

const TABLET_MIN_WIDTH = 768;
/** A phone in landscape is as wide as a tablet, but has no room for a sidebar's list. */
const TABLET_MIN_HEIGHT = 500;

export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= TABLET_MIN_WIDTH && height >= TABLET_MIN_HEIGHT;
}
