import type { HourForecast } from '~/contract';
import { getAngleBetween } from '~/lib/geo';
import { roundTo } from '~/lib/math';
import type { WindAgainstTide } from '../model/comfort';
import type { HourFlow } from '../model/tide';
import { getWindSpeeds } from './wind';

/** Wind and stream oppose when their directions of travel differ by more than this. */
const OPPOSING_ANGLE_DEG = 120;
const MIN_GUST_KN = 10;
const MIN_FLOW_KN = 0.5;

/** Inclusive lower limits of gust × stream speed, both in knots. */
const LUMPY_INDEX = 20;
const STEEP_INDEX = 45;

export function rateWindAgainstTide(
  weather: Pick<HourForecast, 'windMs' | 'gustMs' | 'windDirDeg'>,
  flow: HourFlow,
): WindAgainstTide | null {
  const flowKn = Math.abs(flow.speedKn);
  if (flowKn < MIN_FLOW_KN || weather.windDirDeg === null) return null;
  const downwindDeg = weather.windDirDeg + 180;
  if (getAngleBetween(downwindDeg, flow.towardDeg) <= OPPOSING_ANGLE_DEG) return null;

  const speeds = getWindSpeeds(weather);
  if (!speeds || speeds.gustKn < MIN_GUST_KN) return null;

  // Rounding removes floating-point error from a product that lands exactly on a limit.
  const index = roundTo(speeds.gustKn * flowKn, 6);
  if (index >= STEEP_INDEX) return 'steep';
  return index >= LUMPY_INDEX ? 'lumpy' : null;
}
