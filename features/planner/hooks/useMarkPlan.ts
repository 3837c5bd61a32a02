import { useDeferredValue, useMemo } from 'react';
import { useSiteForecast, useUtcToday, type SiteForecast } from '~/features/forecast';
import type { Mark } from '~/features/mark';
import { useNow } from '~/hooks/useNow';
import type { EpochDay } from '~/lib/time';
import type { PlannerPrefs } from '../model/plannerPrefs';
import type { DaySpan } from '../model/trip';
import { usePlannerPrefs } from '../store/prefsStore';
import { useFishingWindows } from '../store/windowsTable';
import { buildPlan, type Plan } from '../util/buildPlan';
import { getDataStatus, type DataStatus } from '../util/getDataStatus';
import { listWindowDays } from '../util/listWindowDays';
import { getForecastOptions, getPlanSpan } from '../util/planSpan';
import { toWish } from '../util/toWish';

export interface MarkPlan extends Plan {
  mark: Mark;
  /** The preferences that gave this plan, which can be one render behind the saved ones. */
  prefs: PlannerPrefs;
  forecast: SiteForecast;
  /** The date at the mark, or in UTC until a reply gives the mark's zone. */
  today: EpochDay;
  span: DaySpan;
  dataStatus: DataStatus;
}

/** The saved windows and preferences, planned at `mark`. It has no days until a reply arrives. */
export function useMarkPlan(mark: Mark): MarkPlan {
  const windows = useDeferredValue(useFishingWindows());
  const prefs = useDeferredValue(usePlannerPrefs());
  const now = useNow();
  const utcToday = useUtcToday();
  const forecast = useSiteForecast(mark, getForecastOptions(prefs.trip, utcToday));
  const { conditions } = forecast;
  const today = forecast.today ?? utcToday;

  const span = useMemo(() => getPlanSpan(prefs.trip, today), [prefs.trip, today]);
  const windowDays = useMemo(
    () => (conditions ? listWindowDays(conditions, { windows, span }) : []),
    [conditions, windows, span],
  );
  const plan = useMemo(() => buildPlan(windowDays, prefs, now), [windowDays, prefs, now]);

  const dataStatus = getDataStatus(mark, forecast, plan, toWish(prefs));
  return { ...plan, mark, prefs, forecast, today, span, dataStatus };
}
