import type { Month, Season, SeasonState } from '../model/season';

export const MONTHS: readonly Month[] = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

export function getSeasonState(season: Season, month: Month): SeasonState {
  switch (season.months[month - 1]) {
    case 'X':
      return 'best';
    case 'o':
      return 'inSeason';
    default:
      return 'outOfSeason';
  }
}

/** Includes the best months. */
export function listMonthsInSeason(season: Season): Month[] {
  return MONTHS.filter(month => getSeasonState(season, month) !== 'outOfSeason');
}

export function listBestMonths(season: Season): Month[] {
  return MONTHS.filter(month => getSeasonState(season, month) === 'best');
}
