import { CIVIL_TWILIGHT_ALTITUDE_DEG } from '~/features/conditions';
import { clamp } from '~/lib/math';
import { mixColors } from '~/lib/theme/mixColors';
import { SEASCAPE_COLORS } from '~/lib/theme/seascapeColors';
import { HOUR_MS } from '~/lib/time';
import type { LayerContext } from '../../model/scene';
import type { Shape } from '../../model/shape';
import { getNoise } from '../getNoise';

/** 44 wide and 22 high, with its origin at the top centre. */
const CLOUD_PATH =
  'M -15 22 a 7 7 0 0 1 -0.5 -14 a 6 6 0 0 1 3 0.6 a 10.5 10.5 0 0 1 20.3 -1.2 a 6 6 0 0 1 7.6 3.2 a 5.8 5.8 0 0 1 0.6 11.4 Z';

/** Cover, as a fraction of the sky, below which none is drawn and above which it has no gaps. */
const MIN_COVER = 0.1;
const UNBROKEN_COVER = 0.5;

const MIN_SCALE = 0.45;
const MAX_SCALE = 1.6;
const MAX_NIGHT_SHADE = 0.72;
const TOP_MARGIN = 4;
const MAX_DROP = 14;

const SHADE_STEP_COUNT = 12;
const SHADE_FRACTIONS = Array.from(
  { length: SHADE_STEP_COUNT + 1 },
  (_, step) => step / SHADE_STEP_COUNT,
);

/** Indexed by heaviness, then by darkness. */
const CLOUD_COLORS = SHADE_FRACTIONS.map(heaviness => {
  const { lightCloud, heavyCloud, nightCloud } = SEASCAPE_COLORS;
  const dayColor = mixColors(lightCloud, heavyCloud, heaviness);
  return SHADE_FRACTIONS.map(darkness =>
    mixColors(dayColor, nightCloud, darkness * MAX_NIGHT_SHADE),
  );
});

function getCloudColor(heaviness: number, sunAltitudeDeg: number): string {
  const darkness = clamp(sunAltitudeDeg / (2 * CIVIL_TWILIGHT_ALTITUDE_DEG), 0, 1);
  const shades = CLOUD_COLORS[Math.round(heaviness * SHADE_STEP_COUNT)];
  return shades?.[Math.round(darkness * SHADE_STEP_COUNT)] ?? SEASCAPE_COLORS.lightCloud;
}

/** Cloud grows, joins up and darkens with the forecast cover. */
export function buildCloudLayer(context: LayerContext): Shape[] {
  const backShapes: Shape[] = [];
  const frontShapes: Shape[] = [];
  for (const { hour, x, sunAltitudeDeg } of context.columns) {
    const cover = (hour.weather?.cloudPct ?? 0) / 100;
    const epochHour = Math.floor(hour.start / HOUR_MS);
    const isInFront = epochHour % 2 === 0;
    if (cover < (isInFront ? MIN_COVER : UNBROKEN_COVER)) continue;

    // The back row is a shade darker, which gives an overcast sky its depth.
    const heaviness = cover ** 3 * (isInFront ? 0.72 : 1);
    (isInFront ? frontShapes : backShapes).push({
      kind: 'symbol',
      path: CLOUD_PATH,
      x,
      y:
        context.layout.sky.top +
        TOP_MARGIN +
        (MAX_DROP * (getNoise(epochHour) + Number(isInFront))) / 2,
      scale: MIN_SCALE + (MAX_SCALE - MIN_SCALE) * cover,
      fill: getCloudColor(heaviness, sunAltitudeDeg ?? 0),
    });
  }
  return [...backShapes, ...frontShapes];
}
