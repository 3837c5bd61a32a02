import type { Canvas, CanvasKit } from 'canvaskit-wasm';
import { PALETTES } from '~/lib/theme/palette';

/** The emblem fills a square of this side. Its curve runs on beyond it, for icons with a margin. */
export const EMBLEM_SIZE = 100;

const WHITE = '#FFFFFF';
const SKY_COLORS = ['#06232F', PALETTES.light.primary];
const SEA_COLORS = [PALETTES.dark.primary, '#1C8A9E'];
const SUN = { x: 31, y: 31, radius: 11, color: '#F7BE55' };

const LOW_WATER_X = 14;
const HIGH_WATER_X = 84;
/** The young flood: just after low water. */
const MARKER_X = 37;

function getTideY(x: number): number {
  return 57 + 17 * Math.cos((Math.PI * (x - LOW_WATER_X)) / (HIGH_WATER_X - LOW_WATER_X));
}

function buildTidePath(startX: number, endX: number): string {
  const xValues = Array.from({ length: (endX - startX) * 2 + 1 }, (_, index) => startX + index / 2);
  return `M${xValues.map(x => `${x} ${getTideY(x)}`).join('L')}`;
}

export function createEmblemPainter(kit: CanvasKit, canvas: Canvas) {
  function createFill(color: string) {
    const paint = new kit.Paint();
    paint.setAntiAlias(true);
    paint.setColor(kit.parseColorString(color));
    return paint;
  }

  function createGradient(colors: string[], top: number, bottom: number) {
    const stops = colors.map(color => kit.parseColorString(color));
    const paint = createFill(WHITE);
    paint.setShader(
      kit.Shader.MakeLinearGradient([0, top], [0, bottom], stops, null, kit.TileMode.Clamp),
    );
    return paint;
  }

  function parsePath(svgPath: string) {
    const path = kit.Path.MakeFromSVGString(svgPath);
    if (!path) throw new Error(`Invalid SVG path: ${svgPath}`);
    return path;
  }

  function drawCurve(svgPath: string, strokeWidth: number) {
    const paint = createFill(WHITE);
    paint.setStyle(kit.PaintStyle.Stroke);
    paint.setStrokeCap(kit.StrokeCap.Round);
    paint.setStrokeWidth(strokeWidth);
    canvas.drawPath(parsePath(svgPath), paint);
  }

  return {
    drawInColor() {
      const tidePath = buildTidePath(-EMBLEM_SIZE, 2 * EMBLEM_SIZE);
      const seaPath = `${tidePath}V${2 * EMBLEM_SIZE}H${-EMBLEM_SIZE}Z`;
      canvas.drawPaint(createGradient(SKY_COLORS, 0, 75));
      canvas.drawCircle(SUN.x, SUN.y, SUN.radius, createFill(SUN.color));
      canvas.drawPath(parsePath(seaPath), createGradient(SEA_COLORS, 40, EMBLEM_SIZE));
      drawCurve(tidePath, 3.5);
      canvas.drawCircle(MARKER_X, getTideY(MARKER_X), 7, createFill(WHITE));
      canvas.drawCircle(MARKER_X, getTideY(MARKER_X), 3.6, createFill(PALETTES.light.primary));
    },

    drawSilhouette() {
      canvas.drawCircle(SUN.x, SUN.y, SUN.radius, createFill(WHITE));
      drawCurve(buildTidePath(LOW_WATER_X + 2, HIGH_WATER_X + 2), 7);
      canvas.drawCircle(MARKER_X + 4, getTideY(MARKER_X + 4), 9, createFill(WHITE));
    },
  };
}
