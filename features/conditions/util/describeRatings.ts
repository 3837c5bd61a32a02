import type { ComfortRating, WindAgainstTide } from '../model/comfort';
import { COMFORT_LABELS, WIND_AGAINST_TIDE_LABELS } from '../model/labels';

/** "Settled", or "Settled, Lumpy with wind against tide". */
export function describeRatings(
  rating: ComfortRating,
  windAgainstTide: WindAgainstTide | null,
): string {
  const comfort = COMFORT_LABELS[rating];
  if (!windAgainstTide) return comfort;
  return `${comfort}, ${WIND_AGAINST_TIDE_LABELS[windAgainstTide]} with wind against tide`;
}
