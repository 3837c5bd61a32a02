import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '~/contract/common';
import { flowEventSchema } from '~/contract/flow';
import { tideEventSchema } from '~/contract/tides';

const headerSchema = z.object({
  name: z.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  noaaId: z.string().nullish(),
  datum: z.string().nullish(),
});

const tideTableSchema = headerSchema.extend({
  kind: z.literal('tide').default('tide'),
  events: z.array(tideEventSchema.omit({ stationId: true })).min(1),
});

const flowTableSchema = headerSchema.extend({
  kind: z.literal('flow').default('flow'),
  events: z.array(flowEventSchema).min(1),
});

const tableSchema = z.union(
  [tideTableSchema, flowTableSchema],
  'a table needs name, lat, lon and a list of tide or flow events',
);

export type PublishedTable = z.infer<typeof tableSchema>;

export function readPublishedTables(filePath: string): PublishedTable[] {
  try {
    return z
      .array(tableSchema)
      .min(1)
      .parse(JSON.parse(readFileSync(filePath, 'utf8')));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`Cannot read tables from ${filePath}: ${reason}`);
  }
}
