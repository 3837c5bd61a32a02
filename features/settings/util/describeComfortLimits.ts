import {
  COMFORT_LIMITS,
  formatRatedSwell,
  formatRatedWind,
  type ComfortLevel,
  type ComfortLimit,
  type ComfortRating,
} from '~/features/conditions';
import type { Formatter } from '~/lib/format';

function formatLimit({ windKn, swellM }: ComfortLimit, formatter: Formatter) {
  return { wind: formatRatedWind(windKn, formatter), swell: formatRatedSwell(swellM, formatter) };
}

export function describeComfortLimits(
  level: ComfortLevel,
  formatter: Formatter,
): Record<ComfortRating, string> {
  const settled = formatLimit(COMFORT_LIMITS[level].settled, formatter);
  const mixed = formatLimit(COMFORT_LIMITS[level].mixed, formatter);
  return {
    settled: `Wind up to ${settled.wind}\nand swell up to ${settled.swell}`,
    mixed: 'Anything in between',
    rough: `Wind over ${mixed.wind}\nor swell over ${mixed.swell}`,
  };
}
