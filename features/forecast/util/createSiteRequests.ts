import { MAX_FORECAST_DAYS } from '~/contract';
import { clamp, roundTo } from '~/lib/math';
import type { EpochDay } from '~/lib/time';
import type { DaySelection, ReplyRequest, SiteRequests } from '../model/replyRequest';
import { NO_FLOW_STATION, type Site } from '../model/site';

/** About 100 m: enough for any forecast, and too coarse to give a mark away. */
const POSITION_DECIMALS = 3;

/** A forecast always starts today. 0 means that the selection lies wholly beyond it. */
function getForecastDayCount({ firstDay, dayCount }: DaySelection, utcToday: EpochDay): number {
  if (firstDay === undefined) return Math.min(dayCount, MAX_FORECAST_DAYS);
  // The site's zone may not be known yet, and its date is within one day of UTC's.
  if (firstDay > utcToday + MAX_FORECAST_DAYS) return 0;
  return clamp(firstDay + dayCount - (utcToday - 1), 1, MAX_FORECAST_DAYS);
}

export function createSiteRequests(
  site: Site,
  selection: DaySelection,
  utcToday: EpochDay,
): SiteRequests {
  const position = {
    lat: roundTo(site.lat, POSITION_DECIMALS),
    lon: roundTo(site.lon, POSITION_DECIMALS),
  };
  const span = { ...position, firstDay: selection.firstDay, dayCount: selection.dayCount };
  // With flow turned off, the nearest station's reply still lists the stations to pick from.
  const flowStation = site.flowStationId === NO_FLOW_STATION ? undefined : site.flowStationId;
  return {
    forecast: {
      endpoint: 'forecast',
      ...position,
      dayCount: getForecastDayCount(selection, utcToday),
    },
    tides: { endpoint: 'tides', ...span, station: site.tideStationId },
    flow: { endpoint: 'flow', ...span, station: flowStation },
    sunMoon: { endpoint: 'sunMoon', ...span },
  };
}

/** Replies with the same source differ only in their days. */
export function getSource({ endpoint, lat, lon, station = '' }: ReplyRequest): string {
  return `${endpoint} ${lat} ${lon} ${station}`;
}
