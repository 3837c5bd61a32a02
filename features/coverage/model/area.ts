import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '~/contract';

const anchorSchema = z.tuple([latitudeSchema, longitudeSchema]);

/** An entry of data/coverage/areas.json: one country's coast within one zone. */
export const areaEntrySchema = z.strictObject({
  code: z.string().regex(/^[a-z]{2}(-[a-z]+)*$/),
  name: z.string().min(1),
  /** ISO 3166-1 alpha-2. */
  country: z.string().length(2),
  region: z.string().min(1),
  /** A stretch of sea with much the same fish and calendar. It names a file of seasons. */
  zone: z.string().min(1),
  /** The IANA zone that decides which month it is in the area. */
  timeZone: z.string().min(1),
  /** The ISO 639 code of the language that anglers there name fish in, unless it is English. */
  language: z.string().optional(),
  /** `[lat, lon]` points along the coast. */
  anchors: z.tuple([anchorSchema], anchorSchema),
});

export type AreaEntry = z.infer<typeof areaEntrySchema>;

export interface Area extends AreaEntry {
  countryName: string;
}
