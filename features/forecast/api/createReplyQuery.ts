import { queryOptions } from '@tanstack/react-query';
import { MINUTE_MS, toIsoDate } from '~/lib/time';
import type { Services } from '~/services';
import type { CachedReply } from '../model/cacheEntry';
import { ENDPOINTS, type Endpoint } from '../model/endpoint';
import type { ReplyRequest } from '../model/replyRequest';
import { needsRefresh } from '../util/cachePolicy';
import type { ReplyCache } from './replyCache';

/** Cached data is published at once; the backend is called only if that is missing, short or old. */
export function createReplyQuery<Name extends Endpoint>(
  { backend, clock }: Pick<Services, 'backend' | 'clock'>,
  cache: ReplyCache,
  request: ReplyRequest<Name>,
) {
  return queryOptions({
    queryKey: ['reply', request],
    enabled: request.dayCount > 0,
    async queryFn({ client, queryKey }): Promise<CachedReply<Name>> {
      const now = clock.getNow();
      const current = client.getQueryData<CachedReply<Name>>(queryKey);
      const cached = await cache.readReply(request, now, current);
      if (cached && !needsRefresh(cached, request, now)) return cached;
      if (cached !== current) client.setQueryData(queryKey, cached);

      const { endpoint, lat, lon, station, firstDay, dayCount } = request;
      const from = firstDay === undefined ? undefined : toIsoDate(firstDay);
      const { fetchReply, completeReply } = ENDPOINTS[endpoint];
      const reply = await fetchReply(backend, { lat, lon, days: dayCount, from, station });
      const completedReply = await completeReply?.(reply, () => cache.readAllReplies(request));
      return cache.writeReply(request, completedReply ?? reply, now);
    },
    // Catches expiry and midnight on an open screen. A check of fresh data does no I/O.
    refetchInterval: MINUTE_MS,
    structuralSharing: false,
  });
}
