import type { HourForecast } from '~/contract';
import { getAngleBetween } from '~/lib/geo';
import { roundTo } from '~/lib/math';
import { KNOTS_PER_METRE_PER_SECOND } from '~/lib/units';

export type ShoreWind = 'onshore' | 'cross-shore' | 'offshore';

/** Onshore and offshore each take a quarter of the compass. */
const SHORE_SECTOR_HALF_WIDTH_DEG = 45;

/** Rounded to 0.1 kn, so that exactly 12 kn is still 12 after its conversion through m/s. */
function toRoundedKnots(speedMs: number): number {
  return roundTo(speedMs * KNOTS_PER_METRE_PER_SECOND, 1);
}

/** The speeds that the rules use: a gust that is missing or below the wind counts as the wind. */
export function getWindSpeeds({
  windMs,
  gustMs,
}: Pick<HourForecast, 'windMs' | 'gustMs'>): { windKn: number; gustKn: number } | null {
  if (windMs === null) return null;
  return { windKn: toRoundedKnots(windMs), gustKn: toRoundedKnots(Math.max(windMs, gustMs ?? 0)) };
}

/** `facingDeg` is the direction from the shore out to sea. */
export function classifyShoreWind(windFromDeg: number, facingDeg: number): ShoreWind {
  const angleDeg = getAngleBetween(windFromDeg, facingDeg);
  if (angleDeg <= SHORE_SECTOR_HALF_WIDTH_DEG) return 'onshore';
  return angleDeg >= 180 - SHORE_SECTOR_HALF_WIDTH_DEG ? 'offshore' : 'cross-shore';
}
