import { z } from 'zod';
import { instantSchema, zoneSchema } from './common';

const altitudeSchema = z.number().min(-90).max(90);

/**
 * Sun times belong to the solar day whose noon is on `date`, so a sunset can fall after midnight.
 * Moon times fall on `date` itself. An event that does not happen is `null`.
 */
const sunMoonDaySchema = z.object({
  date: z.iso.date(),
  sunrise: instantSchema.nullable(),
  sunset: instantSchema.nullable(),
  civilDawn: instantSchema.nullable(),
  civilDusk: instantSchema.nullable(),
  solarNoon: instantSchema,
  /** Geometric altitude of the sun's centre at `solarNoon`, without refraction. */
  maxSunAltitudeDeg: altitudeSchema,
  /** The same 12 hours later. The pair tells polar day from polar night. */
  minSunAltitudeDeg: altitudeSchema,
  moonrise: instantSchema.nullable(),
  moonset: instantSchema.nullable(),
  /** Whether the moon is above the horizon at the local midnight that starts `date`. */
  isMoonUpAtStart: z.boolean(),
  /** At local noon: 0 is new, 0.25 first quarter, 0.5 full. */
  moonPhase: z.number().min(0).max(1),
});

export const sunMoonReplySchema = z.compile(
  z.object({
    zone: zoneSchema,
    days: z.array(sunMoonDaySchema).min(1),
  }),
);

export type SunMoonDay = z.infer<typeof sunMoonDaySchema>;
export type SunMoonReply = z.infer<typeof sunMoonReplySchema>;
