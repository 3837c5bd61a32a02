import type { SeasonState } from './season';

export const SEASON_LABELS: Record<SeasonState, string> = {
  best: 'At its best',
  inSeason: 'In season',
  outOfSeason: 'Out of season',
};

/** For a list row, which has little room. */
export const SHORT_SEASON_LABELS: Record<SeasonState, string> = {
  best: 'Best',
  inSeason: 'In season',
  outOfSeason: 'Off season',
};

export const NO_PRIME_TIME_MESSAGE = 'No prime time recorded here';
