import { DAY_MS, parseIsoDate } from '~/lib/time';
import { PIER } from '~/test/marks';
import { createMemoryStorage } from '~/test/memoryStorage';
import { createTidesReply } from '~/test/replies';
import { createSiteRequests } from '../../util/createSiteRequests';
import { createReplyCache } from '../replyCache';

const TODAY = parseIsoDate('2027-01-08');
const NOW = TODAY * DAY_MS;

function createRequest(dayCount, tideStationId) {
  return createSiteRequests({ ...PIER, tideStationId }, { dayCount }, TODAY).tides;
}

/** Caches 16 days of the nearest station and 2 of the picked one, then asks for 16 of the picked one. */
async function countReadableDays(pickedId) {
  const cache = createReplyCache(createMemoryStorage(), Infinity);
  for (const request of [createRequest(16), createRequest(2, pickedId)]) {
    const reply = createTidesReply({ firstDay: TODAY, dayCount: request.dayCount });
    await cache.writeReply(request, reply, NOW);
  }
  return (await cache.readReply(createRequest(16, pickedId), NOW)).entry.dayCount;
}

test('a pick of the nearest station reads the longer reply that was cached without a pick', async () => {
  expect(await countReadableDays('test/harbour')).toBe(16);
});

test('a pick of another station reads only its own reply', async () => {
  expect(await countReadableDays('test/other')).toBe(2);
});
