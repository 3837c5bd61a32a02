import type {
  FlowReply,
  ForecastReply,
  HourForecast,
  SunMoonDay,
  SunMoonReply,
  TideEvent,
  TidesReply,
  Zone,
} from '~/contract';
import { MAX_FORECAST_DAYS } from '~/contract';
import type { Replies } from '~/features/forecast';
import { roundTo } from '~/lib/math';
import { HOUR_MS, listDays, MINUTE_MS, toIsoDate, toIsoInstant, type DayRange } from '~/lib/time';
import { createTimeZone, getDayStart, getLocalNoon } from '~/lib/timeZone';

export const LONDON_ZONE: Zone = {
  name: 'Europe/London',
  country: 'GB',
  offsets: [
    { from: '2026-10-25T01:00:00.000Z', minutes: 0 },
    { from: '2027-03-28T01:00:00.000Z', minutes: 60 },
    { from: '2027-10-31T01:00:00.000Z', minutes: 0 },
  ],
};

export interface TestReplyOptions extends DayRange {
  zone?: Zone;
  getHeightM?: (time: number) => number;
  getWeather?: (time: number) => Partial<HourForecast>;
  getSky?: (localNoon: number) => Partial<SunMoonDay>;
}

const CURVE_STEP_MINUTES = 30;
const LUNAR_PERIOD_MS = 12.42 * HOUR_MS;
const SOLAR_PERIOD_MS = 12 * HOUR_MS;
const STATION = {
  id: 'test/harbour',
  name: 'Test Harbour',
  lat: 51.45,
  lon: -3.2,
  distanceKm: 5.6,
};

function getWave(time: number, periodMs: number): number {
  return Math.sin((2 * Math.PI * time) / periodMs);
}

/** Two tides a day, with springs and neaps. */
function getDefaultHeightM(time: number): number {
  return 6 + 4 * getWave(time, LUNAR_PERIOD_MS) + 1.4 * getWave(time, SOLAR_PERIOD_MS);
}

function getZone({ zone }: TestReplyOptions): Zone {
  return zone ?? LONDON_ZONE;
}

/** Instants `stepMs` apart over the days and `paddingDays` either side, both ends included. */
function listTimes(options: TestReplyOptions, stepMs: number, paddingDays: number): number[] {
  const zone = createTimeZone(getZone(options));
  const start = getDayStart(zone, options.firstDay - paddingDays);
  const end = getDayStart(zone, options.firstDay + options.dayCount + paddingDays);
  return Array.from({ length: (end - start) / stepMs + 1 }, (_, index) => start + index * stepMs);
}

function limitToForecast(options: TestReplyOptions): TestReplyOptions {
  return { ...options, dayCount: Math.min(options.dayCount, MAX_FORECAST_DAYS) };
}

export function createTidesReply(options: TestReplyOptions): TidesReply {
  const { getHeightM = getDefaultHeightM } = options;
  const stepMs = CURVE_STEP_MINUTES * MINUTE_MS;
  const times = listTimes(options, stepMs, 1);
  const events = times.flatMap((time): TideEvent[] => {
    const wasRising = getHeightM(time) > getHeightM(time - stepMs);
    const willRise = getHeightM(time + stepMs) > getHeightM(time);
    if (wasRising === willRise) return [];
    const heightM = roundTo(getHeightM(time), 2);
    return [
      { stationId: STATION.id, time: toIsoInstant(time), type: wasRising ? 'HW' : 'LW', heightM },
    ];
  });
  return {
    zone: getZone(options),
    credits: [{ text: 'Test tides', url: null }],
    station: { ...STATION, datum: 'LAT', meanRangeM: 8.2 },
    nearby: [STATION],
    events,
    curve: {
      start: toIsoInstant(times[0] ?? 0),
      stepMinutes: CURVE_STEP_MINUTES,
      heightsM: times.map(time => roundTo(getHeightM(time), 2)),
    },
  };
}

export function createFlowReply(options: TestReplyOptions): FlowReply {
  const slackIntervalMs = LUNAR_PERIOD_MS / 2;
  const station = { ...STATION, id: 'test/narrows', name: 'Test Narrows' };
  return {
    zone: getZone(options),
    credits: [{ text: 'Test currents', url: null }],
    station,
    nearby: [station],
    samples: listTimes(limitToForecast(options), HOUR_MS, 1).map(time => ({
      stationId: station.id,
      time: toIsoInstant(time),
      speedKn: roundTo(3 * getWave(time, LUNAR_PERIOD_MS), 2),
      floodDirDeg: 90,
      ebbDirDeg: 270,
    })),
    events: listTimes(options, slackIntervalMs, 1).map(time => ({
      time: toIsoInstant(time - (time % slackIntervalMs)),
      type: 'slack',
      speedKn: 0,
    })),
  };
}

export function createForecastReply(options: TestReplyOptions): ForecastReply {
  const times = listTimes(limitToForecast(options), HOUR_MS, 0).map(
    time => time - (time % HOUR_MS),
  );
  const hours = times.map(time => {
    const severity = (1 + getWave(time, 31 * HOUR_MS)) / 2;
    return {
      time: toIsoInstant(time),
      cloudPct: roundTo(100 * severity, 0),
      rainMm: roundTo(Math.max(0, 5 * severity - 3), 1),
      rainProbPct: roundTo(90 * severity, 0),
      tempC: roundTo(4 + 8 * severity, 1),
      windMs: roundTo(1 + 11 * severity, 1),
      gustMs: roundTo(2 + 14 * severity, 1),
      windDirDeg: roundTo(200 + 90 * severity, 0),
      swellM: roundTo(0.2 + 1.8 * severity, 2),
      swellPeriodS: 8,
      swellDirDeg: 240,
      seaTempC: 9,
      pressureHpa: roundTo(1025 - 30 * severity, 1),
      ...options.getWeather?.(time),
    };
  });
  return {
    zone: getZone(options),
    credits: [{ text: 'Test weather', url: null }],
    fetchedAt: toIsoInstant(times[0] ?? 0),
    hours,
  };
}

/** By default the sun is up from 08:00 to 16:00, with 40 minutes of civil twilight either side. */
export function createSunMoonReply(options: TestReplyOptions): SunMoonReply {
  const zone = createTimeZone(getZone(options));
  const paddedRange = { firstDay: options.firstDay - 1, dayCount: options.dayCount + 2 };
  const days = listDays(paddedRange).map(day => {
    const noon = getLocalNoon(zone, day);
    const getInstant = (minutesAfterNoon: number) =>
      toIsoInstant(noon + minutesAfterNoon * MINUTE_MS);
    return {
      date: toIsoDate(day),
      civilDawn: getInstant(-280),
      sunrise: getInstant(-240),
      solarNoon: getInstant(0),
      sunset: getInstant(240),
      civilDusk: getInstant(280),
      maxSunAltitudeDeg: 16,
      minSunAltitudeDeg: -61,
      moonrise: getInstant(360),
      moonset: getInstant(-300),
      isMoonUpAtStart: true,
      moonPhase: (day % 30) / 30,
      ...options.getSky?.(noon),
    };
  });
  return { zone: getZone(options), days };
}

/** Synthetic replies in the contract's shapes, for tests and benchmarks of app logic. */
export function createTestReplies(options: TestReplyOptions): Replies {
  return {
    forecast: createForecastReply(options),
    tides: createTidesReply(options),
    flow: createFlowReply(options),
    sunMoon: createSunMoonReply(options),
  };
}
