import { gzipSync } from 'node:zlib';
import { pino } from 'pino';
import { respondWithJson, startFakeProvider } from '~/dev/server/fakeProviders/fakeProvider';
import { FAULTS } from '~/dev/server/fakeProviders/faults';
import { createUpstreamClient } from '../upstreamClient';

let provider;
let client;
let now;

beforeEach(async () => {
  now = 0;
  provider = await startFakeProvider(respondWithJson('ok'));
  client = createUpstreamClient(
    { logger: pino({ level: 'silent' }), getNow: () => now, userAgent: 'test' },
    { name: 'test', url: provider.url, timeoutMs: 30_000, maxInFlight: 3 },
  );
});

afterEach(() => provider.close());

function sendCalls(count) {
  const sendCall = () => client.fetchJson({ query: {}, parseReply: body => body });
  return Promise.all(Array.from({ length: count }, sendCall));
}

/** Advances the clock until a call reaches the provider. */
async function measurePauseSeconds() {
  const start = now;
  const requestCount = provider.requests.length;
  while (provider.requests.length === requestCount) {
    now += 1000;
    await sendCalls(1);
  }
  return (now - start) / 1000;
}

test('queues calls beyond maxInFlight', async () => {
  const heldResponses = [];
  const batchSizes = [];
  function releaseResponses() {
    batchSizes.push(heldResponses.length);
    heldResponses.splice(0).forEach(response => response.end('1'));
  }
  provider.respond = response => {
    if (heldResponses.push(response) === 3) setTimeout(releaseResponses, 20);
  };

  expect(await sendCalls(9)).toEqual(Array(9).fill(1));
  expect(batchSizes).toEqual([3, 3, 3]);
});

test('drops queued calls after a 429', async () => {
  provider.respond = FAULTS.throttles;
  expect(await sendCalls(9)).toEqual(Array(9).fill(null));
  expect(provider.requests).toHaveLength(3);
});

test('doubles the pause after each 429', async () => {
  provider.respond = FAULTS.throttles;
  await sendCalls(3);
  expect([await measurePauseSeconds(), await measurePauseSeconds()]).toEqual([60, 120]);
});

test('resets the pause after a success', async () => {
  provider.respond = FAULTS.throttles;
  await sendCalls(1);
  provider.respond = respondWithJson('ok');
  await measurePauseSeconds();
  provider.respond = FAULTS.throttles;
  await sendCalls(1);
  expect(await measurePauseSeconds()).toBe(60);
});

test.each([
  ['7', 7],
  [new Date(90_000).toUTCString(), 90],
  ['999999', 3600],
  ['soon', 60],
])('pauses after Retry-After "%s" for %d s', async (retryAfter, expected) => {
  provider.respond = respondWithJson({}, 429, { 'Retry-After': retryAfter });
  await sendCalls(1);
  expect(await measurePauseSeconds()).toBe(expected);
});

test('pauses briefly after 20 failures in a row', async () => {
  provider.respond = FAULTS['is overloaded'];
  await sendCalls(20);
  expect(await measurePauseSeconds()).toBe(5);
});

test('refuses valid JSON of more than 2 MB', async () => {
  provider.respond = respondWithJson('x'.repeat(2_000_000));
  expect(await sendCalls(1)).toEqual([null]);
});

test('refuses a small gzipped body that expands to more than 2 MB', async () => {
  const body = gzipSync(JSON.stringify('x'.repeat(2_000_000)));
  const headers = { 'Content-Encoding': 'gzip', 'Content-Length': body.length };
  provider.respond = response => response.writeHead(200, headers).end(body);
  expect(await sendCalls(1)).toEqual([null]);
});
