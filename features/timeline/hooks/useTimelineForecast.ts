import { useSiteForecast, useUtcToday, type Site, type SiteForecast } from '~/features/forecast';
import { useTierLimits } from '~/features/plus';
import type { EpochDay } from '~/lib/time';

/** A planned day, the night that may follow it, and one more. */
const PLANNED_DAY_COUNT = 3;

/** The days that the tier allows from today, or the days from `plannedDay` if it lies beyond them. */
export function useTimelineForecast(site: Site, plannedDay?: EpochDay): SiteForecast {
  const { forecastDays, hasPlanner } = useTierLimits();
  // The site's own date is not known yet, and can be a day behind UTC's.
  const forecastEndDay = useUtcToday() - 1 + forecastDays;
  const isBeyondForecast =
    hasPlanner && plannedDay !== undefined && plannedDay + 1 >= forecastEndDay;
  return useSiteForecast(
    site,
    isBeyondForecast
      ? { firstDay: plannedDay, dayCount: PLANNED_DAY_COUNT }
      : { dayCount: forecastDays, keepsOffline: true },
  );
}
