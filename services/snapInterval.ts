import { Platform } from 'react-native';

/**
 * The `snapToInterval` for a `width` that is a whole number of pixels. Android truncates
 * `snapToInterval × pixelRatio` in 32-bit floats, so a rounding error would lose a pixel.
 */
export function getSnapInterval(width: number, pixelRatio: number): number {
  return Platform.OS === 'android' ? width + 0.25 / pixelRatio : width;
}
