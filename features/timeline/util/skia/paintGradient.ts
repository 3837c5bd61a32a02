import {
  BlendMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkShader,
} from '@shopify/react-native-skia';
import type { Color, GradientShape, Point } from '../../model/shape';
import { drawWithShader } from './paints';

const FADE_IN = ['#00000000', '#000000FF'];

/** The bottom colours are fully in by this share of the height, about where the sea begins. */
const HORIZON_SHARE = 0.75;

export function createLinearShader(
  from: Point,
  to: Point,
  colors: Color[],
  offsets: number[] | null = null,
): SkShader {
  return Skia.Shader.MakeLinearGradient(
    from,
    to,
    colors.map(color => Skia.Color(color)),
    offsets,
    TileMode.Clamp,
  );
}

export function paintGradient(
  canvas: SkCanvas,
  { x, y, width, height, stops }: GradientShape,
): void {
  // A stop inside a stretch of one colour changes nothing, and each stop costs the GPU time.
  const keyStops = stops.filter(
    ({ top }, index) => top !== stops[index - 1]?.top || top !== stops[index + 1]?.top,
  );
  const offsets = keyStops.map(stop => stop.offset);
  const rect = { x, y, width, height };

  function createEdgeShader(edge: 'top' | 'bottom'): SkShader {
    return createLinearShader(
      { x, y },
      { x: x + width, y },
      keyStops.map(stop => stop[edge]),
      offsets,
    );
  }

  drawWithShader(createEdgeShader('top'), paint => canvas.drawRect(rect, paint));

  const bottomShader = createEdgeShader('bottom');
  const fadeShader = createLinearShader({ x, y }, { x, y: y + height * HORIZON_SHARE }, FADE_IN);
  drawWithShader(Skia.Shader.MakeBlend(BlendMode.DstIn, bottomShader, fadeShader), paint =>
    canvas.drawRect(rect, paint),
  );
  bottomShader.dispose();
  fadeShader.dispose();
}
