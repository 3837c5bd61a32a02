import { getSunAltitudeDeg, type SkyDay } from '~/features/conditions';
import { DAY_MS } from '~/lib/time';

/** `skyDays` must be consecutive. The result is `null` where they do not reach. */
export function findSunAltitudeDeg(skyDays: readonly SkyDay[], time: number): number | null {
  const firstNoon = skyDays[0]?.solarNoon;
  if (firstNoon === undefined) return null;
  const sky = skyDays[Math.round((time - firstNoon) / DAY_MS)];
  return sky ? getSunAltitudeDeg(sky, time) : null;
}
