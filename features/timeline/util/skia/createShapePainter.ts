import {
  ClipOp,
  createPicture,
  Skia,
  type SkCanvas,
  type SkPaint,
  type SkPath,
  type SkPicture,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import type { Box, Color, GroupShape, RectShape, Shape, SymbolShape } from '../../model/shape';
import { createTextPainter } from './createTextPainter';
import { paintCurve } from './paintCurve';
import { paintGradient } from './paintGradient';
import { drawWithStroke } from './paints';

/** Records shapes as Skia pictures. The pictures stay valid after `dispose`. */
export function createShapePainter(fonts: SkTypefaceFontProvider) {
  const textPainter = createTextPainter(fonts);
  const fillPaint = Skia.Paint();
  const pathsByData = new Map<string, SkPath>();

  function getFill(color: Color, opacity?: number): SkPaint {
    fillPaint.setColor(Skia.Color(color));
    if (opacity !== undefined) fillPaint.setAlphaf(opacity);
    return fillPaint;
  }

  function getPath(pathData: string): SkPath {
    const path = pathsByData.get(pathData) ?? Skia.Path.MakeFromSVGString(pathData);
    if (!path) throw new SyntaxError(`pathData is not valid SVG: "${pathData}"`);
    pathsByData.set(pathData, path);
    return path;
  }

  function paintRect(
    canvas: SkCanvas,
    { x, y, width, height, radius = 0, fill, stroke }: RectShape,
  ): void {
    const roundedRect = { rect: { x, y, width, height }, rx: radius, ry: radius };
    if (fill) canvas.drawRRect(roundedRect, getFill(fill));
    if (stroke) drawWithStroke(stroke, paint => canvas.drawRRect(roundedRect, paint));
  }

  function paintSymbol(
    canvas: SkCanvas,
    { x, y, path, fill, scale = 1, rotationDeg = 0 }: SymbolShape,
  ): void {
    canvas.save();
    canvas.translate(x, y);
    canvas.rotate(rotationDeg, 0, 0);
    canvas.scale(scale, scale);
    canvas.drawPath(getPath(path), getFill(fill));
    canvas.restore();
  }

  function paintClipped(canvas: SkCanvas, shapes: readonly Shape[], clip: Box): void {
    // Without anti-aliasing, neighbouring clips share their edge pixels exactly and leave no seam.
    canvas.clipRect(clip, ClipOp.Intersect, false);
    for (const shape of shapes) paintShape(canvas, shape);
  }

  function paintGroup(canvas: SkCanvas, { x, y, width, height, shapes }: GroupShape): void {
    canvas.save();
    canvas.translate(x, y);
    paintClipped(canvas, shapes, { x: 0, y: 0, width, height });
    canvas.restore();
  }

  function paintShape(canvas: SkCanvas, shape: Shape): void {
    switch (shape.kind) {
      case 'rect':
        return paintRect(canvas, shape);
      case 'circle':
        return canvas.drawCircle(
          shape.x,
          shape.y,
          shape.radius,
          getFill(shape.fill, shape.opacity),
        );
      case 'label':
        return textPainter.paintLabel(canvas, shape);
      case 'text':
        return textPainter.paintText(canvas, shape);
      case 'symbol':
        return paintSymbol(canvas, shape);
      case 'curve':
        return paintCurve(canvas, shape);
      case 'gradient':
        return paintGradient(canvas, shape);
      case 'group':
        return paintGroup(canvas, shape);
    }
  }

  function recordPicture(shapes: readonly Shape[], bounds: Box): SkPicture {
    return createPicture(canvas => paintClipped(canvas, shapes, bounds), bounds);
  }

  function dispose(): void {
    textPainter.dispose();
    fillPaint.dispose();
    for (const path of pathsByData.values()) path.dispose();
  }

  return { recordPicture, dispose };
}

/** Records one picture with a painter of its own. */
export function recordShapes(
  fonts: SkTypefaceFontProvider,
  shapes: readonly Shape[],
  bounds: Box,
): SkPicture {
  const painter = createShapePainter(fonts);
  const picture = painter.recordPicture(shapes, bounds);
  painter.dispose();
  return picture;
}
