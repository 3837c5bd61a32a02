import { CIVIL_TWILIGHT_ALTITUDE_DEG } from '~/features/conditions';
import { clamp } from '~/lib/math';
import { SEASCAPE_COLORS } from '~/lib/theme/seascapeColors';
import { HOUR_MS } from '~/lib/time';
import { HOUR_WIDTH } from '../../model/layout';
import type { LayerContext } from '../../model/scene';
import type { Shape } from '../../model/shape';
import { getNoise } from '../getNoise';

const STARS_PER_HOUR = 4;

/** Stars reach full brightness when the sun is this far below civil twilight. */
const FADE_IN_DEG = 8;
const MIN_VISIBLE_OPACITY = 0.1;

/** A prime number of star patterns, so that consecutive nights differ. Positions are fractions. */
const PATTERNS = Array.from({ length: 31 }, (_, patternIndex) =>
  Array.from({ length: STARS_PER_HOUR }, (_star, starIndex) => {
    const seed = 3 * (patternIndex * STARS_PER_HOUR + starIndex) + 1;
    return {
      x: getNoise(seed),
      y: (starIndex + getNoise(seed + 1)) / (STARS_PER_HOUR + 1),
      radius: 0.5 + 0.8 * getNoise(seed + 2) ** 2,
    };
  }),
);

/** Stars fade in after civil dusk and hide behind cloud. */
export function buildStarLayer({ columns, layout, getX }: LayerContext): Shape[] {
  const shapes: Shape[] = [];
  for (const { hour, sunAltitudeDeg } of columns) {
    if (!hour.light?.dark || sunAltitudeDeg === null) continue;
    const darkness = clamp((CIVIL_TWILIGHT_ALTITUDE_DEG - sunAltitudeDeg) / FADE_IN_DEG, 0, 1);
    const opacity = darkness * (1 - (hour.weather?.cloudPct ?? 0) / 100);
    if (opacity < MIN_VISIBLE_OPACITY) continue;

    const left = getX(hour.start);
    for (const star of PATTERNS[Math.floor(hour.start / HOUR_MS) % PATTERNS.length] ?? []) {
      shapes.push({
        kind: 'circle',
        x: left + star.x * HOUR_WIDTH,
        y: layout.sky.top + star.radius + star.y * layout.sky.height,
        radius: star.radius,
        fill: SEASCAPE_COLORS.star,
        opacity,
      });
    }
  }
  return shapes;
}
