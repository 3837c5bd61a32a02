/** Tests the built backend as two copies behind nginx, with deploy/nginx.conf. */
import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { startWeatherProviders } from '~/dev/server/fakeProviders/weatherProviders';
import { buildServer } from '~/scripts/server/buildServer';
import { sendRequests } from '~/scripts/server/sendRequests';
import { startBackend } from '~/scripts/server/serverProcess';
import { startNginx } from './nginxProcess';

const REQUEST_COUNT = 1200;
const API_KEY = 'secret-test-key';
const ENDPOINTS = ['tides', 'flow', 'sunmoon', 'forecast'];

/** Each index gives a different URL, so that nginx's cache cannot hide a lost request. */
function buildPath(index: number): string {
  const lat = (50 + index / 1000).toFixed(3);
  return `/${ENDPOINTS[index % ENDPOINTS.length]}?lat=${lat}&lon=-3.217&days=2`;
}

async function startCluster(context: TestContext, environment: Record<string, string> = {}) {
  const providers = await startWeatherProviders(Date.now());
  context.after(() => providers.close());

  async function startCopy() {
    const copy = await startBackend(providers, { FORECAST_API_KEY: API_KEY, ...environment });
    context.after(() => copy.stop());
    return copy;
  }

  const [first, second] = await Promise.all([startCopy(), startCopy()]);
  const nginx = await startNginx(first.port, second.port);
  context.after(() => nginx.stop());
  return { first, second, nginx, providers };
}

await buildServer();

for (const signal of ['SIGTERM', 'SIGKILL'] as const) {
  await test(`one of two copies gets ${signal} under load`, async context => {
    const { first, second, nginx } = await startCluster(context);
    const paths = Array.from({ length: REQUEST_COUNT }, (_, index) => buildPath(index));
    let exitCode: Promise<number | null> | undefined;

    await context.test('no request is lost', async () => {
      const results = await sendRequests(nginx.origin, paths, {
        onRequest(index) {
          if (index === REQUEST_COUNT / 2) exitCode = first.stop(signal);
        },
      });
      assert.equal(results.length, REQUEST_COUNT);
      assert.match(first.getOutput(), /"route":"\/tides"/);
      assert.equal(await exitCode, signal === 'SIGTERM' ? 0 : null);
    });

    await context.test('no log holds a position, a search or the key', async () => {
      await fetch(`${nginx.origin}/geocode?q=Penarth`);
      await fetch(`${nginx.origin}/Penarth/-3.217`);
      const nginxLogs = await nginx.stop();
      await second.stop();
      assert.match(nginxLogs, /"route":"\/geocode"/);
      for (const logs of [nginxLogs, first.getOutput(), second.getOutput()]) {
        assert.doesNotMatch(logs, new RegExp(`-3\\.2|Penarth|${API_KEY}`));
      }
    });
  });
}

await test('two healthy copies', async context => {
  const { nginx } = await startCluster(context, { RATE_LIMIT_PER_MINUTE: '5' });
  const url = nginx.origin + buildPath(0);
  const original = await fetch(url);
  const originalBody = await original.text();

  await context.test('the cache answers a repeat, also for a client without gzip', async () => {
    const response = await fetch(url, { headers: { 'Accept-Encoding': 'identity' } });
    assert.equal(response.headers.get('X-Cache-Status'), 'HIT');
    assert.equal(response.headers.get('Content-Encoding'), null);
    assert.equal(await response.text(), originalBody);
  });

  await context.test('a matching ETag gets a 304', async () => {
    const headers = { 'If-None-Match': original.headers.get('ETag') ?? '' };
    assert.equal((await fetch(url, { headers })).status, 304);
  });

  await context.test('a forged X-Forwarded-For does not evade the rate limit', async () => {
    const statuses: number[] = [];
    for (let index = 1; index <= 12; index += 1) {
      const headers = { 'X-Forwarded-For': `203.0.113.${index}` };
      statuses.push((await fetch(nginx.origin + buildPath(index), { headers })).status);
    }
    assert(statuses.includes(429));
  });
});

// Sent directly, because nginx would hide a dropped request by retrying it.
await test('a stopping copy finishes a request in flight', async context => {
  const { first, providers } = await startCluster(context);
  const respondNormally = providers.forecast.respond;
  providers.forecast.respond = (response, request) => {
    void first.stop();
    setTimeout(() => respondNormally(response, request), 300);
  };
  assert.equal((await fetch(`${first.origin}/forecast?lat=10&lon=10`)).status, 200);
  assert.equal(await first.stop(), 0);
});
