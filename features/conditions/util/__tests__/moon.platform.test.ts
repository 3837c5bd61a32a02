import { Skia } from '@shopify/react-native-skia';
import { getLitMoonPath } from '../moon';

/** The moon's equator from left to right: `#` where it is lit. */
function sampleLitParts(phase, latitude) {
  const path = Skia.Path.MakeFromSVGString(getLitMoonPath(phase, latitude, 10));
  return [-9, -3, 3, 9].map(x => (path.contains(x, 0) ? '#' : '.')).join('');
}

test.each([
  [0, 51, '....'],
  [0.12, 51, '...#'],
  [0.25, 51, '..##'],
  [0.38, 51, '.###'],
  [0.5, 51, '####'],
  [0.62, 51, '###.'],
  [0.88, 51, '#...'],
  [0.12, -34, '#...'],
  [0.62, -34, '.###'],
])('phase %d at latitude %i is lit as %s', (phase, latitude, expectedPattern) => {
  expect(sampleLitParts(phase, latitude)).toBe(expectedPattern);
});
