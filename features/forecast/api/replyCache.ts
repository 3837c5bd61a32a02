import { parseJson } from '~/lib/parseJson';
import type { KeyValueStorage } from '~/lib/persistence';
import { createTaskQueue } from '~/lib/taskQueue';
import { createTimeZone, getDayStart, getLocalDay } from '~/lib/timeZone';
import type { CachedReply, CacheEntry } from '../model/cacheEntry';
import { ENDPOINTS, type Endpoint, type Replies } from '../model/endpoint';
import type { ReplyRequest } from '../model/replyRequest';
import {
  countCoveredDays,
  findBestEntry,
  findNextEviction,
  isProtected,
  isSuperseded,
} from '../util/cachePolicy';
import { getSource } from '../util/createSiteRequests';
import { getReplyFirstDay } from '../util/getReplyFirstDay';
import { createCacheStorage } from './cacheStorage';
import { createPinnedSites } from './pinnedSites';

/** Bounds the list of keys, which is read at start-up, however small the replies are. */
const MAX_ENTRY_COUNT = 600;

function getStationId(reply: Replies[Endpoint]): string | undefined {
  return 'station' in reply ? reply.station?.id : undefined;
}

export type ReplyCache = ReturnType<typeof createReplyCache>;

/** The backend's replies in storage, within `budgetChars`. None of its functions rejects. */
export function createReplyCache(keyValueStorage: KeyValueStorage, budgetChars: number) {
  const storage = createCacheStorage(keyValueStorage);
  const pinnedSites = createPinnedSites(keyValueStorage);
  const enqueueTask = createTaskQueue();

  async function load(): Promise<void> {
    await Promise.all([storage.loadIndex(), pinnedSites.loadPins()]);
  }

  /** `current` is returned as it is, with no read, if it is still the best entry. */
  async function readBestReply<Name extends Endpoint>(
    request: ReplyRequest<Name>,
    now: number,
    current?: CachedReply<Name>,
  ): Promise<CachedReply<Name> | undefined> {
    const entries = current ? [current.entry, ...storage.listEntries()] : storage.listEntries();
    const entry = findBestEntry(entries, request, now);
    if (!entry || entry === current?.entry) return current;

    let text: string | null;
    try {
      text = await storage.readText(entry);
    } catch {
      return current;
    }
    const reply = parseJson(text, ENDPOINTS[request.endpoint].schema);
    if (reply) return { entry, reply };
    await storage.removeEntry(entry);
    return readBestReply(request, now, current);
  }

  /** A picked station can be the nearest one, for which more days may be cached without a station. */
  async function readReply<Name extends Endpoint>(
    request: ReplyRequest<Name>,
    now: number,
    current?: CachedReply<Name>,
  ): Promise<CachedReply<Name> | undefined> {
    const cached = await readBestReply(request, now, current);
    const dayCount = cached ? countCoveredDays(cached.entry, request, now) : 0;
    if (request.station === undefined || dayCount === request.dayCount) return cached;

    const nearest = await readBestReply({ ...request, station: undefined }, now, current);
    if (!nearest || getStationId(nearest.reply) !== request.station) return cached;
    return countCoveredDays(nearest.entry, request, now) > dayCount ? nearest : cached;
  }

  /** Every readable reply for the request's site, whatever its days, with the last written first. */
  async function readAllReplies<Name extends Endpoint>(
    request: ReplyRequest<Name>,
  ): Promise<Replies[Name][]> {
    const source = getSource(request);
    const entries = storage
      .listEntries()
      .filter(entry => entry.source === source)
      .sort((first, second) => second.fetchedAt - first.fetchedAt);
    const texts = await Promise.all(
      entries.map(entry => storage.readText(entry).catch(() => null)),
    );
    return texts.flatMap(text => parseJson(text, ENDPOINTS[request.endpoint].schema) ?? []);
  }

  /** Removes the least valuable entry, and returns whether there was one to remove. */
  async function evictEntry({ includeProtected }: { includeProtected: boolean }): Promise<boolean> {
    const pinnedSources = pinnedSites.getSources();
    const entry = findNextEviction(storage.listEntries(), pinnedSources);
    if (!entry || (!includeProtected && isProtected(entry, pinnedSources))) return false;
    await storage.removeEntry(entry);
    return true;
  }

  function isOverBudget(): boolean {
    const entries = storage.listEntries();
    const charCount = entries.reduce((sum, entry) => sum + entry.charCount, 0);
    return charCount > budgetChars || entries.length > MAX_ENTRY_COUNT;
  }

  async function saveEntry(entry: CacheEntry, text: string): Promise<void> {
    try {
      await storage.writeText(entry, text);
    } catch {
      if (await evictEntry({ includeProtected: false })) await saveEntry(entry, text);
      return;
    }
    for (const other of storage.listEntries()) {
      if (other !== entry && isSuperseded(other, entry)) await storage.removeEntry(other);
    }
    while (isOverBudget()) await evictEntry({ includeProtected: true });
  }

  /** Returns the reply with its entry even if storage had no room for it. */
  async function writeReply<Name extends Endpoint>(
    request: ReplyRequest<Name>,
    reply: Replies[Name],
    fetchedAt: number,
  ): Promise<CachedReply<Name>> {
    const text = JSON.stringify(reply);
    const zone = createTimeZone(reply.zone);
    // Around midnight, the backend's today can differ from that of the phone's clock.
    const firstDay =
      request.firstDay ?? getReplyFirstDay(reply, zone) ?? getLocalDay(zone, fetchedAt);
    const entry: CacheEntry = {
      endpoint: request.endpoint,
      source: getSource(request),
      firstDay,
      dayCount: request.dayCount,
      start: getDayStart(zone, firstDay),
      fetchedAt,
      charCount: text.length,
    };
    await enqueueTask(() => saveEntry(entry, text));
    return { entry, reply };
  }

  return { load, readReply, readAllReplies, writeReply, evictEntry, pinSite: pinnedSites.pinSite };
}
