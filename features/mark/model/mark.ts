import { z } from 'zod';
import { instantSchema, latitudeSchema, longitudeSchema } from '~/contract';
import { COMPASS_POINTS } from '~/lib/geo';

export const MARK_KINDS = ['shore', 'kayak', 'boat'] as const;
export type MarkKind = (typeof MARK_KINDS)[number];

/** Looser than the editor's rules, so that a later change to those never hides a saved mark. */
export const storedMarkSchema = z.compile(
  z.object({
    id: z.string().min(1),
    name: z.string().min(1),
    lat: latitudeSchema,
    lon: longitudeSchema,
    kind: z.enum(MARK_KINDS),
    notes: z.string().optional(),
    /** For a shore mark, the direction from the shore out to sea. */
    facing: z.enum(COMPASS_POINTS).optional(),
    /** Present only if the angler picked a station; otherwise the nearest is used. */
    tideStationId: z.string().optional(),
    flowStationId: z.string().optional(),
    createdAt: instantSchema,
  }),
);

export type Mark = z.infer<typeof storedMarkSchema>;

/** A mark that has no id yet. Only one from a backup has a `createdAt`. */
export type UnsavedMark = Omit<Mark, 'id' | 'createdAt'> & Partial<Pick<Mark, 'createdAt'>>;

/** Both lengths are in Unicode code points. */
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 20_000;
