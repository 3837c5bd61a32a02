import { z } from 'zod';
import { spanQuerySchema } from '~/server/http/query';
import type { StationCatalog } from './stationCatalog';

/** A span query whose optional `station` id must be in `catalog`. */
export function createStationQuerySchema(catalog: StationCatalog) {
  return spanQuerySchema.extend({
    station: z
      .string()
      .refine(id => catalog.findById(id) !== undefined, 'must be the id of a station of this kind')
      .optional()
      .describe('A station id from `nearby`. Defaults to the nearest station.'),
  });
}
