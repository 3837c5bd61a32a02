import { DAY_MS, HOUR_MS, type EpochDay } from '~/lib/time';
import { createTimeZone, getLocalDay } from '~/lib/timeZone';
import type { CachedReply, CacheEntry } from '../model/cacheEntry';
import { ENDPOINTS, type Endpoint } from '../model/endpoint';
import type { ReplyRequest } from '../model/replyRequest';
import { getSource } from './createSiteRequests';
import { isForecastStale } from './forecastAge';

/** Up to an hour out across a clock change, since an entry holds no time zone. */
function estimateToday(entry: CacheEntry, now: number): EpochDay {
  return entry.firstDay + Math.floor((now - entry.start) / DAY_MS);
}

function getEndDay(entry: CacheEntry): EpochDay {
  return entry.firstDay + entry.dayCount;
}

export function countCoveredDays(entry: CacheEntry, request: ReplyRequest, now: number): number {
  const firstDay = request.firstDay ?? estimateToday(entry, now);
  const endDay = firstDay + request.dayCount;
  return Math.min(endDay, getEndDay(entry)) - Math.max(firstDay, entry.firstDay);
}

/** The earlier time allows for a 25-hour day, whose last hour `estimateToday` takes for tomorrow. */
function mayCoverRequest(entry: CacheEntry, request: ReplyRequest, now: number): boolean {
  return [now, now - HOUR_MS].some(time => countCoveredDays(entry, request, time) > 0);
}

/** The entry that covers most of the request's days, and of those the newest. */
export function findBestEntry(
  entries: readonly CacheEntry[],
  request: ReplyRequest,
  now: number,
): CacheEntry | undefined {
  const source = getSource(request);
  const [best] = entries
    .filter(entry => entry.source === source && mayCoverRequest(entry, request, now))
    .map(entry => ({ entry, coveredDayCount: countCoveredDays(entry, request, now) }))
    .sort((a, b) => b.coveredDayCount - a.coveredDayCount || b.entry.fetchedAt - a.entry.fetchedAt);
  return best?.entry;
}

function isExpired({ entry, reply }: CachedReply<Endpoint>, now: number): boolean {
  if ('fetchedAt' in reply && (reply.hasWaveOutage || isForecastStale(reply, now))) return true;
  // The absolute age also expires an entry written while the phone's clock was set ahead.
  return Math.abs(now - entry.fetchedAt) >= ENDPOINTS[entry.endpoint].maxAgeMs;
}

export function needsRefresh(
  cached: CachedReply<Endpoint>,
  request: ReplyRequest,
  now: number,
): boolean {
  // Only an entry of the request's own source is protected from eviction with its site.
  if (cached.entry.source !== getSource(request)) return true;

  const firstDay = request.firstDay ?? getLocalDay(createTimeZone(cached.reply.zone), now);
  const coveredDayCount = countCoveredDays(cached.entry, { ...request, firstDay }, now);
  return isExpired(cached, now) || coveredDayCount < request.dayCount;
}

/** Whether `newEntry` holds every day of `entry` that is not yet past. */
export function isSuperseded(entry: CacheEntry, newEntry: CacheEntry): boolean {
  if (entry.source !== newEntry.source) return false;
  const firstUsefulDay = Math.max(entry.firstDay, estimateToday(newEntry, newEntry.fetchedAt));
  return firstUsefulDay >= newEntry.firstDay && getEndDay(entry) <= getEndDay(newEntry);
}

/** The full-length replies of the marks opened last are evicted only after everything else. */
export function isProtected(entry: CacheEntry, pinnedSources: ReadonlySet<string>): boolean {
  return (
    pinnedSources.has(entry.source) && entry.dayCount >= ENDPOINTS[entry.endpoint].offlineDayCount
  );
}

export function findNextEviction(
  entries: readonly CacheEntry[],
  pinnedSources: ReadonlySet<string>,
): CacheEntry | undefined {
  const oldestFirst = [...entries].sort((a, b) => a.fetchedAt - b.fetchedAt);
  return oldestFirst.find(entry => !isProtected(entry, pinnedSources)) ?? oldestFirst[0];
}
