import { pino } from 'pino';
import { forecastReplySchema } from '~/contract/forecast';
import { NOW, PIER, serveApp } from '~/server/__tests__/testBackend';
import { createDevApp } from '../devApp';

const sendGet = await serveApp(createDevApp(pino({ level: 'silent' })));

async function getHours(query, now = NOW) {
  const { body } = await sendGet(`/forecast?${query}&devNow=${now}`);
  return forecastReplySchema.parse(body).hours;
}

function toKnots(speedMs) {
  return Math.round((speedMs * 36_000) / 1852) / 10;
}

/** The app's rule at the Standard comfort level. */
function rateHour({ windMs, gustMs, swellM }) {
  const windKn = toKnots(Math.max(windMs, 0.8 * gustMs));
  if (windKn > 20 || swellM > 1.8) return 'rough';
  return windKn <= 12 && swellM <= 0.8 ? 'settled' : 'mixed';
}

test('says that the weather is a sample, and forbids caching it', async () => {
  const { body, headers } = await sendGet(`/forecast?${PIER}`);
  expect(body.notice).toBe('Sample weather, not a real forecast');
  expect(headers.get('Cache-Control')).toBe('no-store');
});

test('takes devNow as the present', async () => {
  const { body } = await sendGet(
    `/sunmoon?${PIER}&days=1&devNow=${Date.parse('2031-05-05T12:00Z')}`,
  );
  expect(body.days[1].date).toBe('2031-05-05');
});

test('gives an hour the same weather whenever it is asked for', async () => {
  const today = await getHours(`${PIER}&days=2`);
  expect(await getHours(`${PIER}&days=1`, NOW + 86_400_000)).toEqual(today.slice(24));
});

describe.each([PIER, 'lat=-33.86&lon=151.28', 'lat=37.81&lon=-122.47'])('at %s', position => {
  test('every value is present', async () => {
    expect((await getHours(position)).flatMap(Object.values)).not.toContain(null);
  });

  test('every two days hold all three comfort ratings', async () => {
    const ratings = (await getHours(position)).map(rateHour);
    for (let day = 0; day < 15; day += 1) {
      expect(new Set(ratings.slice(24 * day, 24 * day + 48)).size).toBe(3);
    }
  });

  test('16 days hold a gale', async () => {
    expect((await getHours(position)).some(hour => toKnots(hour.windMs) >= 34)).toBe(true);
  });
});

test('the sea is warmer in the southern summer than at the same northern latitude', async () => {
  const [south] = await getHours('lat=-40&lon=175&days=1');
  const [north] = await getHours('lat=40&lon=-74&days=1');
  expect(south.seaTempC).toBeGreaterThan(north.seaTempC + 3);
});

test.each([
  [
    'calm',
    hour => toKnots(hour.windMs) === 8 && hour.gustMs === hour.windMs && hour.swellM === 0.4,
  ],
  [
    'fresh',
    hour => toKnots(hour.windMs) === 18 && hour.gustMs === hour.windMs && hour.windDirDeg === 270,
  ],
  ['gale', hour => toKnots(hour.windMs) >= 34],
  ['no-swell', hour => hour.swellM === null && hour.swellPeriodS === null && hour.windMs !== null],
])('devWeather=%s holds for every hour', async (scenario, isExpected) => {
  expect((await getHours(`${PIER}&devWeather=${scenario}`)).filter(isExpected)).toHaveLength(384);
});

test.each([
  ['devWeather=down', 502],
  ['devWeather=snow', 400],
  ['devNow=soon', 400],
])('%s gets a %d', async (control, expected) => {
  expect((await sendGet(`/forecast?${PIER}&${control}`)).status).toBe(expected);
});
