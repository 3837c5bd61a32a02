import { DAY_MS, parseIsoDate } from '~/lib/time';
import { PIER } from '~/test/marks';
import { createMemoryStorage } from '~/test/memoryStorage';
import { createTidesReply } from '~/test/replies';
import { OFFLINE_DAY_COUNT } from '../../model/endpoint';
import { createSiteRequests } from '../../util/createSiteRequests';
import { createEvictingStorage } from '../createEvictingStorage';
import { createReplyCache } from '../replyCache';

const TODAY = parseIsoDate('2027-01-08');
const NOW = Date.parse('2027-01-08T10:00Z');
const REPLY = createTidesReply({ firstDay: TODAY, dayCount: 1 });
const REPLY_CHARS = JSON.stringify(REPLY).length;

function createRequests(site = {}, selection = { dayCount: OFFLINE_DAY_COUNT }) {
  return createSiteRequests({ ...PIER, ...site }, selection, TODAY);
}

async function loadCache(storage = createMemoryStorage(), budgetChars = Infinity) {
  const cache = createReplyCache(storage, budgetChars);
  await cache.load();
  return cache;
}

async function openSite(cache, site, now = NOW) {
  await cache.pinSite(createRequests(site));
  await cache.writeReply(createRequests(site).tides, REPLY, now);
}

async function hasSite(cache, site) {
  return (await cache.readReply(createRequests(site).tides, NOW)) !== undefined;
}

function listEntryKeys(storage) {
  return [...storage.values.keys()].filter(key => key.startsWith('youngflood.cache:'));
}

test('a reply survives a restart', async () => {
  const storage = createMemoryStorage();
  await openSite(await loadCache(storage));
  const cached = await (await loadCache(storage)).readReply(createRequests().tides, NOW);
  expect(cached.reply).toEqual(REPLY);
});

test('a six-month reply serves a one-day request four days later', async () => {
  const cache = await loadCache();
  await openSite(cache);
  const cached = await cache.readReply(createRequests({}, { dayCount: 1 }).tides, NOW + 4 * DAY_MS);
  expect(cached.entry.dayCount).toBe(OFFLINE_DAY_COUNT);
});

test.each([{ lat: 51.6 }, { tideStationId: 'other' }])(
  'a site changed to %o does not get the old reply',
  async changes => {
    const cache = await loadCache();
    await openSite(cache);
    expect(await hasSite(cache, changes)).toBe(false);
  },
);

test('a newer reply replaces the one that it covers', async () => {
  const storage = createMemoryStorage();
  const cache = await loadCache(storage);
  await openSite(cache, {}, NOW);
  await openSite(cache, {}, NOW + DAY_MS);
  expect(listEntryKeys(storage)).toHaveLength(1);
});

test('a one-day reply does not replace a six-month one', async () => {
  const cache = await loadCache();
  await openSite(cache);
  await cache.writeReply(createRequests({}, { dayCount: 1 }).tides, REPLY, NOW + 1);
  expect((await cache.readReply(createRequests().tides, NOW)).entry.dayCount).toBe(
    OFFLINE_DAY_COUNT,
  );
});

test('a corrupt entry is removed when it is read', async () => {
  const storage = createMemoryStorage();
  const cache = await loadCache(storage);
  await openSite(cache);
  await storage.setItem(listEntryKeys(storage)[0], '{"zone":');
  expect(await hasSite(cache)).toBe(false);
  expect(listEntryKeys(storage)).toEqual([]);
});

test('the ten sites opened last outlive any number of list requests', async () => {
  const cache = await loadCache(createMemoryStorage(), 12 * REPLY_CHARS);
  const latitudes = [...Array(11).keys()];
  for (const lat of latitudes) await openSite(cache, { lat });
  for (let lat = 20; lat < 60; lat += 1) {
    await cache.writeReply(createRequests({ lat }, { dayCount: 1 }).tides, REPLY, NOW + lat);
  }
  const cachedFlags = await Promise.all(latitudes.map(lat => hasSite(cache, { lat })));
  expect(cachedFlags).toEqual([false, ...Array(10).fill(true)]);
});

test('the cache stays within its budget', async () => {
  const storage = createMemoryStorage();
  const cache = await loadCache(storage, 3 * REPLY_CHARS);
  for (let lat = 0; lat < 8; lat += 1) await openSite(cache, { lat });
  expect(listEntryKeys(storage)).toHaveLength(3);
});

test('a reply is still returned when storage has no room for it', async () => {
  const cache = await loadCache(createMemoryStorage({}, { maxTotalBytes: 10 }));
  expect((await cache.writeReply(createRequests().tides, REPLY, NOW)).reply).toBe(REPLY);
});

test('a list request does not evict a pinned site from full storage', async () => {
  const cache = await loadCache(createMemoryStorage({}, { maxTotalBytes: 1.5 * REPLY_CHARS }));
  await openSite(cache);
  await cache.writeReply(createRequests({ lat: 20 }, { dayCount: 1 }).tides, REPLY, NOW + 1);
  expect(await hasSite(cache)).toBe(true);
});

test('a write of user data to full storage evicts cached replies, pinned ones too', async () => {
  const storage = createMemoryStorage({}, { maxTotalBytes: 1.5 * REPLY_CHARS });
  const cache = await loadCache(storage);
  await openSite(cache);
  await createEvictingStorage(storage, cache).setItem('marks', 'x'.repeat(REPLY_CHARS));
  expect(await storage.getItem('marks')).toHaveLength(REPLY_CHARS);
});

test('a one-day reply is found in the last hour of a 25-hour day', async () => {
  const cache = await loadCache();
  const request = createRequests({}, { dayCount: 1 }).tides;
  const reply = createTidesReply({ firstDay: parseIsoDate('2027-10-31'), dayCount: 1 });
  await cache.writeReply(request, reply, Date.parse('2027-10-31T10:00Z'));
  expect(await cache.readReply(request, Date.parse('2027-10-31T23:30Z'))).toMatchObject({ reply });
});
