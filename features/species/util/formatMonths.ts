import { format } from 'date-fns/format';
import { SEASON_LABELS } from '../model/labels';
import type { Month, Season } from '../model/season';
import { getSeasonState, listBestMonths, listMonthsInSeason, MONTHS } from './calendar';

const MONTH_PATTERNS = { short: 'MMM', long: 'MMMM' };

export function formatMonth(month: Month, style: keyof typeof MONTH_PATTERNS): string {
  return format(new Date(2000, month - 1, 15), MONTH_PATTERNS[style]);
}

function shiftMonth(month: Month, offset: 1 | -1): Month {
  return ((month - 1 + offset + MONTHS.length) % MONTHS.length) + 1;
}

/** "May–Oct", "Apr, Nov–Feb", "all year". A run continues across the new year. */
export function formatMonthRuns(months: readonly Month[]): string {
  if (months.length === MONTHS.length) return 'all year';
  return months
    .filter(month => !months.includes(shiftMonth(month, -1)))
    .map(firstMonth => {
      let lastMonth = firstMonth;
      while (months.includes(shiftMonth(lastMonth, 1))) lastMonth = shiftMonth(lastMonth, 1);
      const start = formatMonth(firstMonth, 'short');
      return lastMonth === firstMonth ? start : `${start}–${formatMonth(lastMonth, 'short')}`;
    })
    .join(', ');
}

/** "best May–Oct", or the months in season where the best ones are unknown. */
export function summarizeSeason(season: Season): string {
  const bestMonths = listBestMonths(season);
  return bestMonths.length > 0
    ? `best ${formatMonthRuns(bestMonths)}`
    : `caught ${formatMonthRuns(listMonthsInSeason(season))}`;
}

/** A month strip in words. Without `hasAllMonths`, it says nothing of other months. */
export function describeSeason(season: Season, currentMonth: Month, hasAllMonths: boolean): string {
  const state = SEASON_LABELS[getSeasonState(season, currentMonth)];
  const sentences = [`${state} in ${formatMonth(currentMonth, 'long')}`];
  if (hasAllMonths) {
    const bestMonths = listBestMonths(season);
    sentences.push(`Season: ${formatMonthRuns(listMonthsInSeason(season))}`);
    if (bestMonths.length > 0) sentences.push(`Best: ${formatMonthRuns(bestMonths)}`);
  }
  return sentences.join('. ');
}
