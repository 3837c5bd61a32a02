import { HOUR_MS } from '~/lib/time';

/** A tide with low water at midnight UTC, and two peaks either side of each half period. */
export function getDoubleHighWaterM(time: number, periodHours = 12): number {
  const phase = (2 * Math.PI * time) / (periodHours * HOUR_MS);
  return 3 - 2 * Math.cos(phase) - 0.8 * Math.cos(2 * phase);
}
