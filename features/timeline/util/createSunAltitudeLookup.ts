import { createSunAltitudeCurve, type SkyDay } from '~/features/conditions';
import { DAY_MS } from '~/lib/time';

/** `skyDays` must be consecutive. The lookup gives degrees, or `null` where they do not reach. */
export function createSunAltitudeLookup(
  skyDays: readonly SkyDay[],
): (time: number) => number | null {
  const curves = skyDays.map(createSunAltitudeCurve);
  const firstNoon = skyDays[0]?.solarNoon ?? 0;
  return time => curves[Math.round((time - firstNoon) / DAY_MS)]?.(time) ?? null;
}
