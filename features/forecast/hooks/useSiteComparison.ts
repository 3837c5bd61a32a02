import { useDeferredValue, useMemo } from 'react';
import { useSetting } from '~/features/settings';
import type { DayRange } from '~/lib/time';
import type { Site } from '../model/site';
import { buildSiteConditions } from '../util/buildSiteConditions';
import { createSiteRequests } from '../util/createSiteRequests';
import type { SiteForecast } from './useSiteForecast';
import { useSiteReplies } from './useSiteReplies';
import { useUtcToday } from './useUtcToday';

/** The same days at several sites, in the order of `sites`, which should keep its identity. */
export function useSiteComparison(
  sites: readonly Site[],
  { firstDay, dayCount }: DayRange,
): Omit<SiteForecast, 'today'>[] {
  const comfortLevel = useDeferredValue(useSetting('comfort'));
  const utcToday = useUtcToday();
  const results = useSiteReplies(
    sites.map(site => createSiteRequests(site, { firstDay, dayCount }, utcToday)),
  );

  return useMemo(
    () =>
      results.map((result, index) => {
        const site = sites[index];
        const range = { firstDay, dayCount };
        const conditions = site
          ? buildSiteConditions(site, result.replies, range, comfortLevel)
          : null;
        return { ...result, conditions };
      }),
    [results, sites, firstDay, dayCount, comfortLevel],
  );
}
