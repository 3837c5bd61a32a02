import { z } from 'zod';
import { storedMarkSchema, type MarkKind, type UnsavedMark } from './mark';
import { markNameSchema, markNotesSchema } from './markDraft';

/** A valid point of a GPX file. Only a file that this app wrote gives its kind. */
export interface Waypoint extends Omit<UnsavedMark, 'kind'> {
  kind?: MarkKind;
}

export interface GpxContents {
  waypoints: Waypoint[];
  /** The number of points with a missing or impossible position. */
  invalidCount: number;
  /** The number of waypoints whose name or notes were cut to length. */
  truncatedCount: number;
}

const stationIdSchema = z.string().max(200).optional();

/**
 * What GPX has no element for, stored as JSON in a waypoint's extension. `name`, `notes` and `lon`
 * are present only if the standard element cannot hold the exact value.
 */
export const waypointExtensionSchema = storedMarkSchema
  .pick({ kind: true, facing: true, createdAt: true })
  .extend({
    tideStationId: stationIdSchema,
    flowStationId: stationIdSchema,
    name: markNameSchema.optional(),
    notes: markNotesSchema.optional(),
    lon: z.literal(180).optional(),
  });

export type WaypointExtension = z.infer<typeof waypointExtensionSchema>;
