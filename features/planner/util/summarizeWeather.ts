import type { HourForecast } from '~/contract';
import { classifyShoreWind, type MarkHour } from '~/features/conditions';
import type { Mark } from '~/features/mark';
import type { Formatter } from '~/lib/format';
import { fromCompassPoint, toCompassPoint } from '~/lib/geo';
import { joinDetails } from '~/lib/text';

/** The forecast hour in which `field` is highest; `null` if no hour has a value for it. */
export function findPeakWeather(
  hours: readonly MarkHour[],
  field: 'windMs' | 'gustMs' | 'swellM',
): HourForecast | null {
  let peak: HourForecast | null = null;
  for (const { weather } of hours) {
    if ((weather?.[field] ?? -Infinity) > (peak?.[field] ?? -Infinity)) peak = weather;
  }
  return peak;
}

/** "onshore", or "cross-shore, then offshore"; `null` unless a shore mark has a `facing`. */
export function describeShoreWinds(
  hours: readonly MarkHour[],
  { kind, facing }: Pick<Mark, 'kind' | 'facing'>,
): string | null {
  if (kind !== 'shore' || !facing) return null;
  const shoreWinds = hours
    .flatMap(hour => hour.weather?.windDirDeg ?? [])
    .map(windFromDeg => classifyShoreWind(windFromDeg, fromCompassPoint(facing)));
  return shoreWinds.length === 0 ? null : [...new Set(shoreWinds)].join(', then ');
}

/** "SW, gusts 17": the direction of the strongest wind, and the strongest gust. */
export function describeWindDetail(hours: readonly MarkHour[], { wind }: Formatter): string {
  const directionDeg = findPeakWeather(hours, 'windMs')?.windDirDeg ?? null;
  const gustMs = findPeakWeather(hours, 'gustMs')?.gustMs ?? null;
  const direction = directionDeg !== null && toCompassPoint(directionDeg);
  const gusts = gustMs !== null && `gusts ${wind.formatNumber(gustMs)}`;
  return joinDetails([direction, gusts], ', ');
}

/** "8 s from SW": the period and direction of the highest swell. */
export function describeSwellDetail(hours: readonly MarkHour[], { wavePeriod }: Formatter): string {
  const { swellPeriodS = null, swellDirDeg = null } = findPeakWeather(hours, 'swellM') ?? {};
  const period = swellPeriodS !== null && wavePeriod.format(swellPeriodS);
  const direction = swellDirDeg !== null && `from ${toCompassPoint(swellDirDeg)}`;
  return joinDetails([period, direction], ' ');
}
