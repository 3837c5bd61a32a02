import { pino } from 'pino';
import { DAY_MS, HOUR_MS } from '~/lib/time';
import { createApp } from '../app';
import { PIER, serveApp, startTestBackend } from './testBackend';

const TIDES = `/tides?${PIER}&days=1`;

describe('caching', () => {
  test('a reply for today expires at local midnight', async () => {
    const { sendGet } = await startTestBackend();
    const { headers } = await sendGet(TIDES);
    expect(headers.get('Cache-Control')).toBe(`public, max-age=${13.5 * 3600}`);
  });

  test('a cached reply states only its remaining lifetime', async () => {
    const { sendGet, clock } = await startTestBackend();
    await sendGet(TIDES);
    clock.now += 13 * HOUR_MS;
    expect((await sendGet(TIDES)).headers.get('Cache-Control')).toBe('public, max-age=1800');
  });

  test("yesterday's reply is not reused", async () => {
    const { sendGet, clock } = await startTestBackend();
    await sendGet(TIDES);
    clock.now += DAY_MS;
    expect((await sendGet(TIDES)).body.curve.start).toBe('2027-01-08T00:00:00.000Z');
  });

  test('a matching ETag gets a 304 that a browser can read', async () => {
    const { sendGet } = await startTestBackend();
    const etag = (await sendGet(TIDES)).headers.get('ETag');
    const { status, headers } = await sendGet(TIDES, { 'If-None-Match': etag });
    expect(status).toBe(304);
    expect(headers.get('Access-Control-Allow-Origin')).toBe('*');
  });

  test("another reply's ETag gets a 200", async () => {
    const { sendGet } = await startTestBackend();
    const etag = (await sendGet(`${TIDES}&from=2027-02-01`)).headers.get('ETag');
    expect((await sendGet(TIDES, { 'If-None-Match': etag })).status).toBe(200);
  });
});

test.each([
  ['gzip, br', 'gzip'],
  ['identity', null],
  ['gzip;q=0', null],
])('Accept-Encoding "%s" gets the encoding %s', async (acceptEncoding, expected) => {
  const { sendGet } = await startTestBackend();
  const { headers, body } = await sendGet(TIDES, { 'Accept-Encoding': acceptEncoding });
  expect(headers.get('Content-Encoding')).toBe(expected);
  expect(body.station.name).toBe('Penarth');
});

describe('rate limit', () => {
  async function listStatuses(forwardedAddresses, environment = {}) {
    const { sendGet } = await startTestBackend({ RATE_LIMIT_PER_MINUTE: '1', ...environment });
    const statuses = [];
    for (const address of forwardedAddresses) {
      statuses.push((await sendGet(TIDES, { 'X-Forwarded-For': address })).status);
    }
    return statuses;
  }

  test('refuses with Retry-After', async () => {
    const { sendGet } = await startTestBackend({ RATE_LIMIT_PER_MINUTE: '1' });
    await sendGet(TIDES);
    const { status, headers, body } = await sendGet(TIDES);
    expect([status, body.error.code]).toEqual([429, 'rate_limited']);
    expect(headers.get('Retry-After')).toMatch(/^[1-9]\d?$/);
  });

  test('exempts /health', async () => {
    const { sendGet } = await startTestBackend({ RATE_LIMIT_PER_MINUTE: '1' });
    await sendGet(TIDES);
    expect((await sendGet('/health')).status).toBe(200);
  });

  test('counts each client behind a trusted proxy separately', async () => {
    expect(await listStatuses(['192.0.2.1', '192.0.2.2', '192.0.2.1'])).toEqual([200, 200, 429]);
  });

  test("ignores addresses that a client put before the proxy's", async () => {
    expect(await listStatuses(['192.0.2.8, 192.0.2.1', '192.0.2.9, 192.0.2.1'])).toEqual([
      200, 429,
    ]);
  });

  test('ignores the header from an untrusted peer', async () => {
    const statuses = await listStatuses(['192.0.2.1', '192.0.2.2'], { TRUSTED_PROXIES: 'none' });
    expect(statuses).toEqual([200, 429]);
  });

  test('counts an IPv6 /64 as one client', async () => {
    const addresses = ['2001:db8:0:1::1', '2001:db8:0:2::1', '2001:db8:0:1::2'];
    expect(await listStatuses(addresses)).toEqual([200, 200, 429]);
  });

  test('counts IPv4-mapped addresses as IPv4', async () => {
    const addresses = ['::ffff:192.0.2.1', '::ffff:192.0.2.2', '192.0.2.1'];
    expect(await listStatuses(addresses)).toEqual([200, 200, 429]);
  });
});

test.each([
  [TIDES, '/tides', 200],
  ['/geocode?q=Penarth', '/geocode', 200],
  ['/tides?lat=51.5', '/tides', 400],
  ['/Penarth/51.5', '/*', 404],
])('the log of %s holds only its route and outcome', async (path, route, status) => {
  const { sendGet, logLines } = await startTestBackend();
  await sendGet(path);
  expect(logLines.map(line => JSON.parse(line))).toEqual([
    { level: 30, msg: 'request', method: 'GET', route, status, durationMs: expect.any(Number) },
  ]);
});

test('an unknown path gets a JSON 404', async () => {
  const { sendGet } = await startTestBackend();
  expect(await sendGet('/marks')).toMatchObject({
    status: 404,
    body: { error: { code: 'not_found' } },
  });
});

test('an unexpected error gets a 500 that does not reveal it', async () => {
  const app = createApp({
    weatherSource: { getWeather: () => Promise.reject(new Error('internal detail')) },
    getNow: Date.now,
    logger: pino({ level: 'silent' }),
    rateLimit: { requestsPerMinute: 1, trustedProxies: [] },
  });
  const sendGet = await serveApp(app);
  expect(await sendGet(`/forecast?${PIER}`)).toMatchObject({
    status: 500,
    body: { error: { code: 'internal_error', message: 'the server failed to answer' } },
  });
});

describe('/openapi.json', () => {
  let paths;

  beforeAll(async () => {
    const { sendGet } = await startTestBackend();
    paths = (await sendGet('/openapi.json')).body.paths;
  });

  test('lists the five endpoints', () => {
    expect(Object.keys(paths)).toEqual(['/forecast', '/tides', '/flow', '/sunmoon', '/geocode']);
  });

  test('takes parameters from the query schemas', () => {
    expect(paths['/tides'].get.parameters).toMatchObject([
      { name: 'lat', required: true, schema: { type: 'number', minimum: -90, maximum: 90 } },
      { name: 'lon', required: true },
      { name: 'days', required: false, schema: { type: 'integer', default: 16, maximum: 400 } },
      { name: 'from', required: false, schema: { format: 'date' } },
      { name: 'station', required: false },
    ]);
  });

  test('takes replies from the contract', () => {
    const { schema } = paths['/geocode'].get.responses[200].content['application/json'];
    expect(schema.required).toEqual(['credits', 'places']);
  });
});
