import { parseIsoDate } from '~/lib/time';
import { createForecastReply } from '~/test/replies';
import { fillWaveOutage } from '../fillWaveOutage';

const TODAY = parseIsoDate('2027-01-08');

/** Fetched at the start of `firstDay`. */
function createReply(firstDay, dayCount, swellM) {
  return createForecastReply({ firstDay, dayCount, getWeather: () => ({ swellM }) });
}

const REPLY_WITHOUT_WAVES = createReply(TODAY, 16, null);
const OUTAGE_REPLY = { ...REPLY_WITHOUT_WAVES, hasWaveOutage: true };
const WEEK_OLD_REPLY = createReply(TODAY - 7, 16, 0.3);

test('each hour takes the waves of the newest cached reply that has them', async () => {
  const cachedReplies = [WEEK_OLD_REPLY, createReply(TODAY, 1, 3)];
  const { hours } = await fillWaveOutage(OUTAGE_REPLY, async () => cachedReplies);
  expect([12, 36, 300].map(index => hours[index].swellM)).toEqual([3, 0.3, null]);
});

test('a cached reply that supplies no waves does not change the age', async () => {
  const reply = await fillWaveOutage(OUTAGE_REPLY, async () => [createReply(TODAY - 7, 1, 3)]);
  expect(reply.fetchedAt).toBe(OUTAGE_REPLY.fetchedAt);
});

test('missing waves stay missing if there is no outage', async () => {
  const reply = await fillWaveOutage(REPLY_WITHOUT_WAVES, async () => [WEEK_OLD_REPLY]);
  expect(reply).toBe(REPLY_WITHOUT_WAVES);
});
