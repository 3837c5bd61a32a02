export const COMFORT_LEVELS = ['cautious', 'standard', 'hardy'] as const;
export type ComfortLevel = (typeof COMFORT_LEVELS)[number];

/** In ascending order of severity. */
export const COMFORT_RATINGS = ['settled', 'mixed', 'rough'] as const;
export type ComfortRating = (typeof COMFORT_RATINGS)[number];

export interface ComfortLimit {
  windKn: number;
  swellM: number;
}

/** The inclusive upper limits of Settled and Mixed. Anything above `mixed` is Rough. */
export const COMFORT_LIMITS: Record<ComfortLevel, Record<'settled' | 'mixed', ComfortLimit>> = {
  cautious: { settled: { windKn: 10, swellM: 0.5 }, mixed: { windKn: 16, swellM: 1.2 } },
  standard: { settled: { windKn: 12, swellM: 0.8 }, mixed: { windKn: 20, swellM: 1.8 } },
  hardy: { settled: { windKn: 15, swellM: 1.2 }, mixed: { windKn: 25, swellM: 2.5 } },
};

/** An hour's rating, with the rounded values that decided it. */
export interface Comfort {
  rating: ComfortRating;
  level: ComfortLevel;
  windKn: number;
  gustKn: number;
  /** The greater of the wind and the weighted gust. */
  ratedWindKn: number;
  /** `null` when the hour is rated on wind alone. */
  swellM: number | null;
}

/** In ascending order of severity. */
export const WIND_AGAINST_TIDE_RATINGS = ['lumpy', 'steep'] as const;
export type WindAgainstTide = (typeof WIND_AGAINST_TIDE_RATINGS)[number];
