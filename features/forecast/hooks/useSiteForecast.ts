import { useDeferredValue, useEffect, useMemo } from 'react';
import { useSetting } from '~/features/settings';
import { useClockValue } from '~/hooks/useClockValue';
import type { EpochDay } from '~/lib/time';
import { getLocalDay } from '~/lib/timeZone';
import { OFFLINE_DAY_COUNT } from '../model/endpoint';
import type { DaySelection } from '../model/replyRequest';
import type { Site } from '../model/site';
import type { SiteConditions } from '../model/siteConditions';
import { buildSiteConditions } from '../util/buildSiteConditions';
import { createSiteRequests } from '../util/createSiteRequests';
import { decodeTimeZone } from '../util/decodeReplies';
import { useReplyCache } from './useReplyCache';
import { useSiteReplies, type SiteReplies } from './useSiteReplies';
import { useUtcToday } from './useUtcToday';

export interface SiteForecastOptions extends DaySelection {
  /**
   * Fetches six months from today, and keeps them through cache eviction. For a mark that the
   * angler has opened; lists and comparisons fetch only the days that they show.
   */
  keepsOffline?: boolean;
}

export interface SiteForecast extends SiteReplies {
  /** `null`, like `today`, until the first reply gives the site's time zone. */
  conditions: SiteConditions | null;
  today: EpochDay | null;
}

export function useSiteForecast(
  { lat, lon, tideStationId, flowStationId }: Site,
  { firstDay, dayCount, keepsOffline = false }: SiteForecastOptions,
): SiteForecast {
  const cache = useReplyCache();
  const comfortLevel = useDeferredValue(useSetting('comfort'));
  const utcToday = useUtcToday();

  const site = useMemo(
    () => ({ lat, lon, tideStationId, flowStationId }),
    [lat, lon, tideStationId, flowStationId],
  );
  const requests = useMemo(() => {
    const selection = keepsOffline ? { dayCount: OFFLINE_DAY_COUNT } : { firstDay, dayCount };
    return createSiteRequests(site, selection, utcToday);
  }, [site, keepsOffline, firstDay, dayCount, utcToday]);

  useEffect(() => {
    if (keepsOffline) void cache.pinSite(requests);
  }, [cache, keepsOffline, requests]);

  const [siteReplies] = useSiteReplies([requests]) as [SiteReplies];
  const { forecast, tides, flow, sunMoon } = siteReplies.replies;
  const replies = useMemo(
    () => ({ forecast, tides, flow, sunMoon }),
    [forecast, tides, flow, sunMoon],
  );
  const zone = useMemo(() => decodeTimeZone(replies), [replies]);
  const today = useClockValue(now => zone && getLocalDay(zone, now));

  const conditions = useMemo(() => {
    if (today === null) return null;
    return buildSiteConditions(
      site,
      replies,
      { firstDay: firstDay ?? today, dayCount },
      comfortLevel,
    );
  }, [site, replies, firstDay, today, dayCount, comfortLevel]);

  return { ...siteReplies, replies, conditions, today };
}
