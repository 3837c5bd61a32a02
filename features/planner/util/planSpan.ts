import { OFFLINE_DAY_COUNT, type SiteForecastOptions } from '~/features/forecast';
import type { EpochDay } from '~/lib/time';
import type { DaySpan } from '../model/trip';
import { addMonthsToDay } from './calendar';

const DEFAULT_MONTH_COUNT = 6;
const MAX_MONTH_COUNT = 12;

/** The days that a new trip must lie within. */
export function getTripLimits(today: EpochDay): DaySpan {
  return { firstDay: today, lastDay: addMonthsToDay(today, MAX_MONTH_COUNT) };
}

/** The part of `trip` from today on; `null` once it is over. */
export function getRemainingTrip(trip: DaySpan | null, today: EpochDay): DaySpan | null {
  if (!trip || trip.lastDay < today) return null;
  return { firstDay: Math.max(trip.firstDay, today), lastDay: trip.lastDay };
}

export function getPlanSpan(trip: DaySpan | null, today: EpochDay): DaySpan {
  const defaultSpan = { firstDay: today, lastDay: addMonthsToDay(today, DEFAULT_MONTH_COUNT) - 1 };
  return getRemainingTrip(trip, today) ?? defaultSpan;
}

/** The days to request for a plan: its span, and the next day for a window that runs past midnight. */
export function getForecastOptions(trip: DaySpan | null, utcToday: EpochDay): SiteForecastOptions {
  // The mark's zone is not known before the first reply, and its date is within a day of UTC's.
  const earliestToday = utcToday - 1;
  if (!trip || trip.lastDay + 1 < earliestToday + OFFLINE_DAY_COUNT) {
    return { dayCount: OFFLINE_DAY_COUNT, keepsOffline: true };
  }
  const firstDay = Math.max(trip.firstDay, earliestToday);
  return { firstDay, dayCount: trip.lastDay - firstDay + 2 };
}
