import type { MarkDay } from '~/features/conditions';
import { clamp } from '~/lib/math';
import { mixColors } from '~/lib/theme/mixColors';
import { SKY_COLORS } from '~/lib/theme/seascapeColors';
import { MINUTE_MS } from '~/lib/time';
import type { LayerContext } from '../../model/scene';
import type { GradientShape, Shape } from '../../model/shape';

const SAMPLE_STEP_MS = 30 * MINUTE_MS;

/** Each day's sky runs this far under the next, so that no seam shows between them. */
const SEAM_OVERLAP = 1;

/** The sky at each whole degree of the sun's altitude, from the darkest to the brightest. */
const COLORS_BY_DEGREE = SKY_COLORS.flatMap((from, index) => {
  const to = SKY_COLORS[index + 1] ?? from;
  const stepCount = Math.max(1, to.altitudeDeg - from.altitudeDeg);
  return Array.from({ length: stepCount }, (_, step) => ({
    top: mixColors(from.top, to.top, step / stepCount),
    bottom: mixColors(from.bottom, to.bottom, step / stepCount),
  }));
});

function getSkyColors(altitudeDeg: number) {
  const index = Math.round(altitudeDeg - SKY_COLORS[0].altitudeDeg);
  return COLORS_BY_DEGREE[clamp(index, 0, COLORS_BY_DEGREE.length - 1)] ?? SKY_COLORS[0];
}

function createDaySky(
  { layout, palette, getX, getSunAltitudeDeg }: LayerContext,
  day: MarkDay,
): Shape {
  const x = getX(day.start);
  const box = {
    x,
    y: layout.sky.top,
    width: getX(day.end) - x + SEAM_OVERLAP,
    height: layout.sky.height,
  };
  if (!day.sky) return { kind: 'rect', ...box, fill: palette.muted };

  const stops: GradientShape['stops'] = [];
  for (let time = day.start; time <= day.end; time += SAMPLE_STEP_MS) {
    const altitudeDeg = getSunAltitudeDeg(time);
    stops.push(getSkyColors(altitudeDeg ?? day.sky.minSunAltitudeDeg));
  }
  return { kind: 'gradient', ...box, stops };
}

/** Day, twilight and night, coloured by the sun's altitude. */
export function buildSkyLayer(context: LayerContext): Shape[] {
  return context.conditions.days.map(day => createDaySky(context, day));
}
