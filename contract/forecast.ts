import { z } from 'zod';
import { creditSchema, directionSchema, instantSchema, zoneSchema } from './common';

const percentSchema = z.number().min(0).max(100).nullable();
const magnitudeSchema = z.number().nonnegative().nullable();

/** The UTC hour that starts at `time`. Directions are where wind and swell come from. */
export const hourForecastSchema = z.object({
  time: instantSchema,
  cloudPct: percentSchema,
  rainMm: magnitudeSchema,
  rainProbPct: percentSchema,
  tempC: z.number().nullable(),
  windMs: magnitudeSchema,
  gustMs: magnitudeSchema,
  windDirDeg: directionSchema.nullable(),
  /** Significant height of swell and wind waves combined. */
  swellM: magnitudeSchema,
  swellPeriodS: magnitudeSchema,
  swellDirDeg: directionSchema.nullable(),
  seaTempC: z.number().nullable(),
  pressureHpa: magnitudeSchema,
});

export const forecastReplySchema = z.compile(
  z.object({
    zone: zoneSchema,
    credits: z.array(creditSchema),
    /** When the backend received the data from its source. */
    fetchedAt: instantSchema,
    /** A caveat about the source, which the app shows wherever it shows this forecast. */
    notice: z.string().optional(),
    /** `true` if waves are `null` because their source failed, and not because there is no sea. */
    hasWaveOutage: z.boolean().optional(),
    /** Starts with the UTC hour that contains the mark's midnight. */
    hours: z.array(hourForecastSchema).min(1),
  }),
);

export type HourForecast = z.infer<typeof hourForecastSchema>;
export type ForecastReply = z.infer<typeof forecastReplySchema>;
