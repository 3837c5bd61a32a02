import { Platform } from 'react-native';
import { getSnapInterval } from '../snapInterval';

const BASELINE_DPI = 160;

/** The arithmetic of ReactHorizontalScrollViewManager.setSnapToInterval. */
function convertToAndroidPixels(interval, pixelRatio) {
  return Math.trunc(Math.fround(Math.fround(interval) * pixelRatio));
}

afterEach(() => jest.restoreAllMocks());

test('Android’s interval has the width’s pixel count at every density', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const mismatches = [];
  for (let dpi = 120; dpi <= 640; dpi += 10) {
    const pixelRatio = Math.fround(dpi / BASELINE_DPI);
    for (let pixels = 20; pixels <= 224; pixels++) {
      const interval = getSnapInterval(pixels / pixelRatio, pixelRatio);
      if (convertToAndroidPixels(interval, pixelRatio) !== pixels) mismatches.push({ dpi, pixels });
    }
  }
  expect(mismatches).toEqual([]);
});

test('iOS’s interval is the width', () => {
  expect(getSnapInterval(28, 3)).toBe(28);
});
