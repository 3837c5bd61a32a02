import { z } from 'zod';
import { normalizeDegrees } from '~/lib/geo';
import { interpolateLinear } from '~/lib/math';
import { DAY_MS, HOUR_MS } from '~/lib/time';
import { createHourlySeries, type HourlySeries } from '~/server/forecast/hourlySeries';
import type { WeatherFields } from '~/server/forecast/weatherSource';
import { listTimes } from '~/server/util/time';

const valueSchema = z.number().nullish();

const instantSchema = z.object({
  air_pressure_at_sea_level: valueSchema,
  air_temperature: valueSchema,
  cloud_area_fraction: valueSchema,
  wind_from_direction: valueSchema,
  wind_speed: valueSchema,
  wind_speed_of_gust: valueSchema,
});

const rainSchema = z.object({
  precipitation_amount: valueSchema,
  probability_of_precipitation: valueSchema,
});

const periodSchema = z.object({ details: rainSchema.optional() }).optional();

const stepSchema = z.object({
  time: z.iso.datetime().transform(time => Date.parse(time)),
  data: z.object({
    instant: z.object({ details: instantSchema }),
    next_1_hours: periodSchema,
    next_6_hours: periodSchema,
  }),
});

const replySchema = z.object({
  properties: z.object({ timeseries: z.tuple([stepSchema], stepSchema) }),
});

type Step = z.infer<typeof stepSchema>;

/** An hour, with the last step at or before it and the step after that. */
interface Hour {
  time: number;
  step: Step | undefined;
  nextStep: Step | undefined;
}

/** Steps are hourly for about 55 hours and six-hourly after that. */
const MAX_STEP_HOURS = 6;

/** Genuine replies span under 10 days. */
const MAX_SPAN_MS = 17 * DAY_MS;

function interpolateDirection(fromDeg: number, toDeg: number, fraction: number): number {
  const shortestTurnDeg = normalizeDegrees(toDeg - fromDeg + 180) - 180;
  return normalizeDegrees(fromDeg + shortestTurnDeg * fraction);
}

function readInstant(
  { time, step, nextStep }: Hour,
  name: keyof z.infer<typeof instantSchema>,
  interpolate = interpolateLinear,
): number | null {
  const value = step?.data.instant.details[name] ?? null;
  if (!step || step.time === time) return value;
  const nextValue = nextStep?.data.instant.details[name] ?? null;
  if (!nextStep || value === null || nextValue === null) return null;
  const stepMs = nextStep.time - step.time;
  if (stepMs > MAX_STEP_HOURS * HOUR_MS) return null;
  return interpolate(value, nextValue, (time - step.time) / stepMs);
}

/** A period follows its step. A six-hour total is spread evenly, and its probability is repeated. */
function readRain({ time, step }: Hour): { amountMm: number | null; chancePct: number | null } {
  const elapsedHours = (time - (step?.time ?? -Infinity)) / HOUR_MS;
  const period = [
    { hourCount: 1, details: step?.data.next_1_hours?.details },
    { hourCount: MAX_STEP_HOURS, details: step?.data.next_6_hours?.details },
  ].find(({ hourCount, details }) => details && elapsedHours < hourCount);
  const totalMm = period?.details?.precipitation_amount ?? null;
  return {
    amountMm: period && totalMm !== null ? totalMm / period.hourCount : null,
    chancePct: period?.details?.probability_of_precipitation ?? null,
  };
}

export function parseLocationforecast(body: unknown): WeatherFields {
  const steps = replySchema.parse(body).properties.timeseries;
  const start = steps[0].time;
  const hours = listTimes({ start, end: start + MAX_SPAN_MS }, HOUR_MS).map<Hour>(time => {
    const index = steps.findLastIndex(step => step.time <= time);
    return { time, step: steps[index], nextStep: steps[index + 1] };
  });

  function readSeries(readValue: (hour: Hour) => number | null): HourlySeries {
    return createHourlySeries(start, hours.map(readValue));
  }

  return {
    cloudPct: readSeries(hour => readInstant(hour, 'cloud_area_fraction')),
    rainMm: readSeries(hour => readRain(hour).amountMm),
    rainProbPct: readSeries(hour => readRain(hour).chancePct),
    tempC: readSeries(hour => readInstant(hour, 'air_temperature')),
    windMs: readSeries(hour => readInstant(hour, 'wind_speed')),
    gustMs: readSeries(hour => readInstant(hour, 'wind_speed_of_gust')),
    windDirDeg: readSeries(hour => readInstant(hour, 'wind_from_direction', interpolateDirection)),
    pressureHpa: readSeries(hour => readInstant(hour, 'air_pressure_at_sea_level')),
  };
}
