import { QueryClient } from '@tanstack/react-query';
import { DAY_MS, HOUR_MS, parseIsoDate, toIsoInstant } from '~/lib/time';
import { PIER } from '~/test/marks';
import { createMemoryStorage } from '~/test/memoryStorage';
import { createTestReplies } from '~/test/replies';
import { createSiteRequests } from '../../util/createSiteRequests';
import { createReplyQuery } from '../createReplyQuery';
import { createReplyCache } from '../replyCache';

const TODAY = parseIsoDate('2027-01-08');
const REPLIES = createTestReplies({ firstDay: TODAY, dayCount: 16 });
const NOW = Date.parse(REPLIES.forecast.fetchedAt);

/** A query for one day, `ageMs` after 16 days were cached. */
async function createScenario(
  endpoint,
  ageMs,
  fetchReply = async () => REPLIES[endpoint],
  site = PIER,
) {
  const cache = createReplyCache(createMemoryStorage(), Infinity);
  await cache.writeReply(
    createSiteRequests(PIER, { dayCount: 16 }, TODAY)[endpoint],
    REPLIES[endpoint],
    NOW,
  );
  const backendMock = jest.fn(fetchReply);
  const services = {
    backend: { getForecast: backendMock, getTides: backendMock },
    clock: { getNow: () => NOW + ageMs },
  };
  const query = createReplyQuery(
    services,
    cache,
    createSiteRequests(site, { dayCount: 1 }, TODAY)[endpoint],
  );
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  return {
    backendMock,
    runQuery: () => client.fetchQuery(query),
    getPublishedReply: () => client.getQueryData(query.queryKey)?.reply,
  };
}

test.each([
  ['forecast', 3 * HOUR_MS - 1, 0],
  ['forecast', 3 * HOUR_MS, 1],
  ['tides', 15 * DAY_MS, 0],
  ['tides', 16 * DAY_MS, 1],
])('a %s reply cached %i ms ago causes %i requests', async (endpoint, ageMs, expectedCount) => {
  const { backendMock, runQuery } = await createScenario(endpoint, ageMs);
  await runQuery();
  expect(backendMock).toHaveBeenCalledTimes(expectedCount);
});

test('an expired forecast is published before the backend answers', async () => {
  let replyDuringRequest;
  const scenario = await createScenario('forecast', 4 * HOUR_MS, async () => {
    replyDuringRequest = scenario.getPublishedReply();
    return REPLIES.forecast;
  });
  await scenario.runQuery();
  expect(replyDuringRequest).toEqual(REPLIES.forecast);
});

test('a failed refresh leaves the cached forecast published', async () => {
  const scenario = await createScenario('forecast', 4 * HOUR_MS, () =>
    Promise.reject(new Error('status 502')),
  );
  await expect(scenario.runQuery()).rejects.toThrow('status 502');
  expect(scenario.getPublishedReply()).toEqual(REPLIES.forecast);
});

describe('a refresh during a wave outage', () => {
  const outageReply = {
    ...REPLIES.forecast,
    fetchedAt: toIsoInstant(NOW + 4 * HOUR_MS),
    hasWaveOutage: true,
    hours: REPLIES.forecast.hours.map(hour => ({ ...hour, windMs: 4, swellM: null })),
  };
  let reply;

  beforeAll(async () => {
    const scenario = await createScenario('forecast', 4 * HOUR_MS, async () => outageReply);
    ({ reply } = await scenario.runQuery());
  });

  test('joins the new wind to the cached swell', () => {
    expect(reply.hours[9]).toMatchObject({ windMs: 4, swellM: REPLIES.forecast.hours[9].swellM });
  });

  test('has the age of the cached swell', () => {
    expect(reply.fetchedAt).toBe(REPLIES.forecast.fetchedAt);
  });

  test('is repeated a minute later', async () => {
    const instants = ['2027-01-08T04:00Z', '2027-01-08T04:01Z'];
    expect(await countRequests('forecast', outageReply, instants)).toBe(2);
  });
});

test('a request carries the position to three decimals, and no name or id', async () => {
  const site = { ...PIER, lat: 50.613728, lon: -2.531094 };
  const { backendMock, runQuery } = await createScenario('forecast', 0, undefined, site);
  await runQuery();
  expect(backendMock).toHaveBeenCalledWith({ lat: 50.614, lon: -2.531, days: 1 });
});

/** Runs a one-day query at each of `instants`, with a backend that always answers `reply`. */
async function countRequests(endpoint, reply, instants) {
  const fetchReply = jest.fn(async () => reply);
  const clock = { getNow: jest.fn() };
  const backend = {
    getForecast: fetchReply,
    getTides: fetchReply,
    getFlow: fetchReply,
    getSunMoon: fetchReply,
  };
  const query = createReplyQuery(
    { backend, clock },
    createReplyCache(createMemoryStorage(), Infinity),
    createSiteRequests(PIER, { dayCount: 1 }, TODAY)[endpoint],
  );
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  for (const instant of instants) {
    clock.getNow.mockReturnValue(Date.parse(instant));
    await client.fetchQuery(query);
  }
  return fetchReply.mock.calls.length;
}

function createOneDayReplies(date) {
  return createTestReplies({ firstDay: parseIsoDate(date), dayCount: 1 });
}

test('a forecast is refreshed three hours after the backend received it', async () => {
  const reply = { ...REPLIES.forecast, fetchedAt: '2027-01-08T09:00:00.000Z' };
  const instants = ['2027-01-08T09:55Z', '2027-01-08T12:00Z'];
  expect(await countRequests('forecast', reply, instants)).toBe(2);
});

describe.each(['forecast', 'tides', 'flow', 'sunMoon'])('a one-day %s reply', endpoint => {
  const replies = createOneDayReplies('2027-01-08');
  replies.forecast.fetchedAt = '2027-01-08T23:50:00.000Z';

  test('is reused until midnight', async () => {
    const instants = ['2027-01-08T23:55Z', '2027-01-08T23:59Z'];
    expect(await countRequests(endpoint, replies[endpoint], instants)).toBe(1);
  });

  test('is refreshed if the phone’s clock passed midnight before the backend’s', async () => {
    const instants = ['2027-01-09T00:01Z', '2027-01-09T00:05Z'];
    expect(await countRequests(endpoint, replies[endpoint], instants)).toBe(2);
  });
});

test('tides are refreshed at the midnight that ends a 23-hour day', async () => {
  const { tides } = createOneDayReplies('2027-03-28');
  expect(await countRequests('tides', tides, ['2027-03-28T12:00Z', '2027-03-28T23:10Z'])).toBe(2);
});

test('tides are reused in the last hour of a 25-hour day', async () => {
  const { tides } = createOneDayReplies('2027-10-31');
  expect(await countRequests('tides', tides, ['2027-10-31T12:00Z', '2027-10-31T23:10Z'])).toBe(1);
});
