import { z } from 'zod';
import type { BodyForm } from './bodyForm';
import { LANGUAGES } from './language';
import { primeSchema } from './prime';

export const HAZARDS = ['venom', 'toxic', 'ciguatera', 'teeth', 'spines'] as const;
export type Hazard = (typeof HAZARDS)[number];

const textSchema = z.string().regex(/^\S(.*\S)?$/, 'must be one line with no outer whitespace');

const rangeSchema = z
  .tuple([z.number().positive(), z.number().positive()])
  .refine(([min, max]) => min < max, 'must be in ascending order');

/** An entry of a file in data/guide/species/. */
export const profileSchema = z
  .strictObject({
    /** Stars are stored by id, so it stays the same when the scientific name changes. */
    id: z.string().regex(/^[a-z]+(-[a-z]+)+$/),
    scientificName: z.string().regex(/^[A-Z][a-z]+( [a-z]+){1,2}$/),
    commonName: textSchema,
    names: z.partialRecord(z.enum(LANGUAGES), z.array(textSchema).min(1)),
    usualCm: rangeSchema,
    usualKg: rangeSchema.optional(),
    shore: z.boolean(),
    boat: z.boolean(),
    gear: textSchema,
    methods: z.array(textSchema).min(1),
    baits: z.array(textSchema),
    hazards: z.array(z.enum(HAZARDS)).min(1).optional(),
    prime: primeSchema.optional(),
  })
  .refine(profile => profile.shore || profile.boat, 'shore or boat must be true');

export type Profile = z.infer<typeof profileSchema>;

export interface Species extends Profile {
  form: BodyForm;
}

/** Where a species is fished from. */
export type Access = 'shore' | 'boat';
