import fc from 'fast-check';
import {
  errorReplySchema,
  flowReplySchema,
  forecastReplySchema,
  geocodeReplySchema,
  sunMoonReplySchema,
  tidesReplySchema,
} from '~/contract';
import { PIER, startTestBackend } from './testBackend';

const SEED = 20270108;

const { sendGet } = await startTestBackend({ RATE_LIMIT_PER_MINUTE: '1000000' });

function generateDegrees(limit) {
  return fc.oneof(
    fc.constantFrom(-limit, limit),
    fc.double({ min: -limit, max: limit, noNaN: true }),
    fc.integer({ min: -1000 * limit, max: 1000 * limit }).map(value => value / 1000),
  );
}

const validDate = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2050-12-31'), noInvalidDate: true })
  .map(date => date.toISOString().slice(0, 10));

const forecastParameters = {
  lat: generateDegrees(90),
  lon: generateDegrees(180),
  days: fc.integer({ min: 1, max: 3 }),
};
const spanParameters = { ...forecastParameters, from: validDate };

const ENDPOINTS = [
  ['/forecast', forecastReplySchema, forecastParameters],
  ['/tides', tidesReplySchema, { ...spanParameters, station: fc.constantFrom([], 'noaa/8444351') }],
  ['/flow', flowReplySchema, { ...spanParameters, station: fc.constantFrom([], 'noaa/PCT0236') }],
  ['/sunmoon', sunMoonReplySchema, spanParameters],
  ['/geocode', geocodeReplySchema, { q: fc.string({ unit: 'grapheme' }).map(text => `a${text}`) }],
];

const oddText = fc.oneof(
  fc.constantFrom(
    'NaN',
    '',
    ' ',
    'Infinity',
    '-0',
    '1e999',
    '1e-999',
    '0x10',
    '1,5',
    '1.5',
    'null',
  ),
  fc.constantFrom(
    '٥١',
    '５１',
    '−3.2',
    '東京',
    '\0',
    ',',
    '__proto__',
    'constructor',
    '2027-02-30',
  ),
  fc.constantFrom('90', '-90', '180', '-180', '90.0001', '180.0001', '401', '9'.repeat(3000)),
  fc.string({ unit: 'binary' }),
  fc.double().map(String),
);

/** An array stands for a parameter that is absent or repeated. */
const oddValue = fc.oneof({ arbitrary: oddText, weight: 4 }, fc.array(oddText, { maxLength: 3 }));

function encodeQuery(query) {
  return new URLSearchParams(
    Object.entries(query).flatMap(([name, values]) => [values].flat().map(value => [name, value])),
  );
}

describe.each(ENDPOINTS)('%s', (path, replySchema, parameters) => {
  test('answers any valid query within the contract', async () => {
    const property = fc.asyncProperty(fc.record(parameters), async query => {
      const { status, body } = await sendGet(`${path}?${encodeQuery(query)}`);
      expect(status).toBe(200);
      expect(replySchema.parse(body)).toEqual(body);
    });
    await fc.assert(property, { seed: SEED, numRuns: 40 });
  });

  test.each(Object.keys(parameters))('accepts an odd %s or names it in a 400', async name => {
    const property = fc.asyncProperty(fc.record(parameters), oddValue, async (query, value) => {
      const { status, body } = await sendGet(`${path}?${encodeQuery({ ...query, [name]: value })}`);
      expect([200, 400]).toContain(status);
      if (status === 200) expect(replySchema.parse(body)).toEqual(body);
      else expect(errorReplySchema.parse(body).error.message).toMatch(new RegExp(`^${name} must `));
    });
    await fc.assert(property, { seed: SEED, numRuns: 50 });
  });
});

test.each([
  ['/tides?lon=0', 'lat must be a number from -90 to 90'],
  ['/tides?lat=&lon=0', 'lat must be a number from -90 to 90'],
  ['/tides?lat=0x10&lon=0', 'lat must be a number from -90 to 90'],
  ['/tides?lat=%E0%A4%A&lon=0', 'lat must be a number from -90 to 90'],
  ['/tides?lat=0&lon=180.001', 'lon must be a number from -180 to 180'],
  [`/tides?${PIER}&lat=1`, 'lat must be given only once'],
  [`/tides?${PIER}&days=401`, 'days must be an integer from 1 to 400'],
  [`/tides?${PIER}&days=1.5`, 'days must be an integer from 1 to 400'],
  [`/tides?${PIER}&from=2027-02-29`, 'from must be a date'],
  [`/tides?${PIER}&from=2051-01-01`, 'from must be a date'],
  [`/tides?${PIER}&station=noaa/PCT0236`, 'station must be the id of a station of this kind'],
  ['/geocode?q=%20', 'q must be 1 to 100 characters'],
  [`/geocode?q=${'a'.repeat(101)}`, 'q must be 1 to 100 characters'],
])('%s is refused', async (path, message) => {
  expect(await sendGet(path)).toMatchObject({
    status: 400,
    body: { error: { code: 'invalid_query', message: expect.stringContaining(message) } },
  });
});

test.each(ENDPOINTS.slice(1, 4))('%s accepts the date that Samoa skipped', async (path, schema) => {
  const { body } = await sendGet(`${path}?lat=-13.83&lon=-171.76&from=2011-12-30&days=1`);
  expect(schema.parse(body).zone.name).toBe('Pacific/Apia');
});
