import { MAX_FORECAST_DAYS } from '~/contract';
import { getHeightBounds } from '~/lib/tideCurve';
import { DAY_MS } from '~/lib/time';
import type { SceneOptions } from '../model/scene';

/** The share of the sky's height that stays clear above the highest water. */
const TOP_SHARE = 0.4;

/** Room under the lowest water for a highlight's label. */
const BOTTOM_MARGIN = 30;

/** Keeps a nearly tideless sea from looking as if it had big tides. */
const MIN_SPAN_M = 0.6;

/**
 * Maps a water height to `y`; `null` if there is no curve. The scale spans a whole cycle of springs
 * and neaps from `start`, however few days are drawn, so that springs look bigger than neaps.
 */
export function createTideScale(
  { conditions: { curve }, layout: { sky } }: SceneOptions,
  start: number,
): ((heightM: number) => number) | null {
  const bounds =
    curve && getHeightBounds(curve, { start, end: start + (MAX_FORECAST_DAYS + 1) * DAY_MS });
  if (!bounds) return null;
  const bottom = sky.top + sky.height - BOTTOM_MARGIN;
  const top = sky.top + sky.height * TOP_SHARE;
  const pointsPerMetre = (bottom - top) / Math.max(MIN_SPAN_M, bounds.maxM - bounds.minM);
  return heightM => bottom - (heightM - bounds.minM) * pointsPerMetre;
}
