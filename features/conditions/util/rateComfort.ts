import type { HourForecast } from '~/contract';
import { roundTo } from '~/lib/math';
import {
  COMFORT_LIMITS,
  type Comfort,
  type ComfortLevel,
  type ComfortRating,
} from '../model/comfort';
import { getWindSpeeds } from './wind';

export const GUST_WEIGHT = 0.8;

function getRating(windKn: number, swellM: number, level: ComfortLevel): ComfortRating {
  const { settled, mixed } = COMFORT_LIMITS[level];
  if (windKn > mixed.windKn || swellM > mixed.swellM) return 'rough';
  if (windKn > settled.windKn || swellM > settled.swellM) return 'mixed';
  return 'settled';
}

/** `null` when the wind is missing. An hour with no swell value is rated on wind alone. */
export function rateComfort(
  weather: Pick<HourForecast, 'windMs' | 'gustMs' | 'swellM'>,
  level: ComfortLevel,
): Comfort | null {
  const speeds = getWindSpeeds(weather);
  if (!speeds) return null;
  const { windKn, gustKn } = speeds;
  const ratedWindKn = Math.max(windKn, roundTo(gustKn * GUST_WEIGHT, 1));
  const swellM = weather.swellM === null ? null : roundTo(weather.swellM, 2);
  const rating = getRating(ratedWindKn, swellM ?? 0, level);
  return { rating, level, windKn, gustKn, ratedWindKn, swellM };
}
