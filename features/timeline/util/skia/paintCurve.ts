import { Skia, TileMode, type SkCanvas } from '@shopify/react-native-skia';
import type { CurveShape } from '../../model/shape';
import { drawWithShader, drawWithStroke } from './paints';

export function paintCurve(canvas: SkCanvas, { points, stroke, area }: CurveShape): void {
  const [first, ...rest] = points;
  if (!first) return;

  // Each sample is the control point of a quadratic between the midpoints either side of it.
  const builder = Skia.PathBuilder.Make();
  builder.moveTo(first.x, first.y);
  let previous = first;
  for (const point of rest) {
    builder.quadTo(previous.x, previous.y, (previous.x + point.x) / 2, (previous.y + point.y) / 2);
    previous = point;
  }
  builder.lineTo(previous.x, previous.y);
  const line = builder.build();

  if (area) {
    builder.lineTo(previous.x, area.bottom);
    builder.lineTo(first.x, area.bottom);
    const outline = builder.build();
    const shader = Skia.Shader.MakeLinearGradient(
      { x: 0, y: area.top },
      { x: 0, y: area.bottom },
      area.colors.map(color => Skia.Color(color)),
      null,
      TileMode.Clamp,
    );
    drawWithShader(shader, paint => canvas.drawPath(outline, paint));
    outline.dispose();
  }
  drawWithStroke(stroke, paint => canvas.drawPath(line, paint));
  line.dispose();
  builder.dispose();
}
