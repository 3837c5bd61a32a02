import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '~/hooks/useServices';
import { createReplyQuery } from '../api/createReplyQuery';
import type { CachedReply } from '../model/cacheEntry';
import { ENDPOINT_NAMES, type Endpoint, type Replies } from '../model/endpoint';
import type { SiteRequests } from '../model/replyRequest';
import { useReplyCache } from './useReplyCache';

export interface SiteReplies {
  /** Fresh or cached. Each endpoint succeeds or fails by itself. */
  replies: Partial<Replies>;
  /** Endpoints whose last request failed, whether or not a cached reply stands in. */
  failedEndpoints: Endpoint[];
  /** Whether any endpoint has neither a reply nor a failure yet. */
  isLoading: boolean;
  retry: () => Promise<void>;
}

/** A stable `combine` function makes `useQueries` keep its result until one of these changes. */
function summarizeResults<Name extends Endpoint>(results: UseQueryResult<CachedReply<Name>>[]) {
  return results.map(result => {
    // With no data, Query reports a retry as pending; the failure stands until the retry succeeds.
    const hasFailed = result.isError || (!result.data && result.errorUpdateCount > 0);
    return {
      reply: result.data?.reply,
      hasFailed,
      isLoading: result.isLoading && !hasFailed,
      // `refetch` ignores `enabled`, and a disabled request has no days to ask for.
      refetch: result.isEnabled ? result.refetch : undefined,
    };
  });
}

function useEndpointResults<Name extends Endpoint>(
  endpoint: Name,
  requests: readonly SiteRequests[],
) {
  const services = useServices();
  const cache = useReplyCache();
  return useQueries({
    queries: requests.map(siteRequests =>
      createReplyQuery<Name>(services, cache, siteRequests[endpoint]),
    ),
    combine: summarizeResults<Name>,
  });
}

/** One result for each element of `requests`, in order. */
export function useSiteReplies(requests: readonly SiteRequests[]): SiteReplies[] {
  const forecast = useEndpointResults('forecast', requests);
  const tides = useEndpointResults('tides', requests);
  const flow = useEndpointResults('flow', requests);
  const sunMoon = useEndpointResults('sunMoon', requests);

  return useMemo(
    () =>
      tides.map((_, index) => {
        const results = {
          forecast: forecast[index],
          tides: tides[index],
          flow: flow[index],
          sunMoon: sunMoon[index],
        };
        return {
          replies: {
            forecast: results.forecast?.reply,
            tides: results.tides?.reply,
            flow: results.flow?.reply,
            sunMoon: results.sunMoon?.reply,
          },
          failedEndpoints: ENDPOINT_NAMES.filter(name => results[name]?.hasFailed),
          isLoading: ENDPOINT_NAMES.some(name => results[name]?.isLoading),
          async retry() {
            await Promise.all(ENDPOINT_NAMES.map(async name => results[name]?.refetch?.()));
          },
        };
      }),
    [forecast, tides, flow, sunMoon],
  );
}
