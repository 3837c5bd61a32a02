import { z } from 'zod';
import { primeSchema, type Prime } from './prime';

/** One character a month from January: `.` out of season, `o` in season, `X` at its best. */
const calendarSchema = z
  .string()
  .regex(/^[.oX]{12}$/)
  .regex(/[oX]/, 'must have a month in season');

/** A file in data/guide/seasons/: one zone's seasons by species id. */
export const zoneSeasonsSchema = z.record(
  z.string(),
  z.strictObject({
    months: calendarSchema,
    /** Replaces `months` by area code; `null` removes the species from that area. */
    areas: z.record(z.string(), calendarSchema.nullable()).optional(),
    /** The one of the profile's English names that the zone uses in place of the common name. */
    englishName: z.string().optional(),
    /** Replaces the profile's; `{}` clears it. */
    prime: primeSchema.optional(),
  }),
);

export type ZoneSeasons = z.infer<typeof zoneSeasonsSchema>;

/** A species in one area. */
export interface Season {
  months: string;
  prime: Prime | null;
  /** What anglers in the area call it, if that is not its common name. */
  localName?: string;
}

/** 1 is January. */
export type Month = number;

export const SEASON_STATES = ['best', 'inSeason', 'outOfSeason'] as const;
export type SeasonState = (typeof SEASON_STATES)[number];
