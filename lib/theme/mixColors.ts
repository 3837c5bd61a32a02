import { interpolateLinear } from '../math';

/** The red, green and blue of a `#RRGGBB` colour, each from 0 to 255. */
export function parseHexColor(color: string): [number, number, number] {
  const rgb = parseInt(color.slice(1), 16);
  return [rgb >> 16, (rgb >> 8) & 0xff, rgb & 0xff];
}

/** Blends two `#RRGGBB` colours. A `fraction` of 0 gives `from`, and 1 gives `to`. */
export function mixColors(from: string, to: string, fraction: number): string {
  const fromRgb = parseHexColor(from);
  const toRgb = parseHexColor(to);
  const mixChannel = (index: 0 | 1 | 2) =>
    Math.round(interpolateLinear(fromRgb[index], toRgb[index], fraction));
  const rgb = (mixChannel(0) << 16) | (mixChannel(1) << 8) | mixChannel(2);
  return `#${rgb.toString(16).padStart(6, '0')}`;
}
