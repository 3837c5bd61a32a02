import { HOUR_MS } from '~/lib/time';

/** One value an hour from `start`, with NaN for a missing one. Compact enough to cache by the thousand. */
export interface HourlySeries {
  start: number;
  values: Float32Array;
}

export function createHourlySeries(
  start: number,
  values: readonly (number | null)[],
): HourlySeries {
  return { start, values: new Float32Array(values.map(value => value ?? NaN)) };
}

/** The value for the hour that contains `time`. */
export function getHourlyValue(series: HourlySeries | undefined, time: number): number | null {
  const value = series?.values[Math.floor((time - series.start) / HOUR_MS)];
  return value !== undefined && Number.isFinite(value) ? value : null;
}
