import { z } from 'zod';
import { creditSchema, latitudeSchema, longitudeSchema } from './common';

const placeSchema = z.object({
  name: z.string(),
  /** Display name of the state, county or province; empty when unknown. */
  region: z.string(),
  /** Display name of the country, in English; empty when unknown. */
  country: z.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
});

export const geocodeReplySchema = z.object({
  credits: z.array(creditSchema),
  places: z.array(placeSchema),
});

export type Place = z.infer<typeof placeSchema>;
export type GeocodeReply = z.infer<typeof geocodeReplySchema>;
