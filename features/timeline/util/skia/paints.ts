import { PaintStyle, Skia, type SkPaint, type SkShader } from '@shopify/react-native-skia';
import type { Stroke } from '../../model/shape';

// A canvas copies or retains what it draws with, so each object is released straight after use.

export function drawWithStroke(
  { color, width, dash }: Stroke,
  draw: (paint: SkPaint) => void,
): void {
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setColor(Skia.Color(color));
  const dashEffect = dash && Skia.PathEffect.MakeDash(dash, 0);
  if (dashEffect) paint.setPathEffect(dashEffect);
  draw(paint);
  dashEffect?.dispose();
  paint.dispose();
}

/** Takes ownership of `shader`. */
export function drawWithShader(shader: SkShader, draw: (paint: SkPaint) => void): void {
  const paint = Skia.Paint();
  paint.setShader(shader);
  draw(paint);
  shader.dispose();
  paint.dispose();
}
