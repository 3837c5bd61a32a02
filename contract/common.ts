import { z } from 'zod';

/** An instant as ISO 8601 in UTC. */
export const instantSchema = z.iso.datetime();

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Degrees clockwise from true north. */
export const directionSchema = z.number().min(0).max(360);

export const zoneSchema = z.object({
  /** IANA name, such as `Europe/London`. */
  name: z.string(),
  /** ISO 3166-1 alpha-2 code. */
  country: z.string(),
  /** Minutes east of UTC over the reply's span, in ascending order of `from`. */
  offsets: z.array(z.object({ from: instantSchema, minutes: z.int().min(-720).max(840) })).min(1),
});

export const creditSchema = z.object({
  text: z.string(),
  url: z.string().startsWith('https://').nullable(),
});

export const stationSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  distanceKm: z.number().nonnegative(),
});

export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});

export type Zone = z.infer<typeof zoneSchema>;
export type Credit = z.infer<typeof creditSchema>;
export type Station = z.infer<typeof stationSchema>;
export type ErrorReply = z.infer<typeof errorReplySchema>;
