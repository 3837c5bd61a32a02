import { NOW, PIER, startTestBackend } from './testBackend';

const GOLDEN_GATE = 'lat=37.82&lon=-122.478';

const { sendGet } = await startTestBackend();

async function getBody(path) {
  return (await sendGet(path)).body;
}

describe('/tides', () => {
  test('names the nearest station with its distance, datum and mean range', async () => {
    const { station } = await getBody(`/tides?${PIER}`);
    expect(station).toMatchObject({ name: 'Penarth', distanceKm: 7.646, datum: 'LAT' });
    expect(station.meanRangeM).toBeCloseTo(8.7, 0);
  });

  test('covers 16 days from today, and a day either side', async () => {
    const { curve } = await getBody(`/tides?${PIER}`);
    expect(curve).toMatchObject({ start: '2027-01-07T00:00:00.000Z', stepMinutes: 30 });
    expect(curve.heightsM).toHaveLength(18 * 48 + 1);
  });

  test('is an hour shorter over the day that summer time starts', async () => {
    const { curve } = await getBody(`/tides?${PIER}&from=2027-03-28&days=1`);
    expect(curve.heightsM).toHaveLength(71 * 2 + 1);
  });

  test('starts the curve at local midnight in a 45-minute zone', async () => {
    const { curve } = await getBody('/tides?lat=-43.95&lon=-176.55&from=2027-01-10&days=1');
    expect(curve.start).toBe('2027-01-08T10:15:00.000Z');
  });

  test('uses a requested station and still lists the nearest first', async () => {
    const id = 'ticon/newport-npo-gbr-bodc';
    const { station, nearby, events } = await getBody(`/tides?${PIER}&days=1&station=${id}`);
    expect([station.id, events[0].stationId]).toEqual([id, id]);
    expect(nearby[0].name).toBe('Penarth');
  });

  test('does not take a current station for a tide station', async () => {
    const { station } = await getBody(`/tides?${GOLDEN_GATE}&days=1`);
    expect(station.id).toBe('noaa/9414290');
  });

  test('corrects a shuffled station name', async () => {
    const { station } = await getBody('/tides?lat=50.81&lon=-0.1&days=1');
    expect(station.name).toBe('Brighton');
  });

  test('gives two marks at one cached station their own distances', async () => {
    await getBody(`/tides?${PIER}`);
    const { station } = await getBody('/tides?lat=51.435&lon=-3.165');
    expect(station).toMatchObject({ name: 'Penarth', distanceKm: 0.024 });
  });
});

describe('/flow', () => {
  test('has no station and empty lists beyond 30 km', async () => {
    expect(await sendGet(`/flow?${PIER}`)).toMatchObject({
      status: 200,
      body: { station: null, nearby: [], samples: [], events: [] },
    });
  });

  test('samples only 16 days and their padding, but lists events for the whole span', async () => {
    const { samples, events } = await getBody(`/flow?${GOLDEN_GATE}&days=30`);
    expect(samples).toHaveLength(18 * 24);
    expect(events.at(-1).time).toMatch(/^2027-02-08/);
  });

  test('takes a missing ebb direction to be opposite the flood', async () => {
    const { samples } = await getBody('/flow?lat=24.533&lon=-112.033&days=1');
    expect(samples[0]).toMatchObject({ floodDirDeg: 35, ebbDirDeg: 215 });
  });
});

describe('/sunmoon', () => {
  async function getDay(position, date) {
    return (await getBody(`/sunmoon?${position}&from=${date}&days=1`)).days[1];
  }

  test("takes today from the mark's clock", async () => {
    const kiritimati = 'lat=1.9&lon=-157.4';
    const { days } = await getBody(`/sunmoon?${kiritimati}&days=1`);
    expect(days.map(day => day.date)).toEqual(['2027-01-08', '2027-01-09', '2027-01-10']);
  });

  test.each([
    [PIER, 'sunrise', '2027-03-27T06:00Z'],
    [PIER, 'sunrise', '2027-03-28T06:58+01:00'],
    ['lat=-33.86&lon=151.28', 'sunrise', '2027-01-16T06:00+11:00'],
    ['lat=-33.86&lon=151.28', 'sunset', '2027-01-16T20:09+11:00'],
    ['lat=69.65&lon=18.96', 'civilDawn', '2027-12-21T09:31+01:00'],
    ['lat=69.65&lon=18.96', 'civilDusk', '2027-12-21T13:53+01:00'],
  ])('at %s, %s is within two minutes of %s', async (position, event, expected) => {
    const day = await getDay(position, expected.slice(0, 10));
    expect(Math.abs(Date.parse(day[event]) - Date.parse(expected))).toBeLessThan(120_000);
  });

  test('tells polar day by the lowest altitude', async () => {
    const day = await getDay('lat=69.65&lon=18.96', '2027-06-21');
    expect(day).toMatchObject({ sunrise: null, sunset: null, civilDawn: null });
    expect(day.minSunAltitudeDeg).toBeCloseTo(69.65 + 23.44 - 90, 1);
  });

  test('tells polar night by the highest altitude', async () => {
    const day = await getDay('lat=69.65&lon=18.96', '2027-12-21');
    expect(day).toMatchObject({ sunrise: null, sunset: null });
    expect(day.maxSunAltitudeDeg).toBeCloseTo(90 - 69.65 - 23.44, 1);
  });

  test('keeps a sunset after midnight with the day that it ends', async () => {
    const { sunset } = await getDay('lat=64.15&lon=-21.94', '2027-06-21');
    expect(sunset).toMatch(/^2027-06-22T00:0/);
  });

  test('has the moon up at the start of a day with no moonrise', async () => {
    expect(await getDay(PIER, '2027-01-28')).toMatchObject({
      moonrise: null,
      isMoonUpAtStart: true,
    });
  });

  test.each([PIER, 'lat=-33.86&lon=151.28'])(
    'at %s, each day starts with the moon as the day before left it',
    async position => {
      const { days } = await getBody(`/sunmoon?${position}&from=2027-03-15&days=30`);
      const statesAtEnd = days.map(
        day => day.isMoonUpAtStart !== (Boolean(day.moonrise) !== Boolean(day.moonset)),
      );
      expect(days.slice(1).map(day => day.isMoonUpAtStart)).toEqual(statesAtEnd.slice(0, -1));
    },
  );
});

describe('/forecast', () => {
  test("joins weather and waves from the mark's midnight", async () => {
    const { hours, fetchedAt } = await getBody(`/forecast?${PIER}`);
    expect(Date.parse(fetchedAt)).toBe(NOW);
    expect(hours[0]).toEqual({
      time: '2027-01-08T00:00:00.000Z',
      cloudPct: 40,
      rainMm: 0.2,
      rainProbPct: 30,
      tempC: 9.5,
      windMs: 5,
      gustMs: 7,
      windDirDeg: 250,
      swellM: 1.25,
      swellPeriodS: 7.5,
      swellDirDeg: 265,
      seaTempC: 10.5,
      pressureHpa: 1012.5,
    });
  });

  test('gives 16 days at most', async () => {
    expect((await getBody(`/forecast?${PIER}&days=400`)).hours).toHaveLength(16 * 24);
  });

  test('starts with the UTC hour that contains midnight in a half-hour zone', async () => {
    const { hours } = await getBody('/forecast?lat=19&lon=72.8&days=1');
    expect(hours[0].time).toBe('2027-01-07T18:00:00.000Z');
  });

  test("gives null for local hours past the provider's last UTC day", async () => {
    const { hours } = await getBody(`/forecast?${GOLDEN_GATE}`);
    expect(hours.at(-1)).toMatchObject({ windMs: null, swellM: null });
  });
});
