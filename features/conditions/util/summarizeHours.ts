import {
  COMFORT_RATINGS,
  WIND_AGAINST_TIDE_RATINGS,
  type ComfortRating,
  type WindAgainstTide,
} from '../model/comfort';
import type { MarkHour } from '../model/markDay';

/** `null` unless every hour has a rating, since an unrated hour could be the worst. */
export function getWorstComfort(hours: readonly MarkHour[]): ComfortRating | null {
  if (hours.some(hour => hour.comfort === null)) return null;
  return (
    COMFORT_RATINGS.findLast(rating => hours.some(hour => hour.comfort?.rating === rating)) ?? null
  );
}

export function getWorstWindAgainstTide(hours: readonly MarkHour[]): WindAgainstTide | null {
  return (
    WIND_AGAINST_TIDE_RATINGS.findLast(rating =>
      hours.some(hour => hour.windAgainstTide === rating),
    ) ?? null
  );
}

export function isRatedOnWindAlone({ comfort }: MarkHour): boolean {
  return comfort?.swellM === null;
}
