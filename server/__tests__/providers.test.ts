import { respondWithJson, startFakeProvider } from '~/dev/server/fakeProviders/fakeProvider';
import { FAULTS } from '~/dev/server/fakeProviders/faults';
import {
  buildForecastReply,
  buildMarineReply,
  buildMetNorwayReply,
} from '~/dev/server/fakeProviders/replies';
import { FAKE_WEATHER } from '~/dev/server/fakeProviders/weatherProviders';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '~/lib/time';
import { NOW, PIER, startTestBackend } from './testBackend';

const FORECAST = `/forecast?${PIER}&days=1`;
const NOON = 12;

const { primaryWindMs, fallbackWindMs, waveHeightM } = FAKE_WEATHER;
const faultCases = Object.entries(FAULTS);

function getQuery(request) {
  return Object.fromEntries(request.url.searchParams);
}

async function searchWithPhoton(respond, text) {
  const photon = await startFakeProvider(respond);
  const { sendGet, logLines } = await startTestBackend({ GEOCODER_URL: `${photon.url}api` });
  const { body } = await sendGet(`/geocode?q=${encodeURIComponent(text)}`);
  photon.close();
  return { body, logLines, request: photon.requests[0] };
}

// Concurrent, because a provider that hangs holds its test for a real timeout.
describe('a faulty provider', () => {
  test.concurrent.each(faultCases)('MET Norway answers when the primary %s', async (_, fault) => {
    const { sendGet, providers } = await startTestBackend();
    providers.forecast.respond = fault;
    const { body } = await sendGet(FORECAST);
    expect(body.hours[NOON]).toMatchObject({ windMs: fallbackWindMs, swellM: waveHeightM });
    expect(body.credits[0].text).toContain('MET Norway');
  });

  test.concurrent.each(faultCases)(
    'the last good forecast keeps its age when the primary %s',
    async (_, fault) => {
      const { sendGet, providers, clock } = await startTestBackend();
      await sendGet(FORECAST);
      clock.now += 4 * HOUR_MS;
      providers.forecast.respond = fault;
      const { body } = await sendGet(FORECAST);
      expect(body.hours[NOON].windMs).toBe(primaryWindMs);
      expect(Date.parse(body.fetchedAt)).toBe(NOW);
    },
  );

  test.concurrent.each(faultCases)('wind survives when the marine source %s', async (_, fault) => {
    const { sendGet, providers } = await startTestBackend();
    providers.marine.respond = fault;
    const { body } = await sendGet(FORECAST);
    expect(body.hours[NOON]).toMatchObject({ windMs: primaryWindMs, swellM: null });
  });

  test.concurrent.each(faultCases)(
    'only /forecast fails when every source %s',
    async (_, fault) => {
      const { sendGet, providers } = await startTestBackend();
      providers.setResponder(fault);
      const responses = await Promise.all([sendGet(FORECAST), sendGet(`/tides?${PIER}&days=1`)]);
      expect(responses).toMatchObject([
        { status: 502, body: { error: { code: 'source_unavailable' } } },
        { status: 200 },
      ]);
    },
  );

  test.concurrent.each(faultCases)(
    'no position or key is logged when the primary %s',
    async (_, fault) => {
      const { sendGet, providers, logLines } = await startTestBackend({
        FORECAST_API_KEY: 'secret',
      });
      providers.forecast.respond = fault;
      await sendGet(FORECAST);
      const warning = logLines.find(line => line.includes('source failed'));
      expect(warning).toContain('open-meteo-forecast');
      expect(warning).not.toMatch(/51\.5|-3\.2|secret/);
    },
  );

  test.concurrent.each(faultCases)('the gazetteer answers when Photon %s', async (_, fault) => {
    const { body, logLines } = await searchWithPhoton(fault, 'Penarth');
    expect(body.places[0].name).toBe('Penarth');
    expect(logLines.join()).not.toContain('Penarth');
  });
});

describe('hasWaveOutage', () => {
  test('is true when the marine source fails with nothing cached', async () => {
    const { sendGet, providers } = await startTestBackend();
    providers.marine.respond = FAULTS['is overloaded'];
    expect((await sendGet(FORECAST)).body.hasWaveOutage).toBe(true);
  });

  test('is absent when the marine source fails with waves cached', async () => {
    const { sendGet, providers, clock } = await startTestBackend();
    await sendGet(FORECAST);
    clock.now += 4 * HOUR_MS;
    providers.marine.respond = FAULTS['is overloaded'];
    const { body } = await sendGet(FORECAST);
    expect(body.hours[NOON].swellM).toBe(waveHeightM);
    expect(body).not.toHaveProperty('hasWaveOutage');
  });

  test('is absent once the marine source recovers', async () => {
    const { sendGet, providers } = await startTestBackend();
    const respondNormally = providers.marine.respond;
    providers.marine.respond = FAULTS['is overloaded'];
    await sendGet(FORECAST);
    providers.marine.respond = respondNormally;
    const { body } = await sendGet(FORECAST);
    expect(body.hours[NOON].swellM).toBe(waveHeightM);
    expect(body).not.toHaveProperty('hasWaveOutage');
  });

  test('is absent inland, where every marine value is null', async () => {
    const { sendGet, providers } = await startTestBackend();
    const { time } = buildMarineReply(NOW, waveHeightM).hourly;
    providers.marine.respond = respondWithJson({
      hourly: { time, wave_height: time.map(() => null) },
    });
    const { body } = await sendGet(FORECAST);
    expect(body.hours[NOON].swellM).toBeNull();
    expect(body).not.toHaveProperty('hasWaveOutage');
  });
});

describe('Open-Meteo', () => {
  test('is given the position rounded to 0.02°, and the key', async () => {
    const { sendGet, providers } = await startTestBackend({ FORECAST_API_KEY: 'a&b' });
    await sendGet('/forecast?lat=51.437&lon=-3.169');
    const expected = { latitude: '51.44', longitude: '-3.16', apikey: 'a&b' };
    expect(getQuery(providers.forecast.requests[0])).toMatchObject(expected);
    expect(getQuery(providers.marine.requests[0])).toMatchObject(expected);
  });

  test('is called once for many concurrent requests in one cell', async () => {
    const { sendGet, providers } = await startTestBackend();
    const lats = Array.from({ length: 20 }, (_, index) => 51.495 + index / 2000);
    await Promise.all(lats.map(lat => sendGet(`/forecast?lat=${lat}&lon=-3.2&days=1`)));
    expect(providers.forecast.requests).toHaveLength(1);
    expect(providers.marine.requests).toHaveLength(1);
  });

  test.each([
    [59, primaryWindMs],
    [60, 12],
  ])('after %d minutes, the wind is %d m/s', async (elapsedMinutes, expected) => {
    const { sendGet, providers, clock } = await startTestBackend();
    await sendGet(FORECAST);
    providers.forecast.respond = respondWithJson(buildForecastReply(NOW, 12));
    clock.now += elapsedMinutes * MINUTE_MS;
    expect((await sendGet(FORECAST)).body.hours[NOON].windMs).toBe(expected);
  });

  test('supplies waves again as soon as it recovers', async () => {
    const { sendGet, providers } = await startTestBackend();
    const respondNormally = providers.marine.respond;
    providers.marine.respond = FAULTS['is overloaded'];
    await sendGet(FORECAST);
    providers.marine.respond = respondNormally;
    expect((await sendGet(FORECAST)).body.hours[NOON].swellM).toBe(waveHeightM);
  });

  test('has its last good forecast discarded after two days', async () => {
    const { sendGet, providers, clock } = await startTestBackend();
    await sendGet(FORECAST);
    providers.setResponder(FAULTS['is overloaded']);
    clock.now += 2 * DAY_MS + 1;
    expect((await sendGet(FORECAST)).status).toBe(502);
  });

  test('gives way to MET Norway when it refuses connections', async () => {
    const { sendGet, providers } = await startTestBackend();
    providers.forecast.close();
    expect((await sendGet(FORECAST)).body.hours[NOON].windMs).toBe(fallbackWindMs);
  });
});

describe('MET Norway', () => {
  const lastModified = new Date(NOW).toUTCString();

  async function startOnFallback() {
    const backend = await startTestBackend({
      OPERATOR_CONTACT: 'ops@example.com',
      FORECAST_API_KEY: 'secret',
    });
    backend.providers.setResponder(FAULTS['is overloaded']);
    backend.providers.fallback.respond = respondWithJson(
      buildMetNorwayReply(NOW, fallbackWindMs),
      200,
      {
        Expires: new Date(NOW + 10 * MINUTE_MS).toUTCString(),
        'Last-Modified': lastModified,
      },
    );
    await backend.sendGet(FORECAST);
    return { ...backend, fallback: backend.providers.fallback };
  }

  test('is not called while the primary works', async () => {
    const { sendGet, providers } = await startTestBackend();
    await sendGet(FORECAST);
    expect(providers.fallback.requests).toEqual([]);
  });

  test('is told the app and a contact', async () => {
    const { fallback } = await startOnFallback();
    expect(fallback.requests[0].headers['user-agent']).toBe('Youngflood/1.0 (ops@example.com)');
  });

  test("is not given Open-Meteo's key", async () => {
    const { fallback } = await startOnFallback();
    expect(getQuery(fallback.requests[0])).toEqual({ lat: '51.5', lon: '-3.2' });
  });

  test('is not asked again before Expires', async () => {
    const { sendGet, clock, fallback } = await startOnFallback();
    clock.now += 9 * MINUTE_MS;
    await sendGet(FORECAST);
    expect(fallback.requests).toHaveLength(1);
  });

  test('is asked conditionally after Expires', async () => {
    const { sendGet, clock, fallback } = await startOnFallback();
    clock.now += 10 * MINUTE_MS;
    fallback.respond = response => response.writeHead(304).end();
    const { body } = await sendGet(FORECAST);
    expect(fallback.requests[1].headers['if-modified-since']).toBe(lastModified);
    expect(body.hours[NOON].windMs).toBe(fallbackWindMs);
    expect(Date.parse(body.fetchedAt)).toBe(clock.now);
  });
});

describe('Photon', () => {
  function buildFeature(name, lat, lon) {
    return { geometry: { type: 'Point', coordinates: [lon, lat] }, properties: { name } };
  }

  test("is given the user's text only as one encoded parameter", async () => {
    const text = 'a&lang=xx#/../?\r\nHost: é 東';
    const { request } = await searchWithPhoton(respondWithJson({ features: [] }), text);
    expect(request.url.pathname).toBe('/api');
    expect([...request.url.searchParams]).toEqual([
      ['q', text],
      ['limit', '10'],
      ['lang', 'en'],
    ]);
  });

  test('adds named places, coastal first and without duplicates', async () => {
    const features = [
      buildFeature('Penarth Wood', 52.5, -3.2),
      buildFeature('Penarth', 51.435, -3.173),
      buildFeature(undefined, 51.43, -3.17),
      buildFeature('Penarth Head', 51.44, -3.17),
    ];
    const { body } = await searchWithPhoton(respondWithJson({ features }), 'Penarth');
    const names = body.places.map(place => place.name);
    expect(names).toEqual(['Penarth', 'Penarth Head', 'Penarth Wood']);
    expect(body.credits.at(-1).text).toContain('OpenStreetMap');
  });
});
