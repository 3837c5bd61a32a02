import type { Wish } from '~/features/conditions';
import type { SiteForecast } from '~/features/forecast';
import type { Mark } from '~/features/mark';
import { getDistanceKm } from '~/lib/geo';
import type { EpochDay } from '~/lib/time';
import type { ComparisonOrder, MarkComparison } from '../model/comparison';
import type { WindowDraft } from '../model/fishingWindow';
import { listWindowDays } from './listWindowDays';
import { planDay } from './planDay';
import { findPeakWeather } from './summarizeWeather';

export interface ComparisonOptions {
  origin: Mark;
  day: EpochDay;
  fishingWindow: WindowDraft;
  wish: Wish;
  now: number;
}

export function buildComparison(
  mark: Mark,
  { conditions, replies, isLoading }: Pick<SiteForecast, 'conditions' | 'replies' | 'isLoading'>,
  { origin, day, fishingWindow, wish, now }: ComparisonOptions,
): MarkComparison {
  const options = {
    windows: [fishingWindow],
    span: { firstDay: day, lastDay: day },
  };
  const [windowDay] = conditions ? listWindowDays(conditions, options) : [];
  const windowHours = windowDay?.hours ?? [];
  const remainingHours = windowHours.filter(hour => hour.end > now);
  return {
    mark,
    distanceKm: getDistanceKm(origin, mark),
    replies,
    isLoading,
    zone: conditions?.zone ?? null,
    plannerDay: windowDay ? planDay(windowDay, wish, now) : null,
    hours: remainingHours.length > 0 ? remainingHours : windowHours,
  };
}

/** Lower sorts first; `null` means that the value is missing. */
function getSortKey(comparison: MarkComparison, order: ComparisonOrder): number | null {
  const { distanceKm, plannerDay, hours } = comparison;
  switch (order) {
    case 'distance':
      return distanceKm;
    case 'fill':
      return plannerDay && plannerDay.fill !== 'unknown' ? -plannerDay.fraction : null;
    case 'wind':
      return findPeakWeather(hours, 'windMs')?.windMs ?? null;
    case 'swell':
      return findPeakWeather(hours, 'swellM')?.swellM ?? null;
  }
}

/** Missing values go last, and ties go to the nearer mark. */
export function sortComparisons(
  comparisons: readonly MarkComparison[],
  order: ComparisonOrder,
): MarkComparison[] {
  return comparisons
    .map(comparison => ({ comparison, key: getSortKey(comparison, order) ?? Number.MAX_VALUE }))
    .sort((a, b) => a.key - b.key || a.comparison.distanceKm - b.comparison.distanceKm)
    .map(({ comparison }) => comparison);
}
