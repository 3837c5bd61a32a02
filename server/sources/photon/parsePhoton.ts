import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '~/contract/common';
import type { Place } from '~/contract/geocode';

const featureSchema = z.object({
  geometry: z.object({ coordinates: z.tuple([longitudeSchema, latitudeSchema]) }),
  properties: z.object({
    name: z.string().min(1),
    city: z.string().optional(),
    state: z.string().optional(),
    country: z.string().optional(),
  }),
});

const replySchema = z.object({ features: z.array(z.unknown()) });

/** Skips features that are not named points, such as plain street addresses. */
export function parsePhoton(body: unknown): Place[] {
  return replySchema
    .parse(body)
    .features.map(feature => featureSchema.safeParse(feature).data)
    .filter(feature => feature !== undefined)
    .map(({ geometry, properties: { name, city, state, country = '' } }) => {
      const [lon, lat] = geometry.coordinates;
      return { name, region: state ?? city ?? '', country, lat, lon };
    });
}
